import type { Order } from '@petik/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { Dependencies } from '../core/dependencies';
import { runOrderTransaction } from './orderTransaction';
import { saveOrderChanges } from './saveOrderChanges';

export interface OrderChangeContext {
  order: Order;
  nowMs: number;
  transaction: Transaction;
  /** Writes the order with its event and stock effect. Call it at most once, before any other write. */
  saveOrder: (newOrder: Order) => Promise<void>;
}

/** Runs `decideChange` on the current order in one transaction. It runs again after a conflict. */
export function changeOrder<Result>(
  { database, getNowMs }: Dependencies,
  { orderId, byUserId }: { orderId: string; byUserId: string | null },
  decideChange: (context: OrderChangeContext) => Promise<Result>,
): Promise<Result | { kind: 'orderNotFound' }> {
  return runOrderTransaction(database, async (transaction) => {
    const order = (await transaction.get(database.orders.doc(orderId))).data();
    if (!order) return { kind: 'orderNotFound' as const };

    const nowMs = getNowMs();
    const saveOrder = (newOrder: Order) =>
      saveOrderChanges(transaction, database, [{ oldOrder: order, newOrder }], { at: nowMs, byUserId });
    return decideChange({ order, nowMs, transaction, saveOrder });
  });
}
