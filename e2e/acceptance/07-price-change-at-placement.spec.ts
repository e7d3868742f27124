import { createCartLine } from '@petik/domain';

import { createPriceSheetPage, deletePublicationsAfterTest } from '../priceSheet/createPriceSheetPage';
import { database, expect, test } from '../support';

test('an order is rejected when staff raise its price from 350 to 400 sen during checkout', async ({
  data,
  openApp,
}) => {
  const product = await data.createProduct({ retailPriceSen: 350 });
  const [buyer, staff] = await Promise.all([data.createConsumer(), data.createStaff()]);
  deletePublicationsAfterTest(data, staff);
  const { page, t, localizeText, formatMoney } = await openApp({
    user: buyer,
    path: '/Tabs/Cart',
    cart: [createCartLine({ product, qty: 2, isApprovedBusiness: false })],
  });
  await page.getByRole('button', { name: t('cart.checkout') }).click();
  await page.getByRole('radio', { name: t('common.tomorrow') }).click();
  await page.getByRole('radio', { name: t('common.paymentMethod.cod') }).click();

  const staffWindow = await openApp({ user: staff, path: '/Tabs/StaffPrices' });
  const priceSheet = createPriceSheetPage(staffWindow);
  await priceSheet.searchProduct(product);
  await priceSheet.typeCell(product, 'retailPriceSen', '4.00');
  await priceSheet.clickButton(t('common.actions.done'));
  await priceSheet.openReview(1);
  await priceSheet.clickButton(t('priceSheet.review.publish', { count: 1 }));
  await expect(staffWindow.page.getByText(t('priceSheet.review.published'))).toBeVisible();

  await page.getByRole('button', { name: t('checkout.placeOrder') }).click();

  await expect(page.getByText(t('cart.rejected.title'))).toBeVisible();
  const cartLine = page.getByRole('group', { name: localizeText(product.names) });
  await expect(cartLine).toContainText(formatMoney(350));
  await expect(cartLine).toContainText(formatMoney(400));
  await expect(cartLine).toContainText(t('cart.price.increased', { amount: formatMoney(50) }));
  expect((await database.orders.where('userId', '==', buyer.id).get()).size).toBe(0);
  expect(await data.getProduct(product.id)).toMatchObject({ reservedQty: 0 });
});
