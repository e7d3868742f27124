import { expect, test } from '../support';
import { submitCheckout, waitForOnlyOrder } from './checkoutSteps';

test('a business signs in and orders at its tier, and a second buyer sees the lower stock', async ({
  data,
  openApp,
}) => {
  const product = await data.createProduct({ retailPriceSen: 350, wholesalePriceSen: 280, stockQty: 40 });
  const business = await data.createBusiness();
  const [app, secondBuyer] = await Promise.all([
    openApp({}),
    openApp({ user: await data.createConsumer(), path: `/ProductDetail?productId=${product.id}` }),
  ]);
  const { page, t, localizeText, formatMoney, formatQty } = app;
  const name = localizeText(product.names);
  await expect(secondBuyer.page.getByText('40 kg available')).toBeVisible();

  await page.getByRole('button', { name: t('auth.signIn.usePassword') }).click();
  await page.getByLabel(t('auth.email'), { exact: true }).fill(business.email);
  await page.getByLabel(t('auth.password'), { exact: true }).fill(business.password);
  await page.getByRole('button', { name: t('auth.signIn.submit') }).click();

  await page.getByRole('button', { name: t('catalog.search.placeholder') }).click();
  await page.getByRole('searchbox').fill(name);
  await page
    .getByRole('button', { name: `${name} RM` })
    .first()
    .click();
  await page.getByRole('button', { name: t('catalog.detail.addToCart') }).click();
  await page.getByRole('button', { name: t('common.actions.back') }).click();
  await page.getByRole('tab', { name: t('common.tabs.cart') }).click();

  const cartLine = page.getByRole('group', { name });
  await expect(cartLine).toContainText(formatMoney(2800));
  await cartLine.getByText(formatQty(10, product.unit)).click();
  await page.getByRole('dialog').getByRole('textbox').fill('5');
  await page.getByRole('button', { name: t('common.actions.done') }).click();
  await expect(cartLine).toContainText(formatMoney(1750));

  await page.getByRole('button', { name: t('cart.checkout') }).click();
  await submitCheckout(app, 'cod');

  await expect(page.getByRole('heading', { name: t('orders.headline.placed') })).toBeVisible();
  expect(await waitForOnlyOrder(business)).toMatchObject({ subtotalSen: 1750, totalSen: 2550 });
  await expect(secondBuyer.page.getByText('35 kg available')).toBeVisible();
});
