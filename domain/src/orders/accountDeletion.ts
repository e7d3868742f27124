import { MINUTE_MS } from '../common/malaysiaTime';
import type { Order } from './orderSchema';
import { canCancelOrder, isOpenStatus } from './orderStatus';
import { getRefundDueSen } from './paymentState';

/** How long after signing in a user may delete the account. */
export const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

export type DeletionBlockReason = 'orderInProgress' | 'paidOrderOpen' | 'refundDue' | 'paymentUnderReview';

export interface DeletionBlocker {
  orderId: string;
  reference: string;
  reason: DeletionBlockReason;
}

/** Returns why the shop must still be able to reach this order's buyer, or null. */
export function findDeletionBlockReason(order: Order): DeletionBlockReason | null {
  if (isOpenStatus(order.status)) {
    if (!canCancelOrder(order, 'buyer')) return 'orderInProgress';
    if (order.paidSen > order.refundedSen) return 'paidOrderOpen';
  }
  if (getRefundDueSen(order) > 0) return 'refundDue';
  return order.paymentReportedAt === null ? null : 'paymentUnderReview';
}

/** Removes all that identifies the buyer, and keeps the lines and amounts. */
export function anonymizeOrder(order: Order): Order {
  return {
    ...order,
    userId: null,
    buyer: null,
    addressSnapshot: null,
    note: '',
    cancellation: order.cancellation && { ...order.cancellation, reason: '' },
  };
}
