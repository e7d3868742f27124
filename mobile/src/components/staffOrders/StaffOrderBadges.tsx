import { getBalanceDueSen, getRefundDueSen, isOpenStatus, type Order } from '@petik/domain';

import { type Translation, useTranslation } from '../../i18n';
import type { Tone } from '../../theme';
import { Badge, Row } from '../ui';
import { countHiddenLines, countShortLines, type OrderSupply } from './supplyCounts';

function describePayment(order: Order, { t, formatMoney }: Translation): { label: string; tone: Tone } {
  const { paymentIssue, paymentStatus } = order;
  if (paymentIssue === 'reported') return { label: t('staffOrders.badge.reported'), tone: 'warning' };
  if (paymentIssue === 'refundDue') {
    return {
      label: t('staffOrders.badge.refundDue', { amount: formatMoney(getRefundDueSen(order)) }),
      tone: 'danger',
    };
  }
  if (paymentIssue === 'underpaid') {
    return {
      label: t('staffOrders.badge.underpaid', { amount: formatMoney(getBalanceDueSen(order)) }),
      tone: 'warning',
    };
  }
  if (paymentStatus === 'unpaid' && isOpenStatus(order.status))
    return { label: t('common.paymentMethod.cod'), tone: 'neutral' };
  return {
    label: t(`common.paymentStatus.${paymentStatus}`),
    tone: paymentStatus === 'paid' ? 'success' : 'neutral',
  };
}

export function StaffOrderBadges({
  order,
  supply,
  today,
}: {
  order: Order;
  supply: OrderSupply;
  today: string;
}) {
  const translation = useTranslation();
  const { t } = translation;
  const shortCount = countShortLines(supply);
  const hiddenCount = countHiddenLines(supply);

  return (
    <Row isWrapping>
      <Badge label={t(`common.orderStatus.${order.status}`)} />
      {isOpenStatus(order.status) && order.slotDate < today && (
        <Badge tone="danger" label={t('staffOrders.badge.overdue')} />
      )}
      <Badge {...describePayment(order, translation)} />
      {shortCount > 0 && (
        <Badge tone="danger" label={t('staffOrders.badge.shortCount', { count: shortCount })} />
      )}
      {hiddenCount > 0 && (
        <Badge tone="warning" label={t('staffOrders.badge.hiddenCount', { count: hiddenCount })} />
      )}
      {order.tier === 'wholesale' && <Badge tone="accent" label={t('common.tier.wholesale')} />}
    </Row>
  );
}
