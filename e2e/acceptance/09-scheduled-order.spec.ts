import { addDays, getMalaysiaDate } from '@petik/domain';

import { createRetailCart, submitCheckout, waitForOnlyOrder } from '../checkout/checkoutSteps';
import { expect, test } from '../support';

test('an order for 3 days ahead is scheduled, holds its stock and can be cancelled', async ({
  data,
  openApp,
}) => {
  const buyer = await data.createConsumer();
  const product = await data.createProduct();
  const scheduledFor = addDays(getMalaysiaDate(Date.now()), 3);
  const app = await openApp({ user: buyer, cart: createRetailCart(product, 6), path: '/Checkout' });
  const { page, t } = app;

  await submitCheckout(app, 'cod', scheduledFor);

  await expect(page.getByRole('heading', { name: t('orders.headline.scheduled') })).toBeVisible();
  expect(await waitForOnlyOrder(buyer)).toMatchObject({ status: 'scheduled', scheduledFor });
  expect((await data.getProduct(product.id)).reservedQty).toBe(6);

  await page.getByRole('button', { name: t('orders.cancel.action') }).click();
  await page.getByRole('button', { name: t('orders.cancel.confirm') }).click();

  await expect(page.getByRole('heading', { name: t('orders.headline.cancelled') })).toBeVisible();
  expect((await data.getProduct(product.id)).reservedQty).toBe(0);
});
