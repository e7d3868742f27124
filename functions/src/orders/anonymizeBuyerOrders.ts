import {
  anonymizeOrder,
  applyCancellation,
  type DeletionBlocker,
  findDeletionBlockReason,
  isOpenStatus,
  OPEN_ORDER_STATUSES,
  type Order,
  PAYMENT_ISSUES,
} from '@petik/domain';
import { Filter, type Query } from 'firebase-admin/firestore';

import type { Dependencies } from '../core/dependencies';
import { runOrderTransaction } from './orderTransaction';
import { saveOrderChanges } from './saveOrderChanges';

export const ANONYMIZATION_PAGE_SIZE = 50;

function listBlockers(orders: Order[]): DeletionBlocker[] {
  return orders.flatMap((order) => {
    const reason = findDeletionBlockReason(order);
    return reason ? [{ orderId: order.id, reference: order.reference, reason }] : [];
  });
}

/** Cancels the open matches and anonymizes all of them, or changes nothing if one of them blocks deletion. */
function anonymizeMatchingOrders(
  { database, getNowMs }: Dependencies,
  userId: string,
  query: Query<Order, Order>,
) {
  return runOrderTransaction(database, async (transaction) => {
    const orders = (await transaction.get(query)).docs.map((snapshot) => snapshot.data());
    const blockers = listBlockers(orders);
    if (blockers.length > 0) return { blockers, orderCount: orders.length };

    const eventSnapshots = await Promise.all(
      orders.map(({ id }) => transaction.get(database.getStatusEvents(id).where('byUserId', '==', userId))),
    );
    const changes = orders.map((oldOrder) => {
      const closedOrder = isOpenStatus(oldOrder.status)
        ? applyCancellation(oldOrder, { cause: 'accountDeleted' })
        : oldOrder;
      return { oldOrder, newOrder: anonymizeOrder(closedOrder) };
    });
    await saveOrderChanges(transaction, database, changes, { at: getNowMs(), byUserId: null });
    for (const { ref } of eventSnapshots.flatMap(({ docs }) => docs))
      transaction.update(ref, { byUserId: null });
    return { blockers, orderCount: orders.length };
  });
}

/** Handles every order that could block first, in one transaction, so that a refusal leaves the history intact. */
export async function anonymizeBuyerOrders(
  dependencies: Dependencies,
  userId: string,
): Promise<DeletionBlocker[]> {
  const buyerOrders = dependencies.database.orders.where('userId', '==', userId);
  const unsettledOrders = buyerOrders.where(
    Filter.or(
      Filter.where('status', 'in', OPEN_ORDER_STATUSES),
      Filter.where('paymentIssue', 'in', PAYMENT_ISSUES),
    ),
  );

  let page = await anonymizeMatchingOrders(dependencies, userId, unsettledOrders);
  if (page.blockers.length > 0) return page.blockers;
  do {
    page = await anonymizeMatchingOrders(dependencies, userId, buyerOrders.limit(ANONYMIZATION_PAGE_SIZE));
  } while (page.blockers.length === 0 && page.orderCount === ANONYMIZATION_PAGE_SIZE);
  return page.blockers;
}
