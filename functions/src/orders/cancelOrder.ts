import { applyCancellation, canCancelOrder, type OperationResult } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import { changeOrder } from './changeOrder';

type Result = OperationResult<'cancelOrder'>;

export function cancelOrder({
  request,
  caller,
  dependencies,
}: OperationContext<'cancelOrder'>): Promise<Result> {
  return changeOrder<Result>(
    dependencies,
    { orderId: request.orderId, byUserId: caller.uid },
    async ({ order, saveOrder }) => {
      if (order.userId !== caller.uid) return { kind: 'orderNotFound' };
      if (order.status === 'cancelled') return { kind: 'ok' };
      if (!canCancelOrder(order, 'buyer')) return { kind: 'statusChanged', status: order.status };

      await saveOrder(applyCancellation(order, { cause: 'buyer' }));
      return { kind: 'ok' };
    },
  );
}
