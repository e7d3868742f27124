import {
  getBalanceDueSen,
  isPackingMove,
  listForwardStatuses,
  type Order,
  type OrderStatus,
  STATUS_RULES,
  sumSen,
  type SupplyProblems,
} from '@petik/domain';

import type { OrderRefusal } from './orderTexts';
import { countShortLines } from './supplyCounts';

export interface OrderOutcome {
  order: Order;
  result: { kind: 'ok' } | OrderRefusal;
}

export interface BulkMovePlan {
  toStatus: OrderStatus;
  readyOrders: Order[];
  skippedOutcomes: OrderOutcome[];
  /** What the ready orders still owe. */
  cashDueSen: number;
}

/** A short order is held back, because packing it in bulk would charge for goods that are not there. */
function findRefusal(
  order: Order,
  toStatus: OrderStatus,
  supplyProblems: SupplyProblems,
): OrderRefusal | null {
  const { status } = order;
  if (!STATUS_RULES[status].forwardStatuses.includes(toStatus)) return { kind: 'statusChanged', status };
  if (!listForwardStatuses(order).includes(toStatus)) return { kind: 'paymentPending' };
  const isShort =
    isPackingMove({ fromStatus: status, toStatus }) && countShortLines(supplyProblems[order.id]) > 0;
  return isShort ? { kind: 'short' } : null;
}

/** Returns one plan for each status that lies ahead of any of the orders, nearest first. */
export function planBulkMoves(orders: Order[], supplyProblems: SupplyProblems): BulkMovePlan[] {
  const targetStatuses = STATUS_RULES.placed.forwardStatuses.filter((toStatus) =>
    orders.some(({ status }) => STATUS_RULES[status].forwardStatuses.includes(toStatus)),
  );
  return targetStatuses.map((toStatus) => {
    const readyOrders: Order[] = [];
    const skippedOutcomes: OrderOutcome[] = [];
    for (const order of orders) {
      const result = findRefusal(order, toStatus, supplyProblems);
      if (result) skippedOutcomes.push({ order, result });
      else readyOrders.push(order);
    }
    return { toStatus, readyOrders, skippedOutcomes, cashDueSen: sumSen(readyOrders.map(getBalanceDueSen)) };
  });
}
