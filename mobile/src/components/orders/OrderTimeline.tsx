import {
  getMalaysiaDate,
  isOpenStatus,
  listTimelineStatuses,
  type Order,
  type OrderStatus,
  type StatusEvent,
} from '@petik/domain';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { useLiveCollection } from '../../hooks/useLiveQuery';
import { useServerNow } from '../../hooks/useServerNow';
import { useTranslation } from '../../i18n';
import { createStatusEventsQuery } from '../../store/orderQueries';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Column, Icon, Row, Text } from '../ui';

const MARKER_DIAMETER = 22;

interface TimelineStep {
  status: OrderStatus;
  state: 'done' | 'current' | 'upcoming' | 'cancelled';
  /** Absent for a step that staff skipped, and while the events load. */
  at: number | undefined;
}

function listSteps(order: Order, events: StatusEvent[]): TimelineStep[] {
  const statuses = listTimelineStatuses(order);
  const getEventTime = (status: OrderStatus) => events.find((event) => event.status === status)?.at;

  if (order.status === 'cancelled') {
    const reachedStatuses = statuses.filter(
      (status, index) => index === 0 || getEventTime(status) !== undefined,
    );
    return [
      ...reachedStatuses.map((status): TimelineStep => ({ status, state: 'done', at: getEventTime(status) })),
      { status: 'cancelled', state: 'cancelled', at: getEventTime('cancelled') },
    ];
  }
  return statuses.map((status, index) => {
    const at = getEventTime(status);
    if (index > statuses.indexOf(order.status)) return { status, state: 'upcoming', at };
    return { status, state: status === order.status && isOpenStatus(status) ? 'current' : 'done', at };
  });
}

export function OrderTimeline({ order }: { order: Order }) {
  const styles = useStyles();
  const { t, formatTime, formatDateTime } = useTranslation();
  const today = getMalaysiaDate(useServerNow());
  const { data: events = [] } = useLiveCollection(createStatusEventsQuery(order.id));
  const steps = listSteps(order, events);

  return (
    <Column role="list">
      {steps.map(({ status, state, at }, index) => {
        const label = t(`common.orderStatus.${status}`);
        const nextStep = steps[index + 1];
        return (
          <Row
            key={status}
            role="listitem"
            accessible
            aria-label={state === 'upcoming' ? t('orders.upcomingStep', { status: label }) : undefined}
            align="stretch"
            gap="md"
          >
            <Column align="center">
              <View style={[styles.marker, styles[state]]}>
                {state === 'done' && <Icon icon={Check} size="sm" color="onPrimary" />}
                {state === 'cancelled' && <Icon icon={X} size="sm" color="dangerText" />}
              </View>
              {nextStep && <View style={[styles.connector, nextStep.state !== 'upcoming' && styles.done]} />}
            </Column>
            <Text
              variant="bodyBold"
              color={state === 'upcoming' ? 'textSecondary' : 'text'}
              style={styles.label}
            >
              {label}
            </Text>
            {at !== undefined && (
              <Text variant="caption" color="textSecondary" style={styles.time}>
                {getMalaysiaDate(at) === today ? formatTime(at) : formatDateTime(at, 'dayMonth')}
              </Text>
            )}
          </Row>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: MARKER_DIAMETER,
    height: MARKER_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  done: { backgroundColor: colors.primary },
  current: { borderWidth: 6, borderColor: colors.primary },
  upcoming: { borderWidth: 1.5, borderColor: colors.controlBorder },
  cancelled: { backgroundColor: colors.dangerBackground },
  connector: { flexGrow: 1, width: spacing.xxs, minHeight: spacing.lg, backgroundColor: colors.border },
  label: { flex: 1 },
  time: { paddingTop: spacing.xxs },
}));
