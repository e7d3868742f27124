import { HOUR_MS, type StatusEvent } from '@petik/domain';

import type { Dependencies } from '../core/dependencies';
import { sendOrderPushToBuyer } from './orderPushes';

/** After an outage or an import, an older event would only mislead. */
const MAX_EVENT_AGE_MS = HOUR_MS;

/** Tells the buyer about a status move. Placement is not a move, so its event sends nothing. */
export async function sendStatusPush(
  dependencies: Dependencies,
  { orderId, status, at }: StatusEvent,
): Promise<void> {
  if (status === 'placed' || status === 'scheduled' || dependencies.getNowMs() - at > MAX_EVENT_AGE_MS)
    return;

  const order = (await dependencies.database.orders.doc(orderId).get()).data();
  if (!order || order.cancellation?.cause === 'accountDeleted') return;
  await sendOrderPushToBuyer(dependencies, status, order);
}
