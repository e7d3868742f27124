import { createCartLine } from '@petik/domain';

import { waitUntilCatalogIsStored } from '../cart/waitUntilCatalogIsStored';
import { database, expect, test } from '../support';

test('a launch in airplane mode shows the stored catalog with a warning, and Checkout is disabled', async ({
  data,
  openApp,
}) => {
  const product = await data.createProduct({ retailPriceSen: 350 });
  const cart = [createCartLine({ product, qty: 2, isApprovedBusiness: false })];
  const { page, t, localizeText, formatMoney, network, goTo } = await openApp({
    user: await data.createConsumer(),
    cart,
  });
  const productCard = page.getByText(/^RM\s\d/).first();
  const warning = page.getByText(t('common.offline.pricesMayHaveChanged')).filter({ visible: true });
  await expect(productCard).toBeVisible();
  await waitUntilCatalogIsStored(page);

  await network.goOffline();
  await goTo('/');

  await expect(productCard).toBeVisible();
  await expect(warning).toBeVisible();

  await page.getByRole('tab', { name: t('common.tabs.cart') }).click();
  const cartLine = page.getByRole('group', { name: localizeText(product.names) });
  const checkoutButton = page.getByRole('button', { name: t('cart.checkout') });
  await expect(cartLine).toContainText(formatMoney(700));
  await expect(checkoutButton).toBeDisabled();

  await database.products.doc(product.id).update({ retailPriceSen: 400 });
  await network.restore();

  await expect(cartLine).toContainText(formatMoney(800));
  await expect(checkoutButton).toBeEnabled();
  await expect(warning).toHaveCount(0);
});
