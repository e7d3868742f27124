import { MINUTE_MS } from '@petik/domain';
import { describe, expect, it } from 'vitest';

import { createOrderBackend } from '../../test/support/orderFixtures';

describe('simultaneous operations on one order', () => {
  it('releases once, with one event, when the buyer and the expiry job both cancel', async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder({ paymentMethod: 'ewallet' });
    await backend.placeOrder();
    backend.clock.nowMs += 31 * MINUTE_MS;

    const [result, report] = await Promise.all([
      backend.callFunction('cancelOrder', { orderId }, backend.buyer),
      backend.jobs.expireUnpaidOrders(),
    ]);

    expect(result).toEqual({ kind: 'ok' });
    expect(report.failedOrderIds).toEqual([]);
    expect(await backend.listEventStatuses(orderId)).toEqual(['cancelled', 'placed']);
    expect(await backend.getProduct()).toMatchObject({ reservedQty: 10 });
  });

  it('keeps the money and releases once when a late payment meets the expiry job', async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder({ paymentMethod: 'ewallet' });
    backend.clock.nowMs += 31 * MINUTE_MS;

    await Promise.all([backend.postCallback({ reference: orderId }), backend.jobs.expireUnpaidOrders()]);

    expect(await backend.getOrder(orderId)).toMatchObject({
      status: 'cancelled',
      paidSen: 4300,
      paymentIssue: 'refundDue',
    });
    expect(await backend.getProduct()).toMatchObject({ reservedQty: 0 });
  });

  it('lets only one of a buyer cancellation and a staff confirmation succeed', async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder();

    const [cancelResult, confirmResult] = await Promise.all([
      backend.callFunction('cancelOrder', { orderId }, backend.buyer),
      backend.advanceOrder({ orderId, fromStatus: 'placed', toStatus: 'confirmed' }),
    ]);

    const expected =
      cancelResult.kind === 'ok'
        ? { status: 'cancelled', reservedQty: 0 }
        : { status: 'confirmed', reservedQty: 10 };
    expect([cancelResult.kind, confirmResult?.kind].sort()).toEqual(['ok', 'statusChanged']);
    expect(await backend.listEventStatuses(orderId)).toEqual([expected.status, 'placed']);
    expect(await backend.getProduct()).toMatchObject({ reservedQty: expected.reservedQty });
  });

  it('applies one packed quantity, and refuses the other, when two staff pack', async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder();
    const otherStaff = await backend.addUser({ role: 'staff' });
    const buildMove = (packedQty: number) => ({
      orderId,
      fromStatus: 'placed' as const,
      toStatus: 'packed' as const,
      packedLines: [{ productId: 'bayam', packedQty }],
    });

    const results = await Promise.all([
      backend.advanceOrder(buildMove(8)),
      backend.advanceOrder(buildMove(9), otherStaff),
    ]);

    expect(results.map((result) => result?.kind).sort()).toEqual(['ok', 'statusChanged']);
    expect(await backend.getProduct()).toMatchObject({
      stockQty: results[0]?.kind === 'ok' ? 32 : 31,
      reservedQty: 0,
    });
  });

  it('counts a transfer once when two staff confirm it', async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder({ paymentMethod: 'bank_transfer' });
    const staffMembers = [backend.staff, await backend.addUser({ role: 'staff' })];

    const results = await Promise.all(
      staffMembers.map((staff) =>
        backend.callFunction(
          'recordPayment',
          { requestId: staff.uid, orderId, amountSen: 4300, transactionId: null, expectedPaidSen: 0 },
          staff,
        ),
      ),
    );

    expect(results.map(({ kind }) => kind).sort()).toEqual(['ok', 'paymentChanged']);
    expect(await backend.getOrder(orderId)).toMatchObject({ paymentStatus: 'paid', paidSen: 4300 });
  });

  it('counts a callback once when it is delivered twice at once', async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder({ paymentMethod: 'ewallet' });

    await Promise.all([1, 2].map(() => backend.postCallback({ reference: orderId })));

    expect(await backend.getOrder(orderId)).toMatchObject({ paidSen: 4300 });
  });
});
