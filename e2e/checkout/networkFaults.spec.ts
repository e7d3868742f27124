import { expect, postPaymentCallback, test } from '../support';
import { createRetailCart, listOrders, submitCheckout, waitForOnlyOrder } from './checkoutSteps';

test('a retry after a lost response and a restart opens the same order', async ({ data, openApp }) => {
  const buyer = await data.createConsumer();
  const product = await data.createProduct();
  const app = await openApp({ user: buyer, cart: createRetailCart(product, 6), path: '/Checkout' });
  const { page, t, network, goTo } = app;

  await network.dropFunctionResponse('placeOrder');
  await submitCheckout(app, 'cod');
  await expect(page.getByText(t('checkout.pending.title'))).toBeVisible();
  const order = await waitForOnlyOrder(buyer);

  await network.restore();
  await goTo('/Checkout');
  await page.getByRole('button', { name: t('checkout.pending.retry') }).click();

  await expect(page.getByRole('heading', { name: order.reference })).toBeVisible();
  expect(await listOrders(buyer)).toHaveLength(1);
  expect((await data.getProduct(product.id)).reservedQty).toBe(6);
});

test('a restart after a lost response finds the order and empties the cart', async ({ data, openApp }) => {
  const buyer = await data.createConsumer();
  const app = await openApp({
    user: buyer,
    cart: createRetailCart(await data.createProduct(), 40),
    path: '/Checkout',
  });
  const { page, t, network, goTo } = app;

  await network.dropFunctionResponse('placeOrder');
  await submitCheckout(app, 'cod');
  await expect(page.getByText(t('checkout.pending.title'))).toBeVisible();

  await goTo('/Tabs/Cart');

  await expect(page.getByText(t('checkout.pending.placed'))).toBeVisible();
  await expect(page.getByText(t('cart.empty.title'))).toBeVisible();
  expect(await listOrders(buyer)).toHaveLength(1);
});

test('a payment that arrives during a network cut shows when the network returns', async ({
  data,
  openApp,
}) => {
  const buyer = await data.createConsumer();
  const app = await openApp({
    user: buyer,
    cart: createRetailCart(await data.createProduct(), 2),
    path: '/Checkout',
  });
  const { page, t, network } = app;
  await submitCheckout(app, 'bank_transfer');
  await expect(page.getByRole('timer')).toBeVisible();
  const { reference, totalSen } = await waitForOnlyOrder(buyer);

  await network.goOffline();
  await page.getByRole('button', { name: t('checkout.pay.report') }).click();

  await expect(page.getByText(t('common.failure.networkError'))).toBeVisible();
  await expect(page.getByRole('img', { name: t('checkout.pay.qr') })).toBeVisible();

  await postPaymentCallback({ reference, status: 'paid', amountSen: totalSen });
  await network.restore();

  await expect(page.getByText(t('checkout.pay.result.paid.title'))).toBeVisible();
});
