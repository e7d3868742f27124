import {
  getQueueDay,
  getQueueStage,
  isOpenStatus,
  type Order,
  PAYMENT_ISSUES,
  type QueueDay,
  type QueueStage,
  sortByDelivery,
} from '@petik/domain';

/** `all` is every open order of the day. `payments` is the payment queue, which has no day. */
export type QueueFilter = 'all' | 'payments' | QueueStage;

export type QueueRow =
  | { type: 'slot'; key: string; slotDate: string; slotWindow: string; orderIds: string[] }
  | { type: 'order'; key: string; order: Order };

export function filterDayOrders(
  orders: Order[],
  view: { day: QueueDay; filter: Exclude<QueueFilter, 'payments'>; today: string },
): Order[] {
  const { day, filter, today } = view;
  return orders.filter(
    (order) =>
      getQueueDay(order, today) === day &&
      (filter === 'all' ? isOpenStatus(order.status) : getQueueStage(order) === filter),
  );
}

/** Reported payments come first, because their orders are about to expire. */
export function sortPaymentQueue(orders: Order[]): Order[] {
  return PAYMENT_ISSUES.flatMap((issue) =>
    orders
      .filter(({ paymentIssue }) => paymentIssue === issue)
      .sort((left, right) => left.createdAt - right.createdAt),
  );
}

export function matchesSearchText({ reference, buyer }: Order, searchText: string): boolean {
  const text = searchText.normalize('NFKC').trim().toLowerCase();
  return [reference, buyer?.name, buyer?.companyName].some((field) => field?.toLowerCase().includes(text));
}

export function listOrderRows(orders: Order[]): QueueRow[] {
  return orders.map((order) => ({ type: 'order', key: order.id, order }));
}

/** Puts a heading before each date and window. */
export function listSlotRows(orders: Order[]): QueueRow[] {
  const ordersBySlotKey = new Map<string, [Order, ...Order[]]>();
  for (const order of sortByDelivery(orders)) {
    const slotKey = `${order.slotDate} ${order.slotWindow}`;
    const slotOrders = ordersBySlotKey.get(slotKey);
    if (slotOrders) slotOrders.push(order);
    else ordersBySlotKey.set(slotKey, [order]);
  }
  return [...ordersBySlotKey].flatMap(([key, slotOrders]): QueueRow[] => {
    const [{ slotDate, slotWindow }] = slotOrders;
    return [
      { type: 'slot', key, slotDate, slotWindow, orderIds: slotOrders.map(({ id }) => id) },
      ...listOrderRows(slotOrders),
    ];
  });
}
