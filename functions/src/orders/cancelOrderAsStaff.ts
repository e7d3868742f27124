import { isDeepStrictEqual } from 'node:util';

import { applyCancellation, canCancelOrder, type OperationResult } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import { changeOrder } from './changeOrder';

type Result = OperationResult<'cancelOrderAsStaff'>;

/** `fromStatus` must still hold, because the choice to restock depends on whether the order was packed. */
export function cancelOrderAsStaff({
  request,
  caller,
  dependencies,
}: OperationContext<'cancelOrderAsStaff'>): Promise<Result> {
  const { orderId, fromStatus, reason, shouldRestock } = request;
  return changeOrder<Result>(
    dependencies,
    { orderId, byUserId: caller.uid },
    async ({ order, saveOrder }) => {
      const requestedOrder = applyCancellation(
        { ...order, status: fromStatus },
        { cause: 'staff', reason, shouldRestock },
      );
      const isRetry = isDeepStrictEqual(order.cancellation, requestedOrder.cancellation);
      if (isRetry) return { kind: 'ok' };
      if (order.status !== fromStatus || !canCancelOrder(order, 'staff')) {
        return { kind: 'statusChanged', status: order.status };
      }

      await saveOrder(requestedOrder);
      return { kind: 'ok' };
    },
  );
}
