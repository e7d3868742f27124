import { createCartLine } from '@petik/domain';

import { database, expect, test } from '../support';
import { waitUntilCatalogIsStored } from './waitUntilCatalogIsStored';

test('a swipe removes a line, and Undo restores it', async ({ data, openApp }) => {
  const product = await data.createProduct();
  const cart = [createCartLine({ product, qty: 2, isApprovedBusiness: false })];
  const { page, t, localizeText } = await openApp({
    user: await data.createConsumer(),
    path: '/Tabs/Cart',
    cart,
  });
  const cartLine = page.getByRole('group', { name: localizeText(product.names) });

  await cartLine.hover({ position: { x: 220, y: 30 } });
  await page.mouse.down();
  await page.mouse.move(10, ((await cartLine.boundingBox())?.y ?? 0) + 30, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByText(t('cart.empty.title'))).toBeVisible();

  await page.getByRole('button', { name: t('common.actions.undo') }).click();
  await expect(cartLine).toBeVisible();
});

test('an approval and a contract price reprice an open cart', async ({ data, openApp }) => {
  const [product, business] = await Promise.all([
    data.createProduct(),
    data.createBusiness({ business: { status: 'pending' } }),
  ]);
  const cart = [createCartLine({ product, qty: 10, isApprovedBusiness: false })];
  const { page, localizeText, formatMoney } = await openApp({ user: business, path: '/Tabs/Cart', cart });
  const cartLine = page.getByRole('group', { name: localizeText(product.names) });
  await expect(cartLine).toContainText(formatMoney(3500));

  await database.businessProfiles.doc(business.id).update({ status: 'approved' });
  await expect(cartLine).toContainText(formatMoney(2800), { timeout: 5000 });

  await data.createDocument(`businessProfiles/${business.id}/contractPrices/${product.id}`, {
    productId: product.id,
    priceSen: 260,
  });
  await expect(cartLine).toContainText(formatMoney(2600), { timeout: 5000 });
});

test('a connected phone that cannot reach the server is offline, and catches up on returning to the foreground', async ({
  data,
  openApp,
}) => {
  const product = await data.createProduct();
  const cart = [createCartLine({ product, qty: 2, isApprovedBusiness: false })];
  const { page, t, network, goTo } = await openApp({
    user: await data.createConsumer(),
    path: '/Tabs/Cart',
    cart,
  });
  const warning = page.getByText(t('common.offline.pricesMayHaveChanged'));
  const setVisibility = (visibilityState: DocumentVisibilityState) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  await waitUntilCatalogIsStored(page);

  await network.blockServer();
  await goTo('/Tabs/Cart');
  await expect(warning).toBeVisible();
  await expect(page.getByRole('button', { name: t('cart.checkout') })).toBeDisabled();

  await setVisibility('hidden');
  await database.products.doc(product.id).update({ stockQty: 0 });
  await network.restore();
  await setVisibility('visible');

  await expect(page.getByText(t('cart.problem.soldOut'))).toBeVisible();
  await expect(warning).toBeHidden();
});
