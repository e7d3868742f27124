import { applyStockChange, listStockChanges, type Order, type Product } from '@petik/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../core/database';
import { readDocuments } from './orderTransaction';

export interface OrderChange {
  oldOrder: Order;
  newOrder: Order;
}

export interface ChangeOrigin {
  at: number;
  byUserId: string | null;
}

/** The event's ID is its status, so a second event for one status would fail the transaction. */
export function createStatusEvent(
  transaction: Transaction,
  database: Database,
  order: Order,
  { at, byUserId }: ChangeOrigin,
): void {
  const { id: orderId, status } = order;
  transaction.create(database.getStatusEvents(orderId).doc(status), { orderId, status, at, byUserId });
}

async function saveStockChanges(
  transaction: Transaction,
  database: Database,
  changes: OrderChange[],
): Promise<void> {
  const stockChanges = changes.flatMap(({ oldOrder, newOrder }) => listStockChanges(oldOrder, newOrder));
  const productIds = [...new Set(stockChanges.map(({ productId }) => productId))];
  const getData = await readDocuments(
    transaction,
    productIds.map((productId) => database.products.doc(productId)),
  );

  const countsByProductId = new Map<string, Pick<Product, 'stockQty' | 'reservedQty'>>();
  for (const stockChange of stockChanges) {
    const { productId } = stockChange;
    const counts = countsByProductId.get(productId) ?? getData(database.products.doc(productId));
    // A product removed outside the app has no counts left to change, and must not block its orders.
    if (counts) countsByProductId.set(productId, applyStockChange(counts, stockChange));
  }
  for (const [productId, counts] of countsByProductId)
    transaction.update(database.products.doc(productId), counts);
}

/** Writes changed orders with their status events and stock effects. It reads, so call it before any other write. */
export async function saveOrderChanges(
  transaction: Transaction,
  database: Database,
  changes: OrderChange[],
  origin: ChangeOrigin,
): Promise<void> {
  await saveStockChanges(transaction, database, changes);
  for (const { oldOrder, newOrder } of changes) {
    if (newOrder !== oldOrder) transaction.set(database.orders.doc(newOrder.id), newOrder);
    if (newOrder.status !== oldOrder.status) createStatusEvent(transaction, database, newOrder, origin);
  }
}
