import type { Order } from '@petik/domain';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { Dependencies } from '../core/dependencies';
import { changeOrder } from './changeOrder';

export const JOB_PAGE_SIZE = 50;

export interface JobReport {
  changedOrderCount: number;
  failedOrderIds: string[];
}

/** Pages by cursor, so an order that fails or stays in the results is not read again. */
async function* listOrderIds(query: Query<Order, Order>): AsyncGenerator<string> {
  let lastSnapshot: QueryDocumentSnapshot | undefined;
  do {
    const page = await (lastSnapshot ? query.startAfter(lastSnapshot) : query).limit(JOB_PAGE_SIZE).get();
    yield* page.docs.map(({ id }) => id);
    lastSnapshot = page.docs[JOB_PAGE_SIZE - 1];
  } while (lastSnapshot);
}

/**
 * Applies `getNewOrder` to each match in a transaction of its own, and continues past a failure.
 * `getNewOrder` must check the order again, and return it unchanged if another run got there first.
 */
export async function changeMatchingOrders(
  dependencies: Dependencies,
  query: Query<Order, Order>,
  getNewOrder: (order: Order, nowMs: number) => Order,
): Promise<JobReport> {
  const report: JobReport = { changedOrderCount: 0, failedOrderIds: [] };
  for await (const orderId of listOrderIds(query)) {
    try {
      const { kind } = await changeOrder(
        dependencies,
        { orderId, byUserId: null },
        async ({ order, nowMs, saveOrder }) => {
          const newOrder = getNewOrder(order, nowMs);
          await saveOrder(newOrder);
          return { kind: newOrder === order ? 'unchanged' : 'changed' } as const;
        },
      );
      if (kind === 'changed') report.changedOrderCount++;
    } catch (error) {
      logger.error(`Scheduled change of orderId "${orderId}" failed`, error);
      report.failedOrderIds.push(orderId);
    }
  }
  return report;
}
