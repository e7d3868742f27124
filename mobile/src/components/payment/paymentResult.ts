import { isPaymentOverdue, type Order } from '@petik/domain';

export type PaymentResult = 'paid' | 'failed' | 'expired' | 'unknown' | 'cancelled' | 'cod';

/** Returns null while the buyer can still pay. An overdue order is expired even before the server's job runs. */
export function getPaymentResult(input: {
  order: Order;
  nowMs: number;
  isOffline: boolean;
}): PaymentResult | null {
  const { order, nowMs, isOffline } = input;
  if (order.cancellation?.cause === 'paymentExpired') return 'expired';
  if (order.cancellation?.cause === 'paymentFailed') return 'failed';
  if (order.status === 'cancelled') return 'cancelled';
  if (order.paymentStatus === 'paid') return 'paid';
  if (order.paymentMethod === 'cod') return 'cod';
  if (!isPaymentOverdue(order, nowMs)) return null;
  // Offline, the order may have been paid since its last snapshot.
  return isOffline ? 'unknown' : 'expired';
}
