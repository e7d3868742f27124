import { addQty, roundDownToStep, roundUpToStep, subtractQty } from '../common/quantity';
import type { Product } from './productSchema';
import { getMaxOrderQty } from './stock';

/** Returns the next multiple of `qtyStep` above `qty`, which may be off the step after a product edit. */
export function getNextQty(product: Product, qty: number): number {
  return addQty(roundDownToStep(qty, product.qtyStep), product.qtyStep);
}

/** Returns the largest valid quantity below `qty`, or 0 when there is none. */
export function getPreviousQty(product: Product, qty: number): number {
  const previousQty = subtractQty(roundUpToStep(qty, product.qtyStep), product.qtyStep);
  return Math.max(0, Math.min(previousQty, getMaxOrderQty(product)));
}
