import { getMalaysiaDate, HOUR_MS } from '../common/malaysiaTime';
import type { Cancellation, Order } from './orderSchema';
import { isPackedStatus } from './orderStatus';
import { isPaymentOverdue, updateOrder } from './paymentState';

/** The hour, in Malaysia, at which a scheduled order is confirmed on its date. */
export const SCHEDULED_CONFIRMATION_HOUR = 6;

/** Returns the latest `scheduledFor` date whose confirmation time has come. */
export function getLatestDueScheduleDate(nowMs: number): string {
  return getMalaysiaDate(nowMs - SCHEDULED_CONFIRMATION_HOUR * HOUR_MS);
}

export function applyCancellation(
  order: Order,
  input: { cause: Cancellation['cause']; reason?: string; shouldRestock?: boolean },
): Order {
  const { cause, reason = '', shouldRestock = false } = input;
  const isRestocked = shouldRestock && isPackedStatus(order.status);
  return updateOrder(order, { status: 'cancelled', cancellation: { cause, reason, isRestocked } });
}

/** Returns `order` itself unless its payment is overdue. */
export function applyPaymentExpiry(order: Order, nowMs: number): Order {
  return isPaymentOverdue(order, nowMs) ? applyCancellation(order, { cause: 'paymentExpired' }) : order;
}

/** Returns `order` itself unless its payment is pending, so `paid` never becomes `failed`. */
export function applyPaymentFailure(order: Order, nowMs: number): Order {
  if (order.paymentStatus !== 'pending') return order;
  return applyCancellation(order, {
    cause: isPaymentOverdue(order, nowMs) ? 'paymentExpired' : 'paymentFailed',
  });
}

/** Expires an overdue order first, so the outcome does not depend on when the expiry job runs. */
export function applyPayment(order: Order, amountSen: number, nowMs: number): Order {
  const currentOrder = applyPaymentExpiry(order, nowMs);
  return updateOrder(currentOrder, { paidSen: order.paidSen + amountSen, paymentReportedAt: null });
}

export function applyRefund(order: Order, amountSen: number): Order {
  return updateOrder(order, { refundedSen: order.refundedSen + amountSen });
}
