import { describe, expect, it } from 'vitest';

import { createOrderBackend } from '../../test/support/orderFixtures';

describe('cancelOrder', () => {
  it('releases the reservation once when it is sent twice', async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder();
    await backend.placeOrder();

    await backend.callFunction('cancelOrder', { orderId }, backend.buyer);
    const repeatResult = await backend.callFunction('cancelOrder', { orderId }, backend.buyer);

    expect(repeatResult).toEqual({ kind: 'ok' });
    expect(await backend.getOrder(orderId)).toMatchObject({
      status: 'cancelled',
      cancellation: { cause: 'buyer' },
    });
    expect(await backend.getProduct()).toMatchObject({ stockQty: 40, reservedQty: 10 });
  });

  it('refuses once the order is confirmed', async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder();
    await backend.advanceOrder({ orderId, fromStatus: 'placed', toStatus: 'confirmed' });

    const result = await backend.callFunction('cancelOrder', { orderId }, backend.buyer);

    expect(result).toEqual({ kind: 'statusChanged', status: 'confirmed' });
  });

  it("treats another buyer's order as missing", async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder();

    const result = await backend.callFunction('cancelOrder', { orderId }, await backend.addUser());

    expect(result).toEqual({ kind: 'orderNotFound' });
    expect(await backend.getOrder(orderId)).toMatchObject({ status: 'placed' });
  });
});

describe('cancelOrderAsStaff', () => {
  it.each([
    { shouldRestock: true, stockQty: 40 },
    { shouldRestock: false, stockQty: 32 },
  ])(
    'leaves stockQty $stockQty after packing 8, with shouldRestock $shouldRestock',
    async ({ shouldRestock, stockQty }) => {
      const backend = await createOrderBackend();
      const orderId = await backend.placeOrder();
      await backend.advanceOrder({
        orderId,
        fromStatus: 'placed',
        toStatus: 'packed',
        packedLines: [{ productId: 'bayam', packedQty: 8 }],
      });
      const request = { orderId, fromStatus: 'packed', reason: 'Nobody home', shouldRestock } as const;

      await backend.callFunction('cancelOrderAsStaff', request, backend.staff);
      const repeatResult = await backend.callFunction('cancelOrderAsStaff', request, backend.staff);

      expect(repeatResult).toEqual({ kind: 'ok' });
      expect(await backend.getOrder(orderId)).toMatchObject({
        cancellation: { cause: 'staff', reason: 'Nobody home' },
      });
      expect(await backend.getProduct()).toMatchObject({ stockQty, reservedQty: 0 });
    },
  );

  it('adds no stock for shouldRestock before packing', async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder();

    await backend.callFunction(
      'cancelOrderAsStaff',
      { orderId, fromStatus: 'placed', reason: 'Flood', shouldRestock: true },
      backend.staff,
    );

    expect(await backend.getProduct()).toMatchObject({ stockQty: 40, reservedQty: 0 });
  });

  it('does not report a restock as done when someone else cancelled without one', async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder();
    await backend.advanceOrder({ orderId, fromStatus: 'placed', toStatus: 'packed' });
    const request = { orderId, fromStatus: 'packed', reason: 'Flood' } as const;
    await backend.callFunction('cancelOrderAsStaff', { ...request, shouldRestock: false }, backend.staff);

    const result = await backend.callFunction(
      'cancelOrderAsStaff',
      { ...request, shouldRestock: true },
      backend.staff,
    );

    expect(result).toEqual({ kind: 'statusChanged', status: 'cancelled' });
  });

  it.each([
    { fromStatus: 'placed', status: 'packed' },
    { fromStatus: 'delivered', status: 'delivered' },
  ] as const)(
    'refuses fromStatus $fromStatus for an order that is $status',
    async ({ fromStatus, status }) => {
      const backend = await createOrderBackend();
      const orderId = await backend.placeOrder();
      await backend.advanceOrder({ orderId, fromStatus: 'placed', toStatus: status });

      const result = await backend.callFunction(
        'cancelOrderAsStaff',
        { orderId, fromStatus, reason: 'Flood', shouldRestock: true },
        backend.staff,
      );

      expect(result).toEqual({ kind: 'statusChanged', status });
    },
  );
});
