import type { Order, StaffAction } from '@petik/domain';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { Checkbox, Column, Icon, PanelSlice, Row, Text, Touchable } from '../ui';
import { OrderActionButton } from './OrderActionButton';
import type { OrderTask } from './OrderTaskSheet';
import { getBuyerName } from './orderTexts';
import { StaffOrderBadges } from './StaffOrderBadges';
import type { OrderSupply } from './supplyCounts';

const WIDE_WINDOW_WIDTH = 375;

interface QueueCardProps {
  order: Order;
  action: StaffAction | null;
  supply: OrderSupply;
  today: string;
  /** Null outside selection mode. */
  isSelected: boolean | null;
  onToggleSelection?: (orderId: string) => void;
  onOpenTask: (task: OrderTask) => void;
}

function LinePictures({ order }: { order: Order }) {
  const { width, fontScale } = useWindowDimensions();
  const pictureCount = width / fontScale >= WIDE_WINDOW_WIDTH ? 3 : 2;
  const hiddenLineCount = order.lines.length - pictureCount;

  return (
    <Row aria-hidden gap="xs">
      {order.lines.slice(0, pictureCount).map(({ productId, imageUrl }) => (
        <ProductThumbnail key={productId} imageUrl={imageUrl} />
      ))}
      {hiddenLineCount > 0 && (
        <Text variant="captionBold" color="textSecondary">{` +${hiddenLineCount}`}</Text>
      )}
    </Row>
  );
}

export function QueueCard({
  order,
  action,
  supply,
  today,
  isSelected,
  onToggleSelection,
  onOpenTask,
}: QueueCardProps) {
  const { t, formatMoney, formatTimeRange, formatDate } = useTranslation();
  const navigation = useAppNavigation();
  const buyerName = getBuyerName(order, t);
  const slotText = order.slotDate === today ? formatTimeRange(order.slotWindow) : formatDate(order.slotDate);
  const toggleSelection = () => onToggleSelection?.(order.id);

  return (
    <PanelSlice isFirst isLast gap="md">
      <Touchable
        onPress={
          isSelected === null
            ? () => navigation.navigate('StaffOrderDetail', { orderId: order.id })
            : toggleSelection
        }
        onLongPress={onToggleSelection && toggleSelection}
      >
        <Column gap="md">
          <Column gap="xxs">
            <Row align="flex-start" gap="md">
              <Text variant="largeBold" numberOfLines={2} style={styles.flexible}>
                {buyerName}
              </Text>
              <Text variant="price">{formatMoney(order.totalSen)}</Text>
            </Row>
            <Text variant="caption" color="textSecondary">
              {[order.reference, slotText, order.addressSnapshot?.postcode].filter(Boolean).join(' · ')}
            </Text>
          </Column>
          <StaffOrderBadges order={order} supply={supply} today={today} />
          {order.note !== '' && (
            <Row>
              <Icon icon={MessageSquareText} size="sm" color="textSecondary" />
              <Text variant="caption" numberOfLines={1} style={styles.flexible}>
                {order.note}
              </Text>
            </Row>
          )}
        </Column>
      </Touchable>
      <Row justify="space-between">
        <LinePictures order={order} />
        {isSelected !== null ? (
          <Checkbox
            label={`${order.reference}, ${buyerName}`}
            isLabelHidden
            isChecked={isSelected}
            onChange={toggleSelection}
          />
        ) : (
          // The key stops a recycled card from inheriting another order's request in flight.
          action && (
            <OrderActionButton
              key={order.id}
              size="small"
              style={styles.action}
              order={order}
              action={action}
              supply={supply}
              onOpenTask={onOpenTask}
            />
          )
        )}
      </Row>
    </PanelSlice>
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 }, action: { flexShrink: 1 } });
