import { expect, test } from '../support';

test('an approved business pays 2800 sen for 10 and 1750 sen for 5', async ({ data, openApp }) => {
  const product = await data.createProduct({
    retailPriceSen: 350,
    wholesalePriceSen: 280,
    wholesaleMinQty: 10,
  });
  const { page, t, localizeText, formatMoney, formatQty } = await openApp({
    user: await data.createBusiness(),
    path: `/ProductDetail?productId=${product.id}`,
  });
  const name = localizeText(product.names);

  await page.getByRole('button', { name: t('catalog.detail.addToCart') }).click();
  await page.getByRole('tab', { name: t('common.tabs.cart') }).click();

  const cartLine = page.getByRole('group', { name });
  await expect(cartLine).toContainText(formatQty(10, product.unit));
  await expect(cartLine).toContainText(t('common.tier.wholesale'));
  await expect(cartLine).toContainText(formatMoney(2800));

  await cartLine.getByText(formatQty(10, product.unit)).click();
  await page.getByRole('dialog').getByRole('textbox').fill('5');
  await page.getByRole('button', { name: t('common.actions.done') }).click();

  await expect(cartLine).toContainText(t('common.tier.retail'));
  await expect(cartLine).toContainText(formatMoney(1750));
});
