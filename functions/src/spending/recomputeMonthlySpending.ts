import { type BuyerMonth, type MonthlySpending, summarizeSpending } from '@petik/domain';
import { GrpcStatus, type Timestamp } from 'firebase-admin/firestore';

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

function hasGrpcStatus(error: unknown, ...statuses: GrpcStatus[]): boolean {
  return error instanceof Error && 'code' in error && statuses.some((status) => status === error.code);
}

/**
 * Never replaces a later read of the orders, and never creates a summary for a deleted account. Preconditions
 * enforce both, because a transaction would hold a lock on the profile, which `placeOrder` reads.
 */
export async function saveMonthlySpending(
  database: Database,
  userId: string,
  summary: StoredMonthlySpending,
): Promise<void> {
  const summaryRef = getMonthlySpendingRef(database, { userId, month: summary.id });
  const stored = await summaryRef.get();
  if (includesCommitsUntil(stored.data(), summary.ordersReadAt)) return;

  const batch = database.firestore.batch();
  if (stored.exists) {
    batch.update(summaryRef, { ...summary }, { lastUpdateTime: stored.updateTime });
  } else {
    // The update changes nothing, but fails the batch with NOT_FOUND when the profile is gone.
    batch.update(database.users.doc(userId), { id: userId }).create(summaryRef, summary);
  }

  try {
    await batch.commit();
  } catch (error) {
    const hasConcurrentWrite = hasGrpcStatus(
      error,
      GrpcStatus.ALREADY_EXISTS,
      GrpcStatus.FAILED_PRECONDITION,
    );
    if (hasConcurrentWrite) await saveMonthlySpending(database, userId, summary);
    else if (!hasGrpcStatus(error, GrpcStatus.NOT_FOUND)) throw error;
  }
}

export async function recomputeMonthlySpending(database: Database, buyerMonth: BuyerMonth): Promise<void> {
  await saveMonthlySpending(database, buyerMonth.userId, await computeMonthlySpending(database, buyerMonth));
}
