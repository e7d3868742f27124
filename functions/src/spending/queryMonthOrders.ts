import { type BuyerMonth, getMonthDateBounds, SPENDING_STATUSES } from '@petik/domain';

import type { Database } from '../core/database';

/** Selects the orders that count in a buyer's month, newest first. */
export function queryMonthOrders(database: Database, { userId, month }: BuyerMonth) {
  const { firstDate, lastDate } = getMonthDateBounds(month);
  return database.orders
    .where('userId', '==', userId)
    .where('status', 'in', SPENDING_STATUSES)
    .where('slotDate', '>=', firstDate)
    .where('slotDate', '<=', lastDate)
    .orderBy('slotDate', 'desc')
    .orderBy('createdAt', 'desc');
}
