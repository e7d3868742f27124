import { type OperationResult, type Order, updateOrder } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import { changeOrder } from '../orders/changeOrder';
import { sendOrderPushToBuyer } from '../push/orderPushes';

type Result = OperationResult<'dismissPaymentReport'>;

/** Closes a buyer's report for which staff found no money, and tells the buyer. */
export async function dismissPaymentReport({
  request,
  caller,
  dependencies,
}: OperationContext<'dismissPaymentReport'>): Promise<Result> {
  const outcome = await changeOrder<Result | { kind: 'saved'; order: Order }>(
    dependencies,
    { orderId: request.orderId, byUserId: caller.uid },
    async ({ order, saveOrder }) => {
      if (order.paymentReportedAt === null) return { kind: 'ok' };
      if (order.paymentReportedAt !== request.expectedReportedAt) return { kind: 'paymentChanged' };

      await saveOrder(updateOrder(order, { paymentReportedAt: null }));
      return { kind: 'saved', order };
    },
  );
  if (outcome.kind !== 'saved') return outcome;

  await sendOrderPushToBuyer(dependencies, 'paymentNotFound', outcome.order);
  return { kind: 'ok' };
}
