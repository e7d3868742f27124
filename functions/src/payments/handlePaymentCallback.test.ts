import { getRefundDueSen, MINUTE_MS } from '@petik/domain';
import { describe, expect, it } from 'vitest';

import { createOrderBackend } from '../../test/support/orderFixtures';
import { TEST_PAYMENT_CALLBACK_KEY } from '../../test/support/testBackend';
import { signPaymentCallback } from './callbackSignature';
import { handlePaymentCallback } from './handlePaymentCallback';

async function createPendingOrder() {
  const backend = await createOrderBackend();
  return { backend, reference: await backend.placeOrder({ paymentMethod: 'ewallet' }) };
}

describe('signPaymentCallback', () => {
  it('matches test case 2 of RFC 4231', () => {
    expect(signPaymentCallback('what do ya want for nothing?', 'Jefe')).toBe(
      '5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843',
    );
  });

  it('refuses an empty key', () => {
    expect(() => signPaymentCallback('{}', '')).toThrow('PAYMENT_CALLBACK_KEY');
  });
});

describe('handlePaymentCallback', () => {
  it('marks the order paid at minute 29, and the job never expires it', async () => {
    const { backend, reference } = await createPendingOrder();
    backend.clock.nowMs += 29 * MINUTE_MS;

    const response = await backend.postCallback({ reference });
    backend.clock.nowMs += 5 * MINUTE_MS;
    await backend.jobs.expireUnpaidOrders();

    expect(response).toEqual({ statusCode: 200, body: { result: 'recorded' } });
    expect(await backend.getOrder(reference)).toMatchObject({
      status: 'placed',
      paymentStatus: 'paid',
      paymentIssue: null,
    });
  });

  it.each([true, false])('cancels with a refund due at minute 31, with hasJobRun %s', async (hasJobRun) => {
    const { backend, reference } = await createPendingOrder();
    backend.clock.nowMs += 31 * MINUTE_MS;
    if (hasJobRun) await backend.jobs.expireUnpaidOrders();

    await backend.postCallback({ reference });

    const order = await backend.getOrder(reference);
    expect(order).toMatchObject({ status: 'cancelled', paymentStatus: 'failed', paymentIssue: 'refundDue' });
    expect(getRefundDueSen(order)).toBe(4300);
    expect(await backend.getProduct()).toMatchObject({ reservedQty: 0 });
  });

  it('counts a repeated transactionId once', async () => {
    const { backend, reference } = await createPendingOrder();

    await backend.postCallback({ reference, transactionId: 'TNG/2027/1' });
    const response = await backend.postCallback({ reference, transactionId: 'TNG/2027/1' });

    expect(response.body.result).toBe('duplicate');
    expect(await backend.listPayments(reference)).toMatchObject([
      { transactionId: 'TNG/2027/1', amountSen: 4300 },
    ]);
  });

  it('records a second payment as a refund due', async () => {
    const { backend, reference } = await createPendingOrder();

    await backend.postCallback({ reference, transactionId: 'first' });
    await backend.postCallback({ reference, transactionId: 'second' });

    expect(await backend.getOrder(reference)).toMatchObject({
      paymentStatus: 'paid',
      paidSen: 8600,
      paymentIssue: 'refundDue',
    });
  });

  it('keeps an underpaid order pending until the rest arrives', async () => {
    const { backend, reference } = await createPendingOrder();

    await backend.postCallback({ reference, transactionId: 'first', amountSen: 4299 });
    expect(await backend.getOrder(reference)).toMatchObject({
      paymentStatus: 'pending',
      paymentIssue: 'underpaid',
    });

    await backend.postCallback({ reference, transactionId: 'second', amountSen: 1 });
    expect(await backend.getOrder(reference)).toMatchObject({ paymentStatus: 'paid', paymentIssue: null });
  });

  it('cancels at once on a failure, and releases the stock', async () => {
    const { backend, reference } = await createPendingOrder();

    await backend.postCallback({ reference, status: 'failed' });

    expect(await backend.getOrder(reference)).toMatchObject({
      paymentStatus: 'failed',
      cancellation: { cause: 'paymentFailed' },
    });
    expect(await backend.getProduct()).toMatchObject({ reservedQty: 0 });
  });

  it('ignores a failure that arrives after the payment', async () => {
    const { backend, reference } = await createPendingOrder();
    await backend.postCallback({ reference, transactionId: 'second-attempt' });

    const response = await backend.postCallback({
      reference,
      transactionId: 'first-attempt',
      status: 'failed',
    });

    expect(response.body.result).toBe('ignored');
    expect(await backend.getOrder(reference)).toMatchObject({ status: 'placed', paymentStatus: 'paid' });
  });

  it('records a payment that arrives after its own failure as a refund due', async () => {
    const { backend, reference } = await createPendingOrder();
    await backend.postCallback({ reference, status: 'failed' });

    await backend.postCallback({ reference });

    expect(await backend.getOrder(reference)).toMatchObject({
      status: 'cancelled',
      paidSen: 4300,
      paymentIssue: 'refundDue',
    });
  });

  it.each([
    { description: 'missing', sign: () => '' },
    {
      description: 'made with another key',
      sign: (body: string) => signPaymentCallback(body, 'another-key'),
    },
    {
      description: 'made for another body',
      sign: (body: string) => signPaymentCallback(`${body} `, TEST_PAYMENT_CALLBACK_KEY),
    },
  ])('changes nothing when the signature is $description', async ({ sign }) => {
    const { backend, reference } = await createPendingOrder();
    const body = JSON.stringify({ reference, transactionId: 'first', status: 'paid', amountSen: 4300 });

    const response = await handlePaymentCallback(backend.dependencies, {
      method: 'POST',
      rawBody: Buffer.from(body),
      signature: sign(body),
    });

    expect(response.statusCode).toBe(401);
    expect(await backend.getOrder(reference)).toMatchObject({ paymentStatus: 'pending', paidSen: 0 });
  });

  it.each([{ amountSen: -1 }, { amountSen: 43.5 }, { reference: 'a/b' }, { transactionId: '' }])(
    'answers 400 and names the field for %j',
    async (fields) => {
      const { backend, reference } = await createPendingOrder();

      const response = await backend.postCallback({ reference, ...fields });

      expect(response).toMatchObject({
        statusCode: 400,
        body: { message: expect.stringContaining(Object.keys(fields).join()) },
      });
    },
  );

  it('answers 400 for a signed body that is not JSON', async () => {
    const { dependencies } = await createOrderBackend();
    const rawBody = Buffer.from('status=paid');

    const response = await handlePaymentCallback(dependencies, {
      method: 'POST',
      rawBody,
      signature: signPaymentCallback(rawBody, TEST_PAYMENT_CALLBACK_KEY),
    });

    expect(response.statusCode).toBe(400);
  });

  it('answers 404 for an unknown reference', async () => {
    const backend = await createOrderBackend();

    expect((await backend.postCallback({ reference: 'PK222222' })).statusCode).toBe(404);
  });
});
