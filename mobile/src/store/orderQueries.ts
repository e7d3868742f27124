import { type Order, orderSchema, type StatusEvent, statusEventSchema } from '@petik/domain';

import type { CollectionQuery, DocumentQuery } from '../services/types';

export function createOrderQuery(orderId: string): DocumentQuery<Order> {
  return { path: `orders/${orderId}`, schema: orderSchema };
}

export function createStatusEventsQuery(orderId: string): CollectionQuery<StatusEvent> {
  return { path: `orders/${orderId}/statusEvents`, schema: statusEventSchema };
}
