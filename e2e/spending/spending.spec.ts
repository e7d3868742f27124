import { readFile } from 'node:fs/promises';

import { addDays, addressFieldsSchema, getMalaysiaDate, getMonthOfDate, type Product } from '@petik/domain';
import { buildAddress } from '@petik/domain/testing';
import type { Locator } from '@playwright/test';

import { readPdfPages } from '../../functions/test/support/readPdfPages';
import { callFunction, database, expect, test, type TestUser } from '../support';

async function placeWholesaleOrder(buyer: TestUser, product: Product, qty: number, slotDate: string) {
  const settings = (await database.shopSettings.get()).data();
  const request = {
    requestId: `request-${qty}`,
    lines: [{ productId: product.id, qty, acceptedPriceSen: 280 }],
    address: addressFieldsSchema.parse(buildAddress()),
    acceptedDeliveryFeeSen: 800,
    slotDate,
    slotWindow: settings?.deliveryWindows[0] ?? '',
    scheduledFor: slotDate,
    note: '',
    paymentMethod: 'cod' as const,
  };
  const result = await callFunction('placeOrder', request, buyer);
  if (result.kind !== 'ok') throw new Error(`placeOrder returned ${JSON.stringify(result)}`);
  return result.orderId;
}

async function downloadFile(button: Locator): Promise<Buffer> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return readFile(await download.path());
}

test('spending follows orders, a cancellation and short supply, and exports both files', async ({
  data,
  openApp,
}) => {
  const [buyer, staff, product] = await Promise.all([
    data.createBusiness(),
    data.createStaff(),
    data.createProduct(),
  ]);
  const slotDate = addDays(getMalaysiaDate(Date.now()), 2);
  const { page, t, formatMonth } = await openApp({ user: buyer, path: '/Spending' });
  const monthText = formatMonth(getMonthOfDate(slotDate));
  const figures = page.getByRole('region', { name: monthText });
  await expect(page.getByText(t('spending.empty.title'))).toBeVisible();

  const orderId = await placeWholesaleOrder(buyer, product, 10, slotDate);
  const cancelledOrderId = await placeWholesaleOrder(buyer, product, 20, slotDate);
  await expect(figures).toContainText('RM 100.00');

  await callFunction('cancelOrder', { orderId: cancelledOrderId }, buyer);
  await expect(figures).toContainText('RM 36.00');
  await expect(page.getByText(cancelledOrderId)).toBeHidden();

  const packedLines = [{ productId: product.id, packedQty: 9 }];
  await callFunction(
    'advanceOrders',
    { moves: [{ orderId, fromStatus: 'scheduled', toStatus: 'packed', packedLines }] },
    staff,
  );
  await expect(figures).toContainText('RM 33.20');
  await expect(figures).toContainText('RM 6.30');

  const statement = await downloadFile(
    page.getByRole('button', { name: t('spending.statement.export', { month: monthText }) }),
  );
  expect(statement.toString()).toContain(`${slotDate},${orderId},${product.names.en} (kg),9,2.80,25.20,6.30`);
  expect(statement.toString()).toContain(',,Total,,,33.20,6.30');

  await page.getByRole('button', { name: orderId }).click();
  const invoice = await downloadFile(page.getByRole('button', { name: t('spending.invoice.share') }));
  expect((await readPdfPages(invoice))[0]).toContain('Total RM 33.20');
});
