import { HOUR_MS, MINUTE_MS } from '@petik/domain';
import { describe, expect, it, vi } from 'vitest';

import { createOrderBackend, type OrderBackend } from '../../test/support/orderFixtures';
import { sendStatusPush } from './sendStatusPush';

/** Triggers do not fire in a test project, so this hands each stored event to the handler. */
async function deliverEvents(backend: OrderBackend, orderId: string): Promise<void> {
  for (const event of await backend.listEvents(orderId)) await sendStatusPush(backend.dependencies, event);
}

async function createDispatchedOrder(...backendArguments: Parameters<typeof createOrderBackend>) {
  const backend = await createOrderBackend(...backendArguments);
  await backend.addDeviceToken(backend.buyer.uid);
  const orderId = await backend.placeOrder();
  await backend.advanceOrder({ orderId, fromStatus: 'placed', toStatus: 'out_for_delivery' });
  return { backend, orderId };
}

describe('sendStatusPush', () => {
  it.each([
    { locale: 'en', title: 'On the way' },
    { locale: 'zh', title: '配送中' },
    { locale: 'ms', title: 'Dalam perjalanan' },
  ] as const)('sends one push for the move and none for placement, in $locale', async ({ locale, title }) => {
    const { backend, orderId } = await createDispatchedOrder();
    await backend.database.users.doc(backend.buyer.uid).update({ locale });

    await deliverEvents(backend, orderId);

    expect(backend.sentPushes).toMatchObject([
      { title, body: expect.stringContaining(orderId), data: { orderId } },
    ]);
  });

  it('sends nothing when pushEnabled is off', async () => {
    const { backend, orderId } = await createDispatchedOrder();
    await backend.database.users.doc(backend.buyer.uid).update({ pushEnabled: false });

    await deliverEvents(backend, orderId);

    expect(backend.sentPushes).toEqual([]);
  });

  it('sends nothing for an event older than an hour', async () => {
    const { backend, orderId } = await createDispatchedOrder();
    backend.clock.nowMs += HOUR_MS + 1;

    await deliverEvents(backend, orderId);

    expect(backend.sentPushes).toEqual([]);
  });

  it("tries each of the buyer's devices, and nobody else's, when every send fails", async () => {
    const send = vi.fn().mockRejectedValue(new Error('Relay is down'));
    const { backend, orderId } = await createDispatchedOrder({ pushSender: { send } });
    await backend.addDeviceToken(backend.buyer.uid);
    await backend.addDeviceToken(backend.staff.uid);

    await deliverEvents(backend, orderId);

    expect(send).toHaveBeenCalledTimes(2);
  });

  it('tells the buyer the new total and the refund after a short supply', async () => {
    const backend = await createOrderBackend();
    await backend.addDeviceToken(backend.buyer.uid);
    const orderId = await backend.placeOrder({ paymentMethod: 'ewallet' });
    await backend.postCallback({ reference: orderId });
    await backend.advanceOrder({
      orderId,
      fromStatus: 'placed',
      toStatus: 'packed',
      packedLines: [{ productId: 'bayam', packedQty: 8 }],
    });

    await deliverEvents(backend, orderId);

    expect(backend.sentPushes[0]?.body).toContain(
      'Some items were short, so your total is now RM 36.00. We will refund RM 7.00.',
    );
  });

  it('says why an expired order was cancelled', async () => {
    const backend = await createOrderBackend();
    await backend.addDeviceToken(backend.buyer.uid);
    const orderId = await backend.placeOrder({ paymentMethod: 'ewallet' });
    backend.clock.nowMs += 31 * MINUTE_MS;
    await backend.jobs.expireUnpaidOrders();

    await deliverEvents(backend, orderId);

    expect(backend.sentPushes[0]?.body).toBe(
      `Order ${orderId} was cancelled. Payment was not confirmed within 30 minutes.`,
    );
  });
});
