import { canReportPayment, type OperationResult, type Order, updateOrder } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import { changeOrder } from '../orders/changeOrder';
import { getOrderPushText } from '../push/orderPushes';
import { sendPushToStaff } from '../push/sendPushToUser';

type Result = OperationResult<'reportPayment'>;

/** Puts the order in the staff payment queue. It does not extend `paymentDueAt`. */
export async function reportPayment({
  request,
  caller,
  dependencies,
}: OperationContext<'reportPayment'>): Promise<Result> {
  const outcome = await changeOrder<Result | { kind: 'saved'; order: Order }>(
    dependencies,
    { orderId: request.orderId, byUserId: caller.uid },
    async ({ order, nowMs, saveOrder }) => {
      if (order.userId !== caller.uid) return { kind: 'orderNotFound' };
      if (order.paymentReportedAt !== null) return { kind: 'ok' };
      if (!canReportPayment(order)) return { kind: 'notReportable' };

      await saveOrder(updateOrder(order, { paymentReportedAt: nowMs }));
      return { kind: 'saved', order };
    },
  );
  if (outcome.kind !== 'saved') return outcome;

  await sendPushToStaff(dependencies, {
    orderId: request.orderId,
    getText: (locale) => getOrderPushText('paymentReported', outcome.order, locale),
  });
  return { kind: 'ok' };
}
