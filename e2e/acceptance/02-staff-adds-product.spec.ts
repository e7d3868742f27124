import { database, expect, test } from '../support';

const MAX_PROPAGATION_MS = 5_000;

test('a product that staff create appears in the catalog of a buyer', async ({ data, openApp }) => {
  const supplier = await data.createSupplier({ vettingStatus: 'approved' });
  const category = await data.createCategory();
  data.addCleanup(async () => {
    const products = await database.products.where('supplierId', '==', supplier.id).get();
    for (const { ref } of products.docs) data.deleteAfterTest(ref.path);
  });
  const [buyer, { page, t, localizeText }] = await Promise.all([
    openApp({ user: await data.createConsumer() }),
    openApp({ user: await data.createStaff(), path: '/Tabs/StaffProducts' }),
  ]);
  const categoryName = localizeText(category.names);
  await expect(buyer.page.getByRole('radio', { name: buyer.t('common.all') })).toBeVisible();

  await page.getByRole('button', { name: t('staffCatalog.list.add') }).click();
  await page.getByLabel(t('staffCatalog.nameIn.ms')).fill('Bayam');
  await page.getByRole('button', { name: `${t('staffCatalog.fields.categoryId')}:` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: categoryName }).click();
  await page.getByRole('button', { name: `${t('staffCatalog.fields.supplierId')}:` }).click();
  await page.getByRole('radio', { name: supplier.name }).click();
  await page.getByRole('radio', { name: t('common.unit.bunch') }).click();
  await page.getByLabel(t('staffCatalog.fields.retailPriceSen')).fill('3.50');
  await page.getByLabel(t('staffCatalog.fields.stockQty'), { exact: true }).fill('40');
  await page.getByRole('button', { name: t('staffCatalog.form.create') }).click();
  await expect(page.getByText(t('staffCatalog.form.created'))).toBeVisible();

  await buyer.page.getByRole('radio', { name: categoryName }).click({ timeout: MAX_PROPAGATION_MS });
  const productName = buyer.page.getByText('Bayam', { exact: true });
  await expect(productName).toBeVisible({ timeout: MAX_PROPAGATION_MS });
  await productName.click();
  await expect(buyer.page.getByRole('group', { name: /^Retail, RM\s3\.50, per bunch/ })).toBeVisible();
  await expect(buyer.page.getByText('40 bunches available')).toBeVisible();
});
