import type { Product } from '../catalog/productSchema';
import { addQty } from '../common/quantity';
import type { Order } from './orderSchema';
import { holdsReservation, isPackedStatus } from './orderStatus';
import { getSuppliedQty } from './orderTotals';

export interface StockChange {
  productId: string;
  reservedQtyChange: number;
  stockQtyChange: number;
}

/** Derives the stock effect from an order's old and new state, so skipped statuses still count, once. */
export function listStockChanges(oldOrder: Order, newOrder: Order): StockChange[] {
  const isReleased = holdsReservation(oldOrder.status) && !holdsReservation(newOrder.status);
  const isRestocked = isPackedStatus(oldOrder.status) && newOrder.cancellation?.isRestocked === true;
  if (!isReleased && !isRestocked) return [];

  return newOrder.lines.map((line) => {
    const { productId } = line;
    if (isRestocked) return { productId, reservedQtyChange: 0, stockQtyChange: getSuppliedQty(line) };
    const stockQtyChange = isPackedStatus(newOrder.status) ? -getSuppliedQty(line) : 0;
    return { productId, reservedQtyChange: -line.qty, stockQtyChange };
  });
}

type StockCounts = Pick<Product, 'stockQty' | 'reservedQty'>;

/** `stockQty` stops at 0, because staff may have counted less than what is then packed. */
export function applyStockChange(counts: StockCounts, change: StockChange): StockCounts {
  return {
    stockQty: Math.max(0, addQty(counts.stockQty, change.stockQtyChange)),
    reservedQty: addQty(counts.reservedQty, change.reservedQtyChange),
  };
}
