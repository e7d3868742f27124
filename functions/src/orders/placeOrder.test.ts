import { getMalaysiaTimeMs, MINUTE_MS } from '@petik/domain';
import { buildOrder, TEST_NOW_MS } from '@petik/domain/testing';
import { describe, expect, it } from 'vitest';

import { buildPlaceOrderRequest, createOrderBackend } from '../../test/support/orderFixtures';
import { deriveOrderReference } from './placeOrder';

describe('placeOrder', () => {
  it('stores the order with its event and reserves the stock', async () => {
    const backend = await createOrderBackend();

    const orderId = await backend.placeOrder();

    expect(await backend.getOrder(orderId)).toMatchObject({
      reference: expect.stringMatching(/^PK[2-9A-HJKMNP-TV-Z]{6}$/),
      userId: backend.buyer.uid,
      status: 'placed',
      paymentStatus: 'unpaid',
      paymentDueAt: null,
      totalSen: 4300,
    });
    expect(await backend.listEvents(orderId)).toEqual([
      { orderId, status: 'placed', at: TEST_NOW_MS, byUserId: backend.buyer.uid },
    ]);
    expect(await backend.getProduct()).toMatchObject({ stockQty: 40, reservedQty: 10, hasOrders: true });
  });

  it('gives an online payment 30 minutes', async () => {
    const backend = await createOrderBackend();

    const order = await backend.getOrder(await backend.placeOrder({ paymentMethod: 'ewallet' }));

    expect(order).toMatchObject({ paymentStatus: 'pending', paymentDueAt: TEST_NOW_MS + 30 * MINUTE_MS });
  });

  it('reserves the stock of a scheduled order', async () => {
    const backend = await createOrderBackend();

    const orderId = await backend.placeOrder({ slotDate: '2027-01-14', scheduledFor: '2027-01-14' });

    expect(await backend.listEventStatuses(orderId)).toEqual(['scheduled']);
    expect(await backend.getProduct()).toMatchObject({ reservedQty: 10 });
  });

  it('returns the same order for a retry, and reserves once, even after the price and slot have moved on', async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder({ requestId: 'request-1' });
    await backend.database.products.doc('bayam').update({ retailPriceSen: 400 });
    backend.clock.nowMs = getMalaysiaTimeMs('2027-01-13');

    expect(await backend.placeOrder({ requestId: 'request-1' })).toBe(orderId);
    expect(await backend.getProduct()).toMatchObject({ reservedQty: 10 });
  });

  it('makes one order of a double tap', async () => {
    const backend = await createOrderBackend();

    const orderIds = await Promise.all([1, 2].map(() => backend.placeOrder({ requestId: 'request-1' })));

    expect(orderIds[0]).toBe(orderIds[1]);
    expect(await backend.getProduct()).toMatchObject({ reservedQty: 10 });
  });

  it('keeps two buyers apart when they send the same requestId', async () => {
    const backend = await createOrderBackend();

    await backend.placeOrder({ requestId: 'request-1' });
    await backend.placeOrder({ requestId: 'request-1' }, await backend.addUser());

    expect(await backend.countOrders()).toBe(2);
  });

  it('takes the next reference when the first belongs to another order, and finds it again on a retry', async () => {
    const backend = await createOrderBackend();
    const takenReference = deriveOrderReference(backend.buyer.uid, 'request-1', 0);
    await backend.database.orders.doc(takenReference).set(buildOrder({ id: takenReference }));

    const orderId = await backend.placeOrder({ requestId: 'request-1' });

    expect(orderId).not.toBe(takenReference);
    expect(await backend.placeOrder({ requestId: 'request-1' })).toBe(orderId);
  });

  it('accepts one of two simultaneous orders of 6 from a stock of 10', async () => {
    const backend = await createOrderBackend();
    await backend.addProduct({ stockQty: 10 });
    const lines = [{ productId: 'bayam', qty: 6, acceptedPriceSen: 350 }];
    const buyers = [backend.buyer, await backend.addUser()];

    const results = await Promise.all(
      buyers.map((buyer) => backend.callFunction('placeOrder', buildPlaceOrderRequest({ lines }), buyer)),
    );

    expect(results.map(({ kind }) => kind).sort()).toEqual(['ok', 'rejected']);
    expect(results.find(({ kind }) => kind === 'rejected')).toMatchObject({
      changedLines: [{ problems: [{ kind: 'insufficientStock', maxQty: 4 }] }],
    });
    expect(await backend.getProduct()).toMatchObject({ reservedQty: 6 });
  });

  it('refuses a sixth open unpaid order, and accepts it once another is cancelled', async () => {
    const backend = await createOrderBackend();
    const lines = [{ productId: 'bayam', qty: 1, acceptedPriceSen: 350 }];
    const firstOrderId = await backend.placeOrder({ lines, paymentMethod: 'ewallet' });
    for (let orderCount = 1; orderCount < 5; orderCount++) await backend.placeOrder({ lines });
    const placeSixthOrder = () =>
      backend.callFunction('placeOrder', buildPlaceOrderRequest({ lines }), backend.buyer);

    expect(await placeSixthOrder()).toMatchObject({
      checkoutProblems: [{ kind: 'tooManyUnpaidOrders', maxOrderCount: 5 }],
    });
    await backend.callFunction('cancelOrder', { orderId: firstOrderId }, backend.buyer);
    expect(await placeSixthOrder()).toMatchObject({ kind: 'ok' });
  });

  it('accepts 200 lines and refuses 201', async () => {
    const backend = await createOrderBackend();
    const lines = Array.from({ length: 201 }, (_, index) => ({
      productId: `product-${index}`,
      qty: 1,
      acceptedPriceSen: 350,
    }));
    await Promise.all(lines.map(({ productId }) => backend.addProduct({ id: productId })));

    const result = await backend.callFunction('placeOrder', buildPlaceOrderRequest({ lines }), backend.buyer);
    const orderId = await backend.placeOrder({ lines: lines.slice(1) });

    expect(result).toEqual({ kind: 'invalidRequest', issues: [{ path: 'lines', message: 'tooManyLines' }] });
    expect(await backend.getOrder(orderId)).toMatchObject({ subtotalSen: 70_000 });
  });
});
