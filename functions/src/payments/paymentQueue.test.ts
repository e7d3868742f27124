import { type CallableRequest, MINUTE_MS } from '@petik/domain';
import { TEST_NOW_MS } from '@petik/domain/testing';
import { describe, expect, it } from 'vitest';

import { createOrderBackend } from '../../test/support/orderFixtures';

async function createTransferOrder() {
  const backend = await createOrderBackend();
  const orderId = await backend.placeOrder({ paymentMethod: 'bank_transfer' });
  const moneyFields = { orderId, amountSen: 4300, transactionId: null };
  return {
    backend,
    orderId,
    reportPayment: (caller = backend.buyer) => backend.callFunction('reportPayment', { orderId }, caller),
    recordPayment: (fields: Partial<CallableRequest<'recordPayment'>> = {}) =>
      backend.callFunction(
        'recordPayment',
        { ...moneyFields, requestId: 'payment-1', expectedPaidSen: 0, ...fields },
        backend.staff,
      ),
    recordRefund: (fields: Partial<CallableRequest<'recordRefund'>> = {}) =>
      backend.callFunction(
        'recordRefund',
        { ...moneyFields, requestId: 'refund-1', expectedRefundedSen: 0, ...fields },
        backend.staff,
      ),
  };
}

describe('reportPayment', () => {
  it('notifies staff once when it is sent twice', async () => {
    const { backend, orderId, reportPayment } = await createTransferOrder();
    await backend.addDeviceToken(backend.staff.uid);

    await reportPayment();
    await reportPayment();

    expect(backend.sentPushes).toMatchObject([{ title: 'Payment to check', data: { orderId } }]);
  });

  it('keeps the order in the payment queue after it expires', async () => {
    const { backend, orderId, reportPayment } = await createTransferOrder();
    await reportPayment();
    backend.clock.nowMs += 31 * MINUTE_MS;

    await backend.jobs.expireUnpaidOrders();

    expect(await backend.getOrder(orderId)).toMatchObject({ status: 'cancelled', paymentIssue: 'reported' });
  });

  it("treats another buyer's order as missing", async () => {
    const { backend, reportPayment } = await createTransferOrder();

    expect(await reportPayment(await backend.addUser())).toEqual({ kind: 'orderNotFound' });
  });

  it('refuses an order that is already paid', async () => {
    const { reportPayment, recordPayment } = await createTransferOrder();
    await recordPayment();

    expect(await reportPayment()).toEqual({ kind: 'notReportable' });
  });
});

describe('dismissPaymentReport', () => {
  it('removes the order from the queue and tells the buyer', async () => {
    const { backend, orderId, reportPayment } = await createTransferOrder();
    await backend.addDeviceToken(backend.buyer.uid);
    await reportPayment();

    await backend.callFunction(
      'dismissPaymentReport',
      { orderId, expectedReportedAt: TEST_NOW_MS },
      backend.staff,
    );

    expect(await backend.getOrder(orderId)).toMatchObject({ paymentStatus: 'pending', paymentIssue: null });
    expect(backend.sentPushes).toMatchObject([{ title: 'Payment not found' }]);
  });

  it('keeps a newer report than the one that staff saw', async () => {
    const { backend, orderId, reportPayment } = await createTransferOrder();
    await reportPayment();

    const result = await backend.callFunction(
      'dismissPaymentReport',
      { orderId, expectedReportedAt: TEST_NOW_MS - 1 },
      backend.staff,
    );

    expect(result).toEqual({ kind: 'paymentChanged' });
  });
});

