import type { Product } from '../catalog';
import { roundUpToStep } from '../common';
import type { Order, OrderLine } from '../orders';
import { type BuyerTerms, calculateLinePrice } from '../pricing';

/** The number of most recent orders that the guide reads. */
export const ORDER_GUIDE_ORDER_COUNT = 20;

export interface OrderGuideEntry {
  product: Product;
  orderCount: number;
  /** The median ordered quantity. Null for a favorite that is in none of the orders. */
  usualQty: number | null;
  lastLine: OrderLine | null;
}

interface OrderGuideInput {
  orders: Order[];
  favoriteProductIds: string[];
  productById: Record<string, Product | undefined>;
}

/** The lower median is a quantity that was really ordered, and one large order does not move it. */
function getUsualQty(lines: OrderLine[], qtyStep: number): number | null {
  const sortedQuantities = lines.map((line) => line.qty).sort((first, second) => first - second);
  const medianQty = sortedQuantities[Math.floor((lines.length - 1) / 2)];
  return medianQty === undefined ? null : roundUpToStep(medianQty, qtyStep);
}

/** Lists the ordered and favorite products that are still sold: most frequent first, then most recent. */
export function buildOrderGuide({
  orders,
  favoriteProductIds,
  productById,
}: OrderGuideInput): OrderGuideEntry[] {
  const newestLinesFirst = orders
    .filter((order) => order.status !== 'cancelled')
    .sort((first, second) => second.createdAt - first.createdAt)
    .flatMap((order) => order.lines);
  const productIds = new Set([...newestLinesFirst.map((line) => line.productId), ...favoriteProductIds]);

  return [...productIds]
    .flatMap((productId) => productById[productId] ?? [])
    .map((product) => {
      const lines = newestLinesFirst.filter((line) => line.productId === product.id);
      const usualQty = getUsualQty(lines, product.qtyStep);
      return { product, orderCount: lines.length, usualQty, lastLine: lines[0] ?? null };
    })
    .sort((first, second) => second.orderCount - first.orderCount);
}

/** Prices the last ordered quantity again, so that crossing a tier threshold does not count as a change. */
export function calculatePriceChangeSen(
  { product, lastLine }: OrderGuideEntry,
  buyerTerms: BuyerTerms,
): number {
  if (!lastLine) return 0;
  return (
    calculateLinePrice({ product, qty: lastLine.qty, ...buyerTerms }).unitPriceSen - lastLine.unitPriceSen
  );
}
