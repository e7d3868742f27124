import type { Order, OrderStatus, StatusMoveResult } from '@petik/domain';

import type { Translate } from '../../i18n';

export function getBuyerName(order: Order, t: Translate): string {
  return order.buyer?.companyName ?? order.buyer?.name ?? t('staffOrders.deletedBuyer');
}

export function getMoveLabel(toStatus: OrderStatus, t: Translate): string {
  const hasNoMove = toStatus === 'placed' || toStatus === 'scheduled' || toStatus === 'cancelled';
  return hasNoMove ? t(`common.orderStatus.${toStatus}`) : t(`staffOrders.moveTo.${toStatus}`);
}

export type OrderRefusal =
  | { kind: 'statusChanged'; status: OrderStatus }
  | { kind: Exclude<StatusMoveResult['kind'], 'ok' | 'statusChanged'> | 'short' | 'paymentChanged' };

export function describeRefusal(refusal: OrderRefusal, t: Translate): string {
  if (refusal.kind !== 'statusChanged') return t(`staffOrders.refusal.${refusal.kind}`);
  return t('staffOrders.refusal.statusChanged', { status: t(`common.orderStatus.${refusal.status}`) });
}
