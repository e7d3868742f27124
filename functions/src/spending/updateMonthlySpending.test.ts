import { buildOrder } from '@petik/domain/testing';
import { describe, expect, it } from 'vitest';

import { createOrderBackend } from '../../test/support/orderFixtures';
import {
  computeMonthlySpending,
  getMonthlySpendingRef,
  saveMonthlySpending,
} from './recomputeMonthlySpending';
import { updateMonthlySpending } from './updateMonthlySpending';

/** Triggers do not fire in a test project, so each helper returns the event for the test to deliver. */
async function createSpendingBackend() {
  const backend = await createOrderBackend();
  const { database, buyer } = backend;
  const january = { userId: buyer.uid, month: '2027-01' };

  async function recordWrite(orderId: string, write: () => Promise<unknown>) {
    const before = await database.orders.doc(orderId).get();
    await write();
    return { before, after: await database.orders.doc(orderId).get() };
  }

  return {
    ...backend,
    january,
    recordWrite,
    /** The order is for 4300 sen. */
    async recordPlacement() {
      const before = await database.orders.doc('missing').get();
      return { before, after: await database.orders.doc(await backend.placeOrder()).get() };
    },
    recordCancellation: (orderId: string) =>
      recordWrite(orderId, () => backend.callFunction('cancelOrder', { orderId }, buyer)),
    deliverEvent: (event: Parameters<typeof updateMonthlySpending>[1]) =>
      updateMonthlySpending(database, event),
    getSummary: async () => (await getMonthlySpendingRef(database, january).get()).data(),
  };
}

describe('updateMonthlySpending', () => {
  it('counts only the orders of that buyer and month', async () => {
    const { database, buyer, recordPlacement, deliverEvent, getSummary } = await createSpendingBackend();
    const otherOrders = [
      ...['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'].map((slotDate) => ({
        userId: buyer.uid,
        slotDate,
      })),
      { userId: 'another-buyer' },
    ];
    await Promise.all(otherOrders.map((fields) => database.orders.add(buildOrder(fields))));

    await deliverEvent(await recordPlacement());

    expect(await getSummary()).toMatchObject({ hasOrders: true, orderCount: 3, totalSen: 12900 });
  });

  it('follows a cancellation', async () => {
    const { recordPlacement, recordCancellation, deliverEvent, getSummary } = await createSpendingBackend();
    const placement = await recordPlacement();
    await deliverEvent(placement);

    await deliverEvent(await recordCancellation(placement.after.id));

    expect(await getSummary()).toMatchObject({ hasOrders: false, orderCount: 0, totalSen: 0, topItems: [] });
  });

  it('follows short supply', async () => {
    const { recordPlacement, recordWrite, advanceOrder, deliverEvent, getSummary } =
      await createSpendingBackend();
    const placement = await recordPlacement();
    const orderId = placement.after.id;
    await deliverEvent(placement);

    const packedLines = [{ productId: 'bayam', packedQty: 8 }];
    await deliverEvent(
      await recordWrite(orderId, () =>
        advanceOrder({ orderId, fromStatus: 'placed', toStatus: 'packed', packedLines }),
      ),
    );

    expect(await getSummary()).toMatchObject({ totalSen: 3600, topItems: [{ qty: 8, totalSen: 2800 }] });
  });

  it('ignores a status move that changes no figure', async () => {
    const { placeOrder, recordWrite, advanceOrder, deliverEvent, getSummary } = await createSpendingBackend();
    const orderId = await placeOrder();

    await deliverEvent(
      await recordWrite(orderId, () =>
        advanceOrder({ orderId, fromStatus: 'placed', toStatus: 'delivered', isCashCollected: true }),
      ),
    );

    expect(await getSummary()).toBeUndefined();
  });

  it('writes nothing for a duplicate event', async () => {
    const { recordPlacement, deliverEvent, getSummary } = await createSpendingBackend();
    const placement = await recordPlacement();
    await deliverEvent(placement);
    const firstSummary = await getSummary();

    await deliverEvent(placement);

    expect(await getSummary()).toEqual(firstSummary);
  });

  it('does not count an order whose placement event arrives after its cancellation', async () => {
    const { recordPlacement, recordCancellation, deliverEvent, getSummary } = await createSpendingBackend();
    const placement = await recordPlacement();
    await deliverEvent(await recordCancellation(placement.after.id));

    await deliverEvent(placement);

    expect(await getSummary()).toMatchObject({ orderCount: 0 });
  });

  it('counts each order once when events run concurrently', async () => {
    const { recordPlacement, deliverEvent, getSummary } = await createSpendingBackend();
    const placements = [await recordPlacement(), await recordPlacement()];

    await Promise.all(placements.map(deliverEvent));

    expect(await getSummary()).toMatchObject({ orderCount: 2, totalSen: 8600 });
  });

  it('keeps the later summary when a slower run saves an earlier read', async () => {
    const { database, january, recordPlacement, deliverEvent, getSummary } = await createSpendingBackend();
    await recordPlacement();
    const earlierSummary = await computeMonthlySpending(database, january);
    await deliverEvent(await recordPlacement());

    await saveMonthlySpending(database, january.userId, earlierSummary);

    expect(await getSummary()).toMatchObject({ orderCount: 2 });
  });

  it.each([0, 1])('keeps the latest of concurrent saves after %i earlier events', async (eventCount) => {
    const { database, january, recordPlacement, deliverEvent, getSummary } = await createSpendingBackend();
    if (eventCount > 0) await deliverEvent(await recordPlacement());
    const summaries = [];
    while (summaries.length < 3) {
      await recordPlacement();
      summaries.unshift(await computeMonthlySpending(database, january));
    }

    await Promise.all(summaries.map((summary) => saveMonthlySpending(database, january.userId, summary)));

    expect(await getSummary()).toMatchObject({ orderCount: eventCount + 3 });
  });

  it('does not recreate the summary of a deleted account', async () => {
    const { buyer, callFunction, recordPlacement, recordWrite, deliverEvent, getSummary } =
      await createSpendingBackend();
    const placement = await recordPlacement();
    await deliverEvent(placement);

    await deliverEvent(await recordWrite(placement.after.id, () => callFunction('deleteAccount', {}, buyer)));

    expect(await getSummary()).toBeUndefined();
  });
});
