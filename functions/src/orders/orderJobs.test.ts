import { getMalaysiaTimeMs, MINUTE_MS, type Order } from '@petik/domain';
import { buildOrder, TEST_NOW_MS } from '@petik/domain/testing';
import { describe, expect, it } from 'vitest';

import { createOrderBackend, type OrderBackend } from '../../test/support/orderFixtures';
import { JOB_PAGE_SIZE } from './changeMatchingOrders';

const SCHEDULED_SLOT = { slotDate: '2027-01-14', scheduledFor: '2027-01-14' };

async function addOrders(backend: OrderBackend, orderCount: number, fields: Partial<Order>) {
  const batch = backend.database.firestore.batch();
  for (let index = 0; index < orderCount; index++) {
    batch.set(backend.database.orders.doc(`order-${index}`), buildOrder({ id: `order-${index}`, ...fields }));
  }
  await batch.commit();
}

describe('expireUnpaidOrders', () => {
  it('fails the payment, cancels the order and releases its stock after 30 minutes', async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder({ paymentMethod: 'bank_transfer' });
    backend.clock.nowMs += 30 * MINUTE_MS + 1;

    await backend.jobs.expireUnpaidOrders();

    expect(await backend.getOrder(orderId)).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'failed',
      cancellation: { cause: 'paymentExpired' },
    });
    expect(await backend.getProduct()).toMatchObject({ reservedQty: 0 });
  });

  it('leaves cash on delivery, and an online order at exactly 30 minutes', async () => {
    const backend = await createOrderBackend();
    await backend.placeOrder();
    backend.clock.nowMs += 60 * MINUTE_MS;
    await backend.placeOrder({ paymentMethod: 'bank_transfer' });
    backend.clock.nowMs += 30 * MINUTE_MS;

    expect(await backend.jobs.expireUnpaidOrders()).toEqual({ changedOrderCount: 0, failedOrderIds: [] });
  });

  it('pages through a backlog and continues past a damaged order', async () => {
    const backend = await createOrderBackend();
    const orderCount = JOB_PAGE_SIZE + 2;
    await backend.addProduct({ reservedQty: orderCount * 10 });
    await addOrders(backend, orderCount, { paymentStatus: 'pending', paymentDueAt: TEST_NOW_MS - 1 });
    await backend.database.firestore
      .doc('orders/damaged')
      .set({ id: 'damaged', status: 'placed', paymentStatus: 'pending', paymentDueAt: 0 });

    const report = await backend.jobs.expireUnpaidOrders();

    expect(report).toEqual({ changedOrderCount: orderCount, failedOrderIds: ['damaged'] });
    expect(await backend.getProduct()).toMatchObject({ reservedQty: 0 });
  });

  it('releases once when two runs overlap', async () => {
    const backend = await createOrderBackend();
    await backend.placeOrder({ paymentMethod: 'ewallet' });
    backend.clock.nowMs += 31 * MINUTE_MS;

    const reports = await Promise.all([backend.jobs.expireUnpaidOrders(), backend.jobs.expireUnpaidOrders()]);

    expect(reports.map(({ changedOrderCount }) => changedOrderCount).sort()).toEqual([0, 1]);
    expect(await backend.getProduct()).toMatchObject({ reservedQty: 0 });
  });
});

describe('confirmScheduledOrders', () => {
  it.each([
    { date: '2027-01-14', time: '05:59', status: 'scheduled' },
    { date: '2027-01-14', time: '06:00', status: 'confirmed' },
    { date: '2027-01-15', time: '06:00', status: 'confirmed' },
  ])('leaves an order for 14 January $status on $date at $time', async ({ date, time, status }) => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder(SCHEDULED_SLOT);
    backend.clock.nowMs = getMalaysiaTimeMs(date, time);

    await backend.jobs.confirmScheduledOrders();

    expect(await backend.getOrder(orderId)).toMatchObject({ status });
  });

  it('pages past a full page of orders whose payment is pending, and confirms none of them', async () => {
    const backend = await createOrderBackend();
    await addOrders(backend, JOB_PAGE_SIZE, {
      status: 'scheduled',
      slotDate: '2027-01-13',
      paymentStatus: 'pending',
    });
    const orderId = await backend.placeOrder(SCHEDULED_SLOT);
    backend.clock.nowMs = getMalaysiaTimeMs('2027-01-14', '06:00');

    expect(await backend.jobs.confirmScheduledOrders()).toEqual({ changedOrderCount: 1, failedOrderIds: [] });
    expect(await backend.getOrder(orderId)).toMatchObject({ status: 'confirmed' });
  });

  it('writes one event when two runs overlap', async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder(SCHEDULED_SLOT);
    backend.clock.nowMs = getMalaysiaTimeMs('2027-01-14', '06:00');

    const reports = await Promise.all([
      backend.jobs.confirmScheduledOrders(),
      backend.jobs.confirmScheduledOrders(),
    ]);

    expect(reports.flatMap(({ failedOrderIds }) => failedOrderIds)).toEqual([]);
    expect(await backend.listEventStatuses(orderId)).toEqual(['confirmed', 'scheduled']);
  });

  it('is scheduled for 06:00 in Malaysia', async () => {
    const { functions } = await createOrderBackend();

    expect(functions.confirmScheduledOrders.__endpoint.scheduleTrigger).toMatchObject({
      schedule: '0 6 * * *',
      timeZone: 'Asia/Kuala_Lumpur',
    });
  });
});
