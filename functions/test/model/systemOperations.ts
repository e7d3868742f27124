import { isPaymentOverdue } from '@petik/domain';

import type { JobReport } from '../../src/orders/changeMatchingOrders';
import { drawOrder, type Planner } from './operation';

export const planCallback: Planner = (context) => {
  const { backend, ledger, random } = context;
  const includesSettled = random.drawBoolean(30);
  const order = drawOrder(
    context,
    ({ paymentMethod, paymentStatus }) =>
      paymentStatus === 'pending' || (includesSettled && paymentMethod !== 'cod'),
  );
  if (!order) return undefined;

  const callback = {
    reference: order.id,
    transactionId: random.drawId(),
    status: random.drawBoolean(75) ? 'paid' : 'failed',
    amountSen: order.totalSen + (random.drawItem([0, 0, 0, -100, 100]) ?? 0),
  } as const;

  return async () => {
    const { result } = (await backend.postCallback(callback)).body;
    if (result !== 'recorded') return result;
    ledger.amountSenByTransaction.set(`${order.id}/payment/${callback.transactionId}`, callback.amountSen);
    if (order.status === 'cancelled' || isPaymentOverdue(order, backend.clock.nowMs)) return 'late';
    return callback.amountSen === order.totalSen ? 'exactAmount' : 'wrongAmount';
  };
};

function describeJobReport({ changedOrderCount, failedOrderIds }: JobReport): string {
  if (failedOrderIds.length > 0) return 'failed';
  return changedOrderCount > 0 ? 'changed' : 'unchanged';
}

export const planExpiryJob: Planner =
  ({ backend }) =>
  async () =>
    describeJobReport(await backend.jobs.expireUnpaidOrders());

export const planConfirmationJob: Planner =
  ({ backend }) =>
  async () =>
    describeJobReport(await backend.jobs.confirmScheduledOrders());
