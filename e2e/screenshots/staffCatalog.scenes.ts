import { database, expect, scene } from '../support';

scene('product list and new product', async ({ data, openApp, capture }) => {
  const { page, t } = await openApp({ user: await data.createStaff(), path: '/Tabs/StaffProducts' });
  const searchField = page.getByRole('searchbox');
  await expect(searchField).toBeVisible();
  await capture('products');

  await page.getByRole('radio', { name: t('staffCatalog.filters.low') }).click();
  await capture('products-low-stock');

  await searchField.fill('zzzz');
  await expect(page.getByText(t('staffCatalog.list.noMatchTitle'))).toBeVisible();
  await capture('products-no-match');

  await page.getByRole('button', { name: t('staffCatalog.list.add') }).click();
  await expect(page.getByLabel(t('staffCatalog.nameIn.en'))).toBeVisible();
  await capture('new-product');

  await page.getByRole('button', { name: t('staffCatalog.form.create') }).click();
  await expect(page.getByText(t('staffCatalog.form.nameRequired'))).toBeVisible();
  await capture('new-product-errors');
});

scene('edit product', async ({ data, openApp, capture }) => {
  const product = await data.copyProduct('tomato', { reservedQty: 12, hasOrders: true });
  const { page, t, network } = await openApp({
    user: await data.createStaff(),
    path: `/StaffProductForm?productId=${product.id}`,
  });
  const clickButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const scrollToHeading = (name: string) =>
    page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
  await expect(page.getByText(t('staffCatalog.photos.cover'))).toBeVisible();
  await capture('edit-product');

  await clickButton(t('staffCatalog.photos.photo', { number: 2 }));
  await capture('photo-actions');
  await clickButton(t('staffCatalog.photos.makeCover'));

  await network.holdFunction('uploadImage');
  await clickButton(t('staffCatalog.photos.add'));
  await capture('photo-source');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('staffCatalog.photos.library') }).click();
  await (await fileChooser).setFiles('dev/seed/data/images/cherry-tomato-1.webp');
  await expect(page.getByText(t('staffCatalog.photos.uploading', { number: 1, total: 1 }))).toBeVisible();
  await capture('photo-uploading');
  await network.restore();
  await expect(
    page.getByRole('button', { name: t('staffCatalog.photos.photo', { number: 3 }) }),
  ).toBeVisible();

  await scrollToHeading(t('staffCatalog.form.priceAndStock'));
  await capture('price-and-stock');
  await scrollToHeading(t('staffCatalog.preview.title'));
  await capture('buyer-preview');

  await page.getByLabel(t('staffCatalog.fields.retailPriceSen')).fill('64');
  await page.getByLabel(t('staffCatalog.fields.stockQty'), { exact: true }).fill('120');
  await database.products.doc(product.id).update({ stockQty: 30 });
  await clickButton(t('common.actions.save'));
  await expect(page.getByText(t('staffCatalog.priceMove.title'))).toBeVisible();
  await capture('large-price-move');

  await clickButton(t('staffCatalog.priceMove.confirm'));
  await expect(page.getByText(t('staffCatalog.conflict.title'))).toBeVisible();
  await capture('conflict');
  await clickButton(t('staffCatalog.conflict.useCurrent'));

  await clickButton(t('staffCatalog.archive.action'));
  await capture('archive');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('staffCatalog.archive.confirm') })
    .click();
  await page.getByText(t('staffCatalog.archive.banner')).scrollIntoViewIfNeeded();
  await capture('archived');
});
