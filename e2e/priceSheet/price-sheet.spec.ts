import { readFile } from 'node:fs/promises';

import { database, expect, test } from '../support';
import { createPriceSheetPage, deletePublicationsAfterTest } from './createPriceSheetPage';

test('a draft survives a restart, and a delivery whose response was lost is added once', async ({
  data,
  openApp,
}) => {
  const staff = await data.createStaff();
  deletePublicationsAfterTest(data, staff);
  const product = await data.createProduct({ retailPriceSen: 350, wholesalePriceSen: 280, stockQty: 40 });
  const appWindow = await openApp({ user: staff, path: '/Tabs/StaffPrices' });
  const { page, t, network, goTo } = appWindow;
  const { searchProduct, getCell, clickButton, openReview } = createPriceSheetPage(appWindow);
  const publishLabel = t('priceSheet.review.publish', { count: 1 });

  await searchProduct(product);
  await getCell(product, 'retailPriceSen').click();
  await page.keyboard.type('4\n3.10\n');
  await page.getByRole('tab', { name: t('priceSheet.editor.delivery') }).click();
  await page.keyboard.type('20');
  await clickButton(t('common.actions.done'));
  await openReview(1);
  await network.dropFunctionResponse('publishPriceSheet');
  await clickButton(publishLabel);
  await expect(page.getByRole('button', { name: t('common.actions.retry') })).toBeVisible();

  await network.restore();
  await goTo('/PriceReview');
  await clickButton(publishLabel);

  await expect(page.getByText(t('priceSheet.review.published'))).toBeVisible();
  expect(await data.getProduct(product.id)).toMatchObject({
    retailPriceSen: 400,
    wholesalePriceSen: 310,
    stockQty: 60,
  });
});

test('an exported workbook imports into the review without restoring stock', async ({ data, openApp }) => {
  const product = await data.createProduct({ retailPriceSen: 350, stockQty: 40 });
  const appWindow = await openApp({ user: await data.createStaff(), path: '/Tabs/StaffPrices' });
  const { page, t } = appWindow;
  const { clickButton, chooseFile, searchProduct, getCell } = createPriceSheetPage(appWindow);

  await clickButton(t('priceSheet.moreActions'));
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: t('priceSheet.export.action') }).click();
  const workbook = await readFile(await (await downloadPromise).path());
  await database.products.doc(product.id).update({ retailPriceSen: 380, stockQty: 10 });
  await searchProduct(product);
  await expect(getCell(product, 'stockQty')).toHaveText('10');

  await clickButton(t('priceImport.action'));
  await chooseFile(workbook);
  await expect(page.getByRole('button', { name: t('priceImport.chooseFile') })).toBeHidden();
  await clickButton(t('common.actions.back'));

  await expect(getCell(product, 'retailPriceSen')).toHaveAccessibleName(/3\.50, changed from 3\.80/);
  await expect(getCell(product, 'stockQty')).toHaveAccessibleName(/: 10$/);
});
