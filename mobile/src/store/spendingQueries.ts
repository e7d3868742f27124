import {
  type BuyerMonth,
  getMonthDateBounds,
  type MonthlySpending,
  monthlySpendingSchema,
  type Order,
  orderSchema,
  SPENDING_STATUSES,
} from '@petik/domain';

import type { CollectionQuery } from '../services/types';

export function createMonthlySpendingQuery(userId: string): CollectionQuery<MonthlySpending> {
  return {
    path: `users/${userId}/monthlySpending`,
    schema: monthlySpendingSchema,
    filters: [['hasOrders', '==', true]],
    orderBy: [['id', 'desc']],
  };
}

export function createMonthOrdersQuery({ userId, month }: BuyerMonth): CollectionQuery<Order> {
  const { firstDate, lastDate } = getMonthDateBounds(month);
  return {
    path: 'orders',
    schema: orderSchema,
    filters: [
      ['userId', '==', userId],
      ['status', 'in', SPENDING_STATUSES],
      ['slotDate', '>=', firstDate],
      ['slotDate', '<=', lastDate],
    ],
    orderBy: [
      ['slotDate', 'desc'],
      ['createdAt', 'desc'],
    ],
  };
}
