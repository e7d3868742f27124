import { MINUTE_MS } from '../common/malaysiaTime';
import type { Order, PaymentIssue, PaymentStatus } from './orderSchema';

export const PAYMENT_TIMEOUT_MS = 30 * MINUTE_MS;

type OrderAmounts = Pick<Order, 'status' | 'totalSen' | 'paidSen' | 'refundedSen'>;

/** Positive when the shop holds more than the buyer owes. A cancelled order owes nothing. */
function getSurplusSen(order: OrderAmounts): number {
  const owedSen = order.status === 'cancelled' ? 0 : order.totalSen;
  return order.paidSen - order.refundedSen - owedSen;
}

export function getRefundDueSen(order: OrderAmounts): number {
  return Math.max(0, getSurplusSen(order));
}

export function getBalanceDueSen(order: OrderAmounts): number {
  return Math.max(0, -getSurplusSen(order));
}

/** A payment at exactly `paymentDueAt` is still in time. */
export function isPaymentOverdue(
  order: Pick<Order, 'paymentStatus' | 'paymentDueAt'>,
  nowMs: number,
): boolean {
  return order.paymentStatus === 'pending' && order.paymentDueAt !== null && nowMs > order.paymentDueAt;
}

/** A buyer may also report after the order is cancelled, because the money may have left just before. */
export function canReportPayment(order: Order): boolean {
  const isConfirmed = order.paymentStatus === 'paid' || order.paymentStatus === 'refunded';
  return order.paymentMethod !== 'cod' && !isConfirmed && order.paymentReportedAt === null;
}

function derivePaymentStatus(order: Order): PaymentStatus {
  if (order.status !== 'cancelled') return getBalanceDueSen(order) === 0 ? 'paid' : order.paymentStatus;
  if (order.refundedSen > 0 && getRefundDueSen(order) === 0) return 'refunded';
  if (order.paymentStatus === 'refunded') return 'paid';
  if (order.paymentStatus !== 'pending') return order.paymentStatus;
  const cause = order.cancellation?.cause;
  return cause === 'paymentExpired' || cause === 'paymentFailed' ? 'failed' : 'unpaid';
}

function derivePaymentIssue(order: Order): PaymentIssue | null {
  if (order.paymentReportedAt !== null) return 'reported';
  if (getRefundDueSen(order) > 0) return 'refundDue';
  const isPaymentExpected = order.paidSen > 0 || order.status === 'delivered';
  return isPaymentExpected && getBalanceDueSen(order) > 0 ? 'underpaid' : null;
}

/** Applies `changes`, then brings `paymentStatus` and `paymentIssue` in line with the status and amounts. */
export function updateOrder(order: Order, changes: Partial<Order>): Order {
  const changedOrder = { ...order, ...changes };
  return {
    ...changedOrder,
    paymentStatus: derivePaymentStatus(changedOrder),
    paymentIssue: derivePaymentIssue(changedOrder),
  };
}
