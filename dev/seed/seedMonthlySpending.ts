import { type BuyerMonth, getCountingMonth } from '@petik/domain';

import type { Database } from '../../functions/src/core/database';
import { recomputeMonthlySpending } from '../../functions/src/spending/recomputeMonthlySpending';

/** Writes the summaries at once, so that they exist before the order trigger has handled the seed's events. */
export async function seedMonthlySpending(database: Database): Promise<void> {
  const buyerMonthByKey = new Map<string, BuyerMonth>();
  for (const snapshot of (await database.orders.get()).docs) {
    const buyerMonth = getCountingMonth(snapshot.data());
    if (buyerMonth) buyerMonthByKey.set(`${buyerMonth.userId}/${buyerMonth.month}`, buyerMonth);
  }
  await Promise.all(
    [...buyerMonthByKey.values()].map((buyerMonth) => recomputeMonthlySpending(database, buyerMonth)),
  );
}
