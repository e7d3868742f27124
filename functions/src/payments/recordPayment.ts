import {
  applyPayment,
  getBalanceDueSen,
  getRefundDueSen,
  type OperationResult,
  type Order,
} from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import { changeOrder } from '../orders/changeOrder';
import { sendOrderPushToBuyer } from '../push/orderPushes';
import { createPaymentRecord, findRepeatedEntry } from './paymentRecords';

type Result = OperationResult<'recordPayment'>;

function summarizePayment(order: Order): Result {
  return { kind: 'ok', refundDueSen: getRefundDueSen(order), balanceDueSen: getBalanceDueSen(order) };
}

/** Records money that staff saw arrive, whatever its amount and whatever the order's status. */
export async function recordPayment({
  request,
  caller,
  dependencies,
}: OperationContext<'recordPayment'>): Promise<Result> {
  const { requestId, orderId, amountSen } = request;
  const transactionId = request.transactionId ?? requestId;
  const entry = { orderId, kind: 'payment', transactionId, requestId, amountSen } as const;

  const outcome = await changeOrder<Result | { kind: 'saved'; order: Order }>(
    dependencies,
    { orderId, byUserId: caller.uid },
    async ({ order, nowMs, transaction, saveOrder }) => {
      const repetition = await findRepeatedEntry(transaction, dependencies.database, entry);
      if (repetition) return repetition === 'retry' ? summarizePayment(order) : { kind: repetition };
      if (order.paidSen !== request.expectedPaidSen) return { kind: 'paymentChanged' };

      const newOrder = applyPayment(order, amountSen, nowMs);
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

  await sendOrderPushToBuyer(dependencies, 'paymentReceived', outcome.order);
  return summarizePayment(outcome.order);
}
