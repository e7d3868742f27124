import { type BuyerMonth, type MonthlySpending, summarizeSpending } from '@petik/domain';
import type { Timestamp } from 'firebase-admin/firestore';

import { type Database, getCollection } from '../core/database';
import { queryMonthOrders } from './queryMonthOrders';

export interface StoredMonthlySpending extends MonthlySpending {
  /** Firestore's read time of the orders. The summary includes every commit up to that time. */
  ordersReadAt: Timestamp;
}

export function getMonthlySpendingRef(database: Database, { userId, month }: BuyerMonth) {
  return getCollection<StoredMonthlySpending>(database.firestore, `users/${userId}/monthlySpending`).doc(
    month,
  );
}

export function includesCommitsUntil(summary: StoredMonthlySpending | undefined, time: Timestamp): boolean {
  // `Timestamp.valueOf` returns a string that sorts by time and, unlike `toMillis`, keeps the microseconds.
  return summary !== undefined && summary.ordersReadAt.valueOf() >= time.valueOf();
}

/** Reads outside any transaction, so that it never locks the orders that `placeOrder` and staff write. */
export async function computeMonthlySpending(
  database: Database,
  buyerMonth: BuyerMonth,
): Promise<StoredMonthlySpending> {
  const { docs, readTime } = await queryMonthOrders(database, buyerMonth).get();
  const orders = docs.map((snapshot) => snapshot.data());
  return { ...summarizeSpending(buyerMonth.month, orders), ordersReadAt: readTime };
}

/** Never replaces a later read of the orders, and never creates a summary for a deleted account. */
export async function saveMonthlySpending(
  database: Database,
  userId: string,
  summary: StoredMonthlySpending,
): Promise<void> {
  const summaryRef = getMonthlySpendingRef(database, { userId, month: summary.id });

  await database.firestore.runTransaction(async (transaction) => {
    const storedSummary = (await transaction.get(summaryRef)).data();
    if (includesCommitsUntil(storedSummary, summary.ordersReadAt)) return;
    // Only a new summary locks the profile, which `placeOrder` reads too. Account deletion removes the
    // existing summaries after the profile.
    if (!storedSummary && !(await transaction.get(database.users.doc(userId))).exists) return;
    transaction.set(summaryRef, summary);
  });
}

export async function recomputeMonthlySpending(database: Database, buyerMonth: BuyerMonth): Promise<void> {
  await saveMonthlySpending(database, buyerMonth.userId, await computeMonthlySpending(database, buyerMonth));
}
