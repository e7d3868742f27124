import { randomUUID } from 'node:crypto';

import { addDays, getMalaysiaDate, type PaymentMethod, type Product } from '@petik/domain';
import { buildAddress } from '@petik/domain/testing';

import { callFunction, database, expect, listPushes, test, type TestUser } from '../support';

/** Orders 10 at 350 for tomorrow: 4300 sen with delivery. */
async function placeOrder(buyer: TestUser, product: Product, paymentMethod: PaymentMethod): Promise<string> {
  const request = {
    requestId: randomUUID(),
    lines: [{ productId: product.id, qty: 10, acceptedPriceSen: 350 }],
    address: buildAddress(),
    acceptedDeliveryFeeSen: 800,
    slotDate: addDays(getMalaysiaDate(Date.now()), 1),
    slotWindow: '14:00-17:00',
    scheduledFor: null,
    note: '',
    paymentMethod,
  };
  const result = await callFunction('placeOrder', request, buyer);
  if (result.kind !== 'ok') throw new Error(`placeOrder returned ${JSON.stringify(result)}`);
  return result.orderId;
}

async function getOrder(orderId: string) {
  return (await database.orders.doc(orderId).get()).data();
}

test('staff confirm a reported transfer, pack it short and record the refund', async ({ data, openApp }) => {
  const [buyer, product] = await Promise.all([data.createConsumer(), data.createProduct({ stockQty: 40 })]);
  const orderId = await placeOrder(buyer, product, 'bank_transfer');
  await callFunction('registerDeviceToken', { token: randomUUID(), platform: 'android' }, buyer);
  await callFunction('reportPayment', { orderId }, buyer);
  const { page, t } = await openApp({
    user: await data.createStaff(),
    path: `/StaffOrderDetail?orderId=${orderId}`,
  });
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });

  await getButton(`${t('staffOrders.payment.confirm')}, ${orderId}`)
    .last()
    .click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('staffOrders.payment.record') })
    .click();
  await getButton(t('staffOrders.pack.open')).click();
  await page.getByRole('textbox').fill('9.6');
  await getButton(t('staffOrders.moveTo.packed')).click();
  await getButton(t('staffOrders.refund.record')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('staffOrders.refund.record') })
    .click();

  await expect
    .poll(() => getOrder(orderId))
    .toMatchObject({ status: 'packed', totalSen: 4160, paidSen: 4300, refundedSen: 140, paymentIssue: null });
  expect(await data.getProduct(product.id)).toMatchObject({ stockQty: 30.4, reservedQty: 0 });
  await expect
    .poll(() => listPushes({ orderId }))
    .toContainEqual(expect.objectContaining({ body: expect.stringContaining('your total is now RM 41.60') }));
});

test('staff find a cash order, move it to the door a tap at a time and record the cash', async ({
  data,
  openApp,
}) => {
  const [buyer, product] = await Promise.all([data.createConsumer(), data.createProduct({ stockQty: 40 })]);
  const orderId = await placeOrder(buyer, product, 'cod');
  const { page, t } = await openApp({ user: await data.createStaff(), path: '/Tabs/StaffOrders' });

  await page.getByRole('button', { name: t('staffOrders.queue.search') }).click();
  await page.getByRole('searchbox').fill(orderId.toLowerCase());
  for (const status of ['confirmed', 'packed', 'out_for_delivery', 'delivered'] as const) {
    await page.getByRole('button', { name: `${t(`staffOrders.moveTo.${status}`)}, ${orderId}` }).click();
  }
  await page.getByRole('button', { name: t('staffOrders.cash.collected') }).click();

  await expect
    .poll(() => getOrder(orderId))
    .toMatchObject({ status: 'delivered', paymentStatus: 'paid', paidSen: 4300 });
  expect(await data.getProduct(product.id)).toMatchObject({ stockQty: 30, reservedQty: 0 });
});
