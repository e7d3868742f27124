import { MAX_LINE_QTY } from '../common/limits';
import { isStepMultiple, multiplyQty, roundDownToStep, subtractQty } from '../common/quantity';
import type { Product } from './productSchema';

export const DEFAULT_LOW_STOCK_STEP_COUNT = 10;

export type StockLevel = 'inStock' | 'low' | 'out';
export type QtyProblem = 'notPositive' | 'notStepMultiple' | 'insufficientStock';

export function getAvailableQty(product: Pick<Product, 'stockQty' | 'reservedQty'>): number {
  return Math.max(0, subtractQty(product.stockQty, product.reservedQty));
}

/** Returns the largest valid quantity of one line. */
export function getMaxOrderQty(product: Product): number {
  return roundDownToStep(Math.min(getAvailableQty(product), MAX_LINE_QTY), product.qtyStep);
}

export function getStockLevel(product: Product): StockLevel {
  const availableQty = getAvailableQty(product);
  if (availableQty < product.qtyStep) return 'out';
  const lowStockQty = product.lowStockQty ?? multiplyQty(product.qtyStep, DEFAULT_LOW_STOCK_STEP_COUNT);
  return availableQty <= lowStockQty ? 'low' : 'inStock';
}

export function validateQty(product: Product, qty: number): QtyProblem | null {
  if (!(qty > 0)) return 'notPositive';
  if (!isStepMultiple(qty, product.qtyStep)) return 'notStepMultiple';
  if (qty > getAvailableQty(product)) return 'insufficientStock';
  return null;
}
