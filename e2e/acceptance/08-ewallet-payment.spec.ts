import { createRetailCart, submitCheckout, waitForOnlyOrder } from '../checkout/checkoutSteps';
import { expect, test } from '../support';

test('an order paid on the e-wallet page shows as placed and paid', async ({ data, openApp }) => {
  const buyer = await data.createConsumer();
  const app = await openApp({
    user: buyer,
    cart: createRetailCart(await data.createProduct(), 2),
    path: '/Checkout',
  });
  const { page, t } = app;

  await submitCheckout(app, 'ewallet');
  const walletPageOpening = page.context().waitForEvent('page');
  await page.getByRole('button', { name: t('checkout.pay.openPage') }).click();
  await (await walletPageOpening).getByRole('button', { name: 'Pay', exact: true }).click();

  await expect(page.getByText(t('checkout.pay.result.paid.title'))).toBeVisible();
  await page.getByRole('button', { name: t('checkout.pay.viewOrder') }).click();
  await expect(page.getByRole('heading', { name: t('orders.headline.placed') })).toBeVisible();
  await expect(
    page.getByText(`${t('common.paymentStatus.paid')} · ${t('common.paymentMethod.ewallet')}`),
  ).toBeVisible();
  expect(await waitForOnlyOrder(buyer)).toMatchObject({
    status: 'placed',
    paymentStatus: 'paid',
    paidSen: 1500,
  });
});
