import { database, expect, test } from '../support';

test('a business under review sees retail prices and a review banner, until it is approved', async ({
  data,
  openApp,
}) => {
  const category = await data.createCategory();
  const product = await data.createProduct({
    categoryId: category.id,
    retailPriceSen: 350,
    wholesalePriceSen: 280,
  });
  const user = await data.createBusiness({ business: { status: 'pending' } });
  const { page, t, localizeText } = await openApp({ user });
  const reviewBanner = page.getByText(t('catalog.business.pendingTitle'));
  const card = page.getByRole('button', { name: `${localizeText(product.names)} RM` });

  await page.getByRole('radio', { name: localizeText(category.names) }).click();

  await expect(reviewBanner).toBeVisible();
  await expect(card).toContainText('RM 3.50');
  await expect(card).not.toContainText('RM 2.80');

  await database.businessProfiles.doc(user.id).update({ status: 'approved' });

  await expect(card).toContainText('RM 2.80', { timeout: 5_000 });
  await expect(reviewBanner).toBeHidden();
});