describe('recordPayment', () => {
  it('marks the order paid, resolves the report, and counts a retry once', async () => {
    const { backend, orderId, reportPayment, recordPayment } = await createTransferOrder();
    await reportPayment();

    await recordPayment();
    const retryResult = await recordPayment();

    expect(retryResult).toEqual({ kind: 'ok', refundDueSen: 0, balanceDueSen: 0 });
    expect(await backend.getOrder(orderId)).toMatchObject({
      paymentStatus: 'paid',
      paidSen: 4300,
      paymentIssue: null,
    });
    expect(await backend.listPayments(orderId)).toHaveLength(1);
  });

  it('turns a confirmation at minute 31 into a refund due', async () => {
    const { backend, orderId, recordPayment } = await createTransferOrder();
    backend.clock.nowMs += 31 * MINUTE_MS;

    expect(await recordPayment()).toEqual({ kind: 'ok', refundDueSen: 4300, balanceDueSen: 0 });
    expect(await backend.getOrder(orderId)).toMatchObject({ status: 'cancelled' });
  });

  it('refuses a transactionId that a callback has already recorded', async () => {
    const { backend, orderId, recordPayment } = await createTransferOrder();
    await backend.postCallback({ reference: orderId, transactionId: 'bank-1' });

    expect(await recordPayment({ transactionId: 'bank-1', expectedPaidSen: 4300 })).toEqual({
      kind: 'duplicateTransaction',
    });
  });
});

describe('recordRefund', () => {
  async function createCancelledPaidOrder() {
    const fixture = await createTransferOrder();
    await fixture.recordPayment();
    await fixture.backend.callFunction('cancelOrder', { orderId: fixture.orderId }, fixture.backend.buyer);
    return fixture;
  }

  it('sets refunded only when a cancelled order is refunded in full', async () => {
    const { backend, orderId, recordRefund } = await createCancelledPaidOrder();

    await recordRefund({ amountSen: 4000 });
    expect(await backend.getOrder(orderId)).toMatchObject({
      paymentStatus: 'paid',
      paymentIssue: 'refundDue',
    });

    await recordRefund({ requestId: 'refund-2', amountSen: 300, expectedRefundedSen: 4000 });
    expect(await backend.getOrder(orderId)).toMatchObject({ paymentStatus: 'refunded', paymentIssue: null });
  });

  it('counts a retry once', async () => {
    const { backend, orderId, recordRefund } = await createCancelledPaidOrder();

    await recordRefund({ amountSen: 1000 });

    expect(await recordRefund({ amountSen: 1000 })).toEqual({ kind: 'ok' });
    expect(await backend.getOrder(orderId)).toMatchObject({ refundedSen: 1000 });
  });

  it('refuses a refund entered before another one was seen', async () => {
    const { recordRefund } = await createCancelledPaidOrder();
    await recordRefund({ amountSen: 1000 });

    expect(await recordRefund({ requestId: 'refund-2', amountSen: 1000 })).toEqual({
      kind: 'paymentChanged',
    });
  });

  it('refuses more than the refund due', async () => {
    const { recordRefund } = await createCancelledPaidOrder();

    expect(await recordRefund({ amountSen: 4301 })).toEqual({ kind: 'aboveRefundDue', refundDueSen: 4300 });
  });

  it('keeps an overpaid open order paid after its surplus is returned', async () => {
    const { backend, orderId, recordPayment, recordRefund } = await createTransferOrder();
    await recordPayment({ amountSen: 5000 });

    await recordRefund({ amountSen: 700 });

    expect(await backend.getOrder(orderId)).toMatchObject({ paymentStatus: 'paid', paymentIssue: null });
  });
});

describe('an entry that staff edit after its response was lost', () => {
  it.each([{ transactionId: 'bank-1' }, { amountSen: 430 }])(
    'is not a second payment after the edit %j',
    async (edit) => {
      const { backend, orderId, recordPayment } = await createTransferOrder();
      await recordPayment();

      expect(await recordPayment({ ...edit, expectedPaidSen: 4300 })).toEqual({ kind: 'paymentChanged' });
      expect(await backend.getOrder(orderId)).toMatchObject({ paidSen: 4300 });
    },
  );

  it('is not a second refund', async () => {
    const { backend, orderId, recordPayment, recordRefund } = await createTransferOrder();
    await recordPayment({ amountSen: 5300 });
    await recordRefund({ amountSen: 500 });

    await recordRefund({ amountSen: 500, transactionId: 'bank-1', expectedRefundedSen: 500 });

    expect(await backend.getOrder(orderId)).toMatchObject({ refundedSen: 500 });
  });
});
