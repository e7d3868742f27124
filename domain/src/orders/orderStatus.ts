import type { Order, OrderStatus } from './orderSchema';

export type OrderActor = 'buyer' | 'staff';

interface StatusRule {
  /** The statuses that staff may move to, nearest first. */
  forwardStatuses: OrderStatus[];
  cancellableBy: OrderActor[];
  /** The order's lines count in each product's `reservedQty`. */
  holdsReservation: boolean;
}

const AFTER_PACKED: OrderStatus[] = ['out_for_delivery', 'delivered'];
const AFTER_CONFIRMED: OrderStatus[] = ['packed', ...AFTER_PACKED];
const AFTER_PLACED: OrderStatus[] = ['confirmed', ...AFTER_CONFIRMED];

/** The one transition table behind the server's checks and the app's buttons. */
export const STATUS_RULES: Record<OrderStatus, StatusRule> = {
  placed: { forwardStatuses: AFTER_PLACED, cancellableBy: ['buyer', 'staff'], holdsReservation: true },
  scheduled: { forwardStatuses: AFTER_PLACED, cancellableBy: ['buyer', 'staff'], holdsReservation: true },
  confirmed: { forwardStatuses: AFTER_CONFIRMED, cancellableBy: ['staff'], holdsReservation: true },
  packed: { forwardStatuses: AFTER_PACKED, cancellableBy: ['staff'], holdsReservation: false },
  out_for_delivery: { forwardStatuses: ['delivered'], cancellableBy: ['staff'], holdsReservation: false },
  delivered: { forwardStatuses: [], cancellableBy: [], holdsReservation: false },
  cancelled: { forwardStatuses: [], cancellableBy: [], holdsReservation: false },
};

export function isOpenStatus(status: OrderStatus): boolean {
  return STATUS_RULES[status].forwardStatuses.length > 0;
}

export const OPEN_ORDER_STATUSES = (Object.keys(STATUS_RULES) as OrderStatus[]).filter(isOpenStatus);

export function holdsReservation(status: OrderStatus): boolean {
  return STATUS_RULES[status].holdsReservation;
}

/** True for `packed` and the statuses after it. */
export function isPackedStatus(status: OrderStatus): boolean {
  return AFTER_CONFIRMED.includes(status);
}

export function canCancelOrder(order: Pick<Order, 'status'>, actor: OrderActor): boolean {
  return STATUS_RULES[order.status].cancellableBy.includes(actor);
}

/** Lists the statuses that staff may move an order to now: none while an online payment is pending. */
export function listForwardStatuses(order: Pick<Order, 'status' | 'paymentStatus'>): OrderStatus[] {
  return order.paymentStatus === 'pending' ? [] : STATUS_RULES[order.status].forwardStatuses;
}

export function getInitialStatus(order: Pick<Order, 'scheduledFor'>): OrderStatus {
  return order.scheduledFor === null ? 'placed' : 'scheduled';
}

/** Lists the steps of an order that is not cancelled, from placement to delivery. */
export function listTimelineStatuses(order: Pick<Order, 'scheduledFor'>): OrderStatus[] {
  return [getInitialStatus(order), ...AFTER_PLACED];
}
