import { applyRefund, getRefundDueSen, type OperationResult, type Order } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import { changeOrder } from '../orders/changeOrder';
import { sendOrderPushToBuyer } from '../push/orderPushes';
import { createPaymentRecord, findRepeatedEntry } from './paymentRecords';

type Result = OperationResult<'recordRefund'>;

/** Records money that staff returned outside the app, up to the refund due. */
export async function recordRefund({
  request,
  caller,
  dependencies,
}: OperationContext<'recordRefund'>): Promise<Result> {
  const { requestId, orderId, amountSen } = request;
  const transactionId = request.transactionId ?? requestId;
  const entry = { orderId, kind: 'refund', transactionId, requestId, amountSen } as const;

  const outcome = await changeOrder<Result | { kind: 'saved'; order: Order }>(
    dependencies,
    { orderId, byUserId: caller.uid },
    async ({ order, nowMs, transaction, saveOrder }) => {
      const repetition = await findRepeatedEntry(transaction, dependencies.database, entry);
      if (repetition) return repetition === 'retry' ? { kind: 'ok' } : { kind: repetition };
      if (order.refundedSen !== request.expectedRefundedSen) return { kind: 'paymentChanged' };
      const refundDueSen = getRefundDueSen(order);
      if (amountSen > refundDueSen) return { kind: 'aboveRefundDue', refundDueSen };

      const newOrder = applyRefund(order, amountSen);
      await saveOrder(newOrder);
      createPaymentRecord(transaction, dependencies.database, {
        ...entry,
        source: 'staff',
        at: nowMs,
        byUserId: caller.uid,
      });
      return { kind: 'saved', order: newOrder };
    },
  );
  if (outcome.kind !== 'saved') return outcome;

  await sendOrderPushToBuyer(dependencies, 'refundSent', outcome.order);
  return { kind: 'ok' };
}
