import { addDays } from '../common/malaysiaTime';
import type { Order, OrderStatus } from './orderSchema';
import { listForwardStatuses } from './orderStatus';
import { getBalanceDueSen, getRefundDueSen } from './paymentState';

export const QUEUE_DAYS = ['today', 'tomorrow', 'later'] as const;
export type QueueDay = (typeof QUEUE_DAYS)[number];

export const QUEUE_STAGES = ['toConfirm', 'toPack', 'toSend', 'toDeliver', 'closed'] as const;
export type QueueStage = (typeof QUEUE_STAGES)[number];

const STAGE_BY_STATUS: Record<OrderStatus, QueueStage> = {
  placed: 'toConfirm',
  scheduled: 'toConfirm',
  confirmed: 'toPack',
  packed: 'toSend',
  out_for_delivery: 'toDeliver',
  delivered: 'closed',
  cancelled: 'closed',
};

/** An overdue order counts as today's work. */
export function getQueueDay(order: Pick<Order, 'slotDate'>, today: string): QueueDay {
  if (order.slotDate <= today) return 'today';
  return order.slotDate === addDays(today, 1) ? 'tomorrow' : 'later';
}

export function getQueueStage(order: Pick<Order, 'status'>): QueueStage {
  return STAGE_BY_STATUS[order.status];
}

/** Sorts by date, then window, then first placed. A status move therefore never reorders the queue. */
export function sortByDelivery(orders: Order[]): Order[] {
  const getSlotKey = ({ slotDate, slotWindow }: Order) => `${slotDate} ${slotWindow}`;
  return [...orders].sort((left, right) => {
    if (getSlotKey(left) === getSlotKey(right)) return left.createdAt - right.createdAt;
    return getSlotKey(left) < getSlotKey(right) ? -1 : 1;
  });
}

export type PaymentAction = { kind: 'recordPayment' } | { kind: 'recordRefund' };
export type StaffAction = PaymentAction | { kind: 'advance'; toStatus: OrderStatus };

/** Returns what settles the order's money. Cash that is not yet due needs nothing. */
export function getPaymentAction(order: Order): PaymentAction | null {
  if (order.paymentIssue === 'reported') return { kind: 'recordPayment' };
  if (getRefundDueSen(order) > 0) return { kind: 'recordRefund' };
  const isPaymentExpected = order.paymentIssue === 'underpaid' || order.paymentStatus === 'pending';
  return isPaymentExpected ? { kind: 'recordPayment' } : null;
}

/** Returns the next status move or, when there is none, what settles the order's money. */
export function getNextStaffAction(order: Order): StaffAction | null {
  const [toStatus] = listForwardStatuses(order);
  return toStatus ? { kind: 'advance', toStatus } : getPaymentAction(order);
}

/** The amount that staff most likely see in the account. For a cancelled order, that is what was once unpaid. */
export function getExpectedPaymentSen(order: Order): number {
  return order.status === 'cancelled' ? Math.max(0, order.totalSen - order.paidSen) : getBalanceDueSen(order);
}
