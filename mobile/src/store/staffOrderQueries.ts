import {
  OPEN_ORDER_STATUSES,
  type Order,
  orderSchema,
  PAYMENT_ISSUES,
  type PaymentRecord,
  paymentRecordSchema,
} from '@petik/domain';

import type { CollectionQuery } from '../services/types';

// Each query is bounded by the work in hand, so none of them grows with the order history.

/** Orders can be placed at most 14 days ahead. */
export function createUpcomingOrdersQuery(today: string): CollectionQuery<Order> {
  return { path: 'orders', schema: orderSchema, filters: [['slotDate', '>=', today]] };
}

export function createOverdueOrdersQuery(today: string): CollectionQuery<Order> {
  return {
    path: 'orders',
    schema: orderSchema,
    filters: [
      ['status', 'in', OPEN_ORDER_STATUSES],
      ['slotDate', '<', today],
    ],
  };
}

export const PAYMENT_QUEUE_QUERY: CollectionQuery<Order> = {
  path: 'orders',
  schema: orderSchema,
  filters: [['paymentIssue', 'in', PAYMENT_ISSUES]],
};

export function createPaymentRecordsQuery(orderId: string): CollectionQuery<PaymentRecord> {
  return { path: `orders/${orderId}/payments`, schema: paymentRecordSchema, orderBy: [['at', 'asc']] };
}
