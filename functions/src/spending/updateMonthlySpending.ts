import { isDeepStrictEqual } from 'node:util';

import { type BuyerMonth, getCountingMonth, type Order } from '@petik/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { Database } from '../core/database';
import {
  getMonthlySpendingRef,
  includesCommitsUntil,
  recomputeMonthlySpending,
} from './recomputeMonthlySpending';

interface OrderWrite {
  before: DocumentSnapshot;
  after: DocumentSnapshot;
}

/** Returns the fields of an order that reach a summary, or null if no summary counts the order. */
function getContribution(snapshot: DocumentSnapshot) {
  const order = snapshot.data() as Order | undefined;
  const buyerMonth = order && getCountingMonth(order);
  return buyerMonth ? { buyerMonth, lines: order.lines, totalSen: order.totalSen } : null;
}

function listAffectedMonths({ before, after }: OrderWrite): BuyerMonth[] {
  const oldContribution = getContribution(before);
  const newContribution = getContribution(after);
  if (isDeepStrictEqual(oldContribution, newContribution)) return [];
  return [oldContribution, newContribution].flatMap((contribution) => contribution?.buyerMonth ?? []);
}

/**
 * Brings the summaries in line with one write to an order. The event only selects the months: the figures come
 * from the current orders, so a duplicate or late event changes nothing.
 */
export async function updateMonthlySpending(database: Database, orderWrite: OrderWrite): Promise<void> {
  // Undefined when the write deleted the order.
  const commitTime = orderWrite.after.updateTime;

  for (const buyerMonth of listAffectedMonths(orderWrite)) {
    const summary = (await getMonthlySpendingRef(database, buyerMonth).get()).data();
    if (commitTime && includesCommitsUntil(summary, commitTime)) continue;
    await recomputeMonthlySpending(database, buyerMonth);
  }
}
