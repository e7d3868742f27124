import { MINUTE_MS } from '@petik/domain';
import sharp from 'sharp';

import { database, expect, test } from '../support';

test('a buyer reopens a transfer from its order, saves the QR and reports the payment', async ({
  data,
  openApp,
}) => {
  const buyer = await data.createConsumer();
  const order = await data.createOrder(buyer, {
    paymentMethod: 'bank_transfer',
    paymentStatus: 'pending',
    paymentDueAt: Date.now() + 30 * MINUTE_MS,
  });
  const { page, t } = await openApp({ user: buyer, path: `/OrderDetail?orderId=${order.id}` });

  await page.getByRole('button', { name: t('orders.payment.payNow') }).click();
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: t('checkout.pay.saveQr') }).click();
  const download = await downloading;
  expect(await sharp(await download.path()).metadata()).toMatchObject({ format: 'png', width: 196 });

  await page.getByRole('button', { name: t('checkout.pay.report') }).click();

  await expect(page.getByRole('button', { name: t('checkout.pay.viewOrder') })).toBeVisible();
  expect((await database.orders.doc(order.id).get()).data()?.paymentIssue).toBe('reported');
});
