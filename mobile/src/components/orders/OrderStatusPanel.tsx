import type { Order } from '@petik/domain';
import Timer from 'lucide-react-native/icons/timer';

import { useServerNow } from '../../hooks/useServerNow';
import { useTranslation } from '../../i18n';
import { Banner, Column, Divider, IconCircle, Panel, Row, Text } from '../ui';
import { ICON_BY_STATUS } from './orderAppearance';
import { formatSlot } from './orderTexts';
import { OrderTimeline } from './OrderTimeline';
import { PaymentNotices } from './PaymentNotices';

export function OrderStatusPanel({ order }: { order: Order }) {
  const translation = useTranslation();
  const { t, formatTime } = translation;
  const nowMs = useServerNow();
  const { status, cancellation, paymentStatus, paymentDueAt } = order;
  const isAwaitingBuyer = paymentStatus === 'pending' && order.paymentReportedAt === null;

  return (
    <Panel>
      <Row accessible gap="md">
        <IconCircle
          isLarge
          icon={ICON_BY_STATUS[status]}
          tone={status === 'cancelled' ? 'danger' : 'primary'}
        />
        <Column isFlexible>
          <Text role="heading" variant="section">
            {t(`orders.headline.${status}`)}
          </Text>
          <Text color="textSecondary">
            {cancellation
              ? t(`orders.cancelCause.${cancellation.cause}`)
              : t('orders.deliveryOn', { slot: formatSlot(order, translation, nowMs) })}
          </Text>
        </Column>
      </Row>
      {cancellation && cancellation.reason !== '' && (
        <Banner message={t('orders.cancelReason', { reason: cancellation.reason })} />
      )}
      {isAwaitingBuyer && paymentDueAt !== null && (
        <Banner
          tone="warning"
          icon={Timer}
          message={t('orders.payment.dueAt', { time: formatTime(paymentDueAt) })}
        />
      )}
      <PaymentNotices order={order} />
      <Divider />
      <OrderTimeline order={order} />
    </Panel>
  );
}
