import { database, expect, test } from '../support';

test('a price saved offline fails with Retry and is not written later', async ({ data, openApp }) => {
  const product = await data.createProduct({ retailPriceSen: 350, stockQty: 40 });
  const { page, t, network } = await openApp({
    user: await data.createStaff(),
    path: `/StaffProductForm?productId=${product.id}`,
  });
  const priceField = page.getByLabel(t('staffCatalog.fields.retailPriceSen'));
  const saveButton = page.getByRole('button', { name: t('common.actions.save') });
  await priceField.fill('4.00');

  await network.goOffline();
  await saveButton.click();
  await expect(page.getByText(t('common.failure.networkError'))).toBeVisible();
  await expect(page.getByRole('button', { name: t('common.actions.retry') })).toBeVisible();
  await expect(priceField).toHaveValue('4.00');

  await network.restore();
  await priceField.fill('3.50');
  await page.getByLabel(t('staffCatalog.fields.stockQty'), { exact: true }).fill('45');
  await saveButton.click();
  await expect.poll(() => data.getProduct(product.id)).toMatchObject({ retailPriceSen: 350, stockQty: 45 });
});

test('an uploaded photo is stored and served with immutable cache headers', async ({ data, openApp }) => {
  const product = await data.createProduct({ imageUrls: [] });
  const { page, t } = await openApp({
    user: await data.createStaff(),
    path: `/StaffProductForm?productId=${product.id}`,
  });

  await page.getByRole('button', { name: t('staffCatalog.photos.add') }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('staffCatalog.photos.library') }).click();
  const imageResponse = page.waitForResponse(/productImage\/\w+\/grid\.webp/);
  await (await fileChooser).setFiles('dev/seed/data/images/tomato-1.webp');
  await expect(page.getByText(t('staffCatalog.photos.cover'))).toBeVisible();
  await page.getByRole('button', { name: t('common.actions.save') }).click();

  expect((await imageResponse).headers()).toMatchObject({
    'content-type': 'image/webp',
    'cache-control': 'public, max-age=31536000, immutable',
  });
  await expect.poll(async () => (await data.getProduct(product.id)).imageUrls).toHaveLength(1);
});

test('suspending a supplier hides its product from a buyer who is viewing it', async ({ data, openApp }) => {
  const supplier = await data.createSupplier();
  const product = await data.createProduct({ supplierId: supplier.id });
  const [buyer, { page, t }] = await Promise.all([
    openApp({ user: await data.createConsumer(), path: `/ProductDetail?productId=${product.id}` }),
    openApp({ user: await data.createStaff(), path: '/StaffSuppliers' }),
  ]);
  await expect(buyer.page.getByText(supplier.name)).toBeVisible();
  const suspendLabel = t('staffShop.suppliers.suspend');

  await page.getByRole('group', { name: supplier.name }).getByRole('button', { name: suspendLabel }).click();
  await expect(page.getByText(t('staffShop.suppliers.suspendMessage', { count: 1 }))).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: suspendLabel }).click();

  await expect(buyer.page.getByText(buyer.t('catalog.detail.hiddenTitle'))).toBeVisible();
});

test('a pasted postcode is saved with its town, fee and cash setting', async ({ data, openApp }) => {
  const postcode = '01000';
  data.deleteAfterTest(`serviceAreas/${postcode}`);
  const { page, t } = await openApp({ user: await data.createStaff(), path: '/StaffAddServiceAreas' });

  await page.getByRole('tab', { name: t('staffShop.areas.byList') }).click();
  await page.getByLabel(t('staffShop.areas.listLabel'), { exact: true }).fill(postcode);
  await page.getByRole('button', { name: t('common.actions.continue') }).click();
  await page.getByLabel(t('staffShop.areas.fee')).fill('12.5');
  await page.getByRole('switch', { name: t('common.paymentMethod.cod') }).click();
  await page.getByRole('button', { name: t('staffShop.areas.addCount', { count: 1 }) }).click();

  await expect(page.getByText(t('staffShop.areas.added', { count: 1 }))).toBeVisible();
  const area = (await database.serviceAreas.doc(postcode).get()).data();
  expect(area).toEqual({ postcode, town: 'Kangar', active: true, codAllowed: true, deliveryFeeSen: 1250 });
});
