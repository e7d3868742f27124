import { sumSen } from '../common/money';
import type { Order, OrderLine } from './orderSchema';

/** Returns the quantity that the buyer gets and pays for. */
export function getSuppliedQty(line: Pick<OrderLine, 'qty' | 'packedQty'>): number {
  return line.packedQty ?? line.qty;
}

export function hasShortSupply(order: Pick<Order, 'lines'>): boolean {
  return order.lines.some(({ packedQty }) => packedQty !== null);
}

export function calculateOrderTotals(
  lines: Pick<OrderLine, 'lineTotalSen'>[],
  deliveryFeeSen: number,
): Pick<Order, 'subtotalSen' | 'deliveryFeeSen' | 'totalSen'> {
  const subtotalSen = sumSen(lines.map(({ lineTotalSen }) => lineTotalSen));
  return { subtotalSen, deliveryFeeSen, totalSen: subtotalSen + deliveryFeeSen };
}
