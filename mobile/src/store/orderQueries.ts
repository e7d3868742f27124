import {
  type Order,
  orderSchema,
  type OrderStatus,
  type StatusEvent,
  statusEventSchema,
} from '@petik/domain';

import type { CollectionQuery, DocumentQuery, QueryFilter } from '../services/types';

export function createOrderQuery(orderId: string): DocumentQuery<Order> {
  return { path: `orders/${orderId}`, schema: orderSchema };
}

export function createStatusEventsQuery(orderId: string): CollectionQuery<StatusEvent> {
  return { path: `orders/${orderId}/statusEvents`, schema: statusEventSchema };
}

/** Newest first. Without `statuses`, every order of the buyer. */
export function createBuyerOrdersQuery(userId: string, statuses?: OrderStatus[]): CollectionQuery<Order> {
  const filters: QueryFilter[] = [['userId', '==', userId]];
  if (statuses) filters.push(['status', 'in', statuses]);
  return { path: 'orders', schema: orderSchema, filters, orderBy: [['createdAt', 'desc']] };
}

export function createOrderByRequestQuery(userId: string, requestId: string): CollectionQuery<Order> {
  return {
    path: 'orders',
    schema: orderSchema,
    filters: [
      ['userId', '==', userId],
      ['requestId', '==', requestId],
    ],
  };
}
