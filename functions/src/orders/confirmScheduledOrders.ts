import { getLatestDueScheduleDate, listForwardStatuses, type Order, updateOrder } from '@petik/domain';

import type { Dependencies } from '../core/dependencies';
import { changeMatchingOrders, type JobReport } from './changeMatchingOrders';

/** Leaves an order whose payment is still pending to the expiry job. */
function confirmIfScheduled(order: Order): Order {
  const canConfirm = order.status === 'scheduled' && listForwardStatuses(order).includes('confirmed');
  return canConfirm ? updateOrder(order, { status: 'confirmed' }) : order;
}

/** Includes earlier dates, so a run also processes what a missed run left. */
export function confirmScheduledOrders(dependencies: Dependencies): Promise<JobReport> {
  const dueOrders = dependencies.database.orders
    .where('status', '==', 'scheduled')
    .where('slotDate', '<=', getLatestDueScheduleDate(dependencies.getNowMs()))
    .orderBy('slotDate');
  return changeMatchingOrders(dependencies, dueOrders, confirmIfScheduled);
}
