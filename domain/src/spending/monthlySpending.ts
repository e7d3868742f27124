import { z } from 'zod';

import { monthSchema } from '../common/fieldSchemas';
import { getMonthOfDate } from '../common/malaysiaTime';
import { sumSen } from '../common/money';
import { addQty } from '../common/quantity';
import { type Order, ORDER_STATUSES, type OrderLine, orderLineSchema } from '../orders/orderSchema';
import { getSuppliedQty } from '../orders/orderTotals';
import { calculateSavingSen } from '../pricing/linePrice';

const TOP_ITEM_COUNT = 5;

/** The statuses of the orders that spending counts. */
export const SPENDING_STATUSES = ORDER_STATUSES.filter((status) => status !== 'cancelled');

const spendingItemSchema = orderLineSchema
  .pick({ productId: true, nameSnapshot: true, imageUrl: true, unit: true })
  .extend({ qty: z.number(), totalSen: z.number() });
export type SpendingItem = z.infer<typeof spendingItemSchema>;

/** `users/{userId}/monthlySpending/{id}`, where `id` is the `YYYY-MM` month of the orders' `slotDate`. */
export const monthlySpendingSchema = z.object({
  id: monthSchema,
  /** Derived from `orderCount`, and stored so that a query can skip months whose orders are all cancelled. */
  hasOrders: z.boolean(),
  orderCount: z.number(),
  /** Includes delivery fees. */
  totalSen: z.number(),
  savingSen: z.number(),
  /** Highest `totalSen` first. */
  topItems: z.array(spendingItemSchema),
});
export type MonthlySpending = z.infer<typeof monthlySpendingSchema>;

export interface BuyerMonth {
  userId: string;
  month: string;
}

/** Returns the summary that counts `order`, or null for a cancelled or anonymized order. */
export function getCountingMonth(order: Order): BuyerMonth | null {
  if (order.userId === null || !SPENDING_STATUSES.some((status) => status === order.status)) return null;
  return { userId: order.userId, month: getMonthOfDate(order.slotDate) };
}

/** Returns inclusive bounds for comparing `slotDate` as text; `lastDate` need not exist in the calendar. */
export function getMonthDateBounds(month: string): { firstDate: string; lastDate: string } {
  return { firstDate: `${month}-01`, lastDate: `${month}-31` };
}

/** Returns how much less the supplied quantities cost than at the retail prices of the day of placement. */
export function calculateWholesaleSavingSen(lines: OrderLine[]): number {
  return sumSen(lines.map((line) => calculateSavingSen({ ...line, qty: getSuppliedQty(line) })));
}

/** A product takes its name and picture from its first line in `lines`. */
function listTopItems(lines: OrderLine[]): SpendingItem[] {
  const itemByProductId = new Map<string, SpendingItem>();
  for (const line of lines) {
    const { productId, nameSnapshot, imageUrl, unit } = line;
    const item = itemByProductId.get(productId) ?? {
      productId,
      nameSnapshot,
      imageUrl,
      unit,
      qty: 0,
      totalSen: 0,
    };
    itemByProductId.set(productId, {
      ...item,
      qty: addQty(item.qty, getSuppliedQty(line)),
      totalSen: item.totalSen + line.lineTotalSen,
    });
  }
  return [...itemByProductId.values()]
    .filter(({ qty }) => qty > 0)
    .sort((left, right) => right.totalSen - left.totalSen)
    .slice(0, TOP_ITEM_COUNT);
}

/** `orders` are one buyer's counted orders of `month`, newest first. */
export function summarizeSpending(month: string, orders: Order[]): MonthlySpending {
  const lines = orders.flatMap((order) => order.lines);
  return {
    id: month,
    hasOrders: orders.length > 0,
    orderCount: orders.length,
    totalSen: sumSen(orders.map(({ totalSen }) => totalSen)),
    savingSen: calculateWholesaleSavingSen(lines),
    topItems: listTopItems(lines),
  };
}
