import { getRefundDueSen } from '@petik/domain';
import { describe, expect, it } from 'vitest';

import { createOrderBackend } from '../../test/support/orderFixtures';

describe('advanceOrders', () => {
  it('takes the stock once when "packed" is sent twice before delivery', async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder();

    await backend.advanceOrder({ orderId, fromStatus: 'placed', toStatus: 'packed' });
    const repeatResult = await backend.advanceOrder({ orderId, fromStatus: 'placed', toStatus: 'packed' });
    await backend.advanceOrder({ orderId, fromStatus: 'packed', toStatus: 'delivered' });

    expect(repeatResult).toEqual({ orderId, kind: 'ok' });
    expect(await backend.getProduct()).toMatchObject({ stockQty: 30, reservedQty: 0 });
    expect(await backend.listEventStatuses(orderId)).toEqual(['delivered', 'packed', 'placed']);
  });

  it('keeps the reservation when an order is confirmed', async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder();

    await backend.advanceOrder({ orderId, fromStatus: 'placed', toStatus: 'confirmed' });

    expect(await backend.getProduct()).toMatchObject({ stockQty: 40, reservedQty: 10 });
  });

  it('applies the stock effect of a skipped "packed", and stops stockQty at 0', async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder();
    await backend.database.products.doc('bayam').update({ stockQty: 4 });

    await backend.advanceOrder({ orderId, fromStatus: 'placed', toStatus: 'out_for_delivery' });

    expect(await backend.getProduct()).toMatchObject({ stockQty: 0, reservedQty: 0 });
  });

  it('refuses a backward move as an invalid request', async () => {
    const backend = await createOrderBackend();

    const result = await backend.advanceOrder({
      orderId: 'any',
      fromStatus: 'packed',
      toStatus: 'confirmed',
    });

    expect(result).toEqual({ kind: 'invalidRequest', issues: [{ path: 'moves.0', message: 'invalidMove' }] });
  });

  it('returns a result per order and continues past each refusal', async () => {
    const backend = await createOrderBackend();
    const unpaidId = await backend.placeOrder({ paymentMethod: 'bank_transfer' });
    const cancelledId = await backend.placeOrder();
    const readyId = await backend.placeOrder();
    await backend.callFunction('cancelOrder', { orderId: cancelledId }, backend.buyer);
    await backend.database.firestore.doc('orders/damaged').set({ id: 'damaged', status: 'placed' });
    const moves = [unpaidId, cancelledId, 'missing', 'damaged', readyId].map(
      (orderId) => ({ orderId, fromStatus: 'placed', toStatus: 'confirmed' }) as const,
    );

    const result = await backend.callFunction('advanceOrders', { moves }, backend.staff);

    expect(result).toEqual({
      kind: 'ok',
      results: [
        { orderId: unpaidId, kind: 'paymentPending' },
        { orderId: cancelledId, kind: 'statusChanged', status: 'cancelled' },
        { orderId: 'missing', kind: 'orderNotFound' },
        { orderId: 'damaged', kind: 'failed' },
        { orderId: readyId, kind: 'ok' },
      ],
    });
  });

  it('charges 2688 for 9.6 of 10 kg at 280, and owes the difference on a paid order', async () => {
    const backend = await createOrderBackend();
    const business = await backend.addUser({ businessStatus: 'approved' });
    const lines = [{ productId: 'bayam', qty: 10, acceptedPriceSen: 280 }];
    const orderId = await backend.placeOrder({ lines, paymentMethod: 'ewallet' }, business);
    await backend.postCallback({ reference: orderId, amountSen: 3600 });

    await backend.advanceOrder({
      orderId,
      fromStatus: 'placed',
      toStatus: 'packed',
      packedLines: [{ productId: 'bayam', packedQty: 9.6 }],
    });

    const order = await backend.getOrder(orderId);
    expect(order).toMatchObject({
      lines: [{ qty: 10, packedQty: 9.6, lineTotalSen: 2688 }],
      totalSen: 3488,
      paymentIssue: 'refundDue',
    });
    expect(getRefundDueSen(order)).toBe(112);
    expect(await backend.getProduct()).toMatchObject({ stockQty: 30.4, reservedQty: 0 });
  });

  it('records the cash once when a delivery is sent twice', async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder();
    const move = { orderId, fromStatus: 'placed', toStatus: 'delivered', isCashCollected: true } as const;

    await backend.advanceOrder(move);
    const repeatResult = await backend.advanceOrder(move);

    expect(repeatResult).toEqual({ orderId, kind: 'ok' });
    expect(await backend.getOrder(orderId)).toMatchObject({
      paymentStatus: 'paid',
      paidSen: 4300,
      paymentIssue: null,
    });
    expect(await backend.listPayments(orderId)).toMatchObject([
      { source: 'cash', amountSen: 4300, byUserId: backend.staff.uid },
    ]);
  });

  it('puts an order delivered without its cash in the payment queue', async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder();

    await backend.advanceOrder({ orderId, fromStatus: 'placed', toStatus: 'delivered' });

    expect(await backend.getOrder(orderId)).toMatchObject({
      paymentStatus: 'unpaid',
      paymentIssue: 'underpaid',
    });
  });
});
