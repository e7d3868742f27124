import {
  createPublicationLine,
  countPublicationChanges,
  PUBLICATIONS_PATH,
  getPublicationPagesPath,
  mergeProductValues,
  type PriceSheetField,
  type Product,
} from '@petik/domain';
import { randomUUID } from 'node:crypto';

import { database, expect, scene } from '../support';
import { createPriceSheetPage } from '../priceSheet/createPriceSheetPage';

// These scenes never publish: their drafts name seed products, which tests must not change.

scene('price sheet and review', async ({ data, openApp, capture }) => {
  const appWindow = await openApp({ user: await data.createStaff(), path: '/Tabs/StaffPrices' });
  const { page, t, network, localizeText } = appWindow;
  const { getCell, typeCell, clickButton, openReview } = createPriceSheetPage(appWindow);
  const choySum = await data.getProduct('choy-sum');
  const kailan = await data.getProduct('kailan');
  const kangkung = await data.getProduct('kangkung');
  const formatPrice = (product: Product, field: PriceSheetField, factor: number) =>
    (((product[field] ?? 0) * factor) / 100).toFixed(1);

  await expect(getCell(choySum, 'retailPriceSen')).toBeAttached();
  await capture('sheet');

  await typeCell(choySum, 'retailPriceSen', formatPrice(choySum, 'retailPriceSen', 1.07));
  await typeCell(choySum, 'wholesalePriceSen', formatPrice(choySum, 'wholesalePriceSen', 1.07));
  await capture('sheet-editing-price');
  await typeCell(kailan, 'retailPriceSen', formatPrice(kailan, 'retailPriceSen', 10));
  await typeCell(kangkung, 'stockQty', '25');
  await page.getByRole('tab', { name: t('priceSheet.editor.delivery') }).click();
  await capture('sheet-editing-delivery');
  await clickButton(t('common.actions.done'));
  await page.getByRole('radio', { name: t('priceSheet.filters.changed') }).click();
  await capture('sheet-changed');

  await clickButton(t('priceSheet.filters.supplier'));
  await capture('supplier-filter');
  await page.getByRole('radio', { name: t('priceSheet.filters.allSuppliers') }).click();
  await clickButton(t('priceSheet.moreActions'));
  await capture('menu');
  await clickButton(t('priceSheet.discard.action'));
  await expect(page.getByRole('dialog', { name: t('priceSheet.discard.title') })).toBeVisible();
  await capture('discard');
  await clickButton(t('common.actions.cancel'));
  await page.getByRole('searchbox').fill('durian');
  await capture('sheet-no-match');

  await openReview(3);
  await capture('review');
  await clickButton(t('priceSheet.review.edit', { name: localizeText(kailan.names) }));
  await page.getByRole('textbox').fill('1');
  await clickButton(t('common.actions.done'));
  await capture('review-invalid-tiers');
  await clickButton(t('priceSheet.review.remove', { name: localizeText(kailan.names) }));
  await network.goOffline();
  await clickButton(t('priceSheet.review.publish', { count: 2 }));
  await expect(page.getByRole('button', { name: t('common.actions.retry') })).toBeVisible();
  await capture('review-offline');
});

scene('price import and conflicts', async ({ data, openApp, capture }) => {
  const tomato = await data.copyProduct('tomato', {
    names: { en: 'Sample Tomato', zh: '示例番茄', ms: 'Tomato Contoh' },
    aliases: [],
    generatedAliases: [],
  });
  const carrot = await data.copyProduct('carrot', {
    names: { en: 'Sample Carrot', zh: '示例红萝卜', ms: 'Lobak Contoh' },
    aliases: [],
    generatedAliases: [],
  });
  const appWindow = await openApp({ user: await data.createStaff(), path: '/PriceImport' });
  const { page, t } = appWindow;
  const { clickButton, chooseFile, openReview } = createPriceSheetPage(appWindow);

  await expect(page.getByRole('textbox')).toBeVisible();
  await capture('import');
  await chooseFile(Buffer.from('\ufeffProduct,Retail', 'utf16le'));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('import-undecodable');

  const rows = [
    'Product;Retail;Stock;Remarks',
    `${tomato.id};6,90;80`,
    `${carrot.id};;55`,
    'Durian;30',
    'capsicum;12',
    'Okra;0',
    'Garlic;9,20;1,200',
  ];
  await page.getByRole('textbox').fill(rows.join('\n'));
  await clickButton(t('priceImport.readRows'));
  await expect(page.getByText(t('priceImport.rowsSkipped', { count: 4 }))).toBeVisible();
  await capture('import-report');

  await openReview(2);
  await database.products.doc(tomato.id).update({ stockQty: 96 });
  await database.products.doc(carrot.id).update({ stockQty: 70, reservedQty: 60 });
  await expect(page.getByRole('button', { name: t('priceSheet.review.useCurrent') })).toHaveCount(2);
  await capture('review-conflicts');
});

scene('price history', async ({ data, openApp, capture }) => {
  const [tomato, okra] = await Promise.all([data.getProduct('tomato'), data.getProduct('okra')]);
  const lines = [
    createPublicationLine({
      previousProduct: tomato,
      product: mergeProductValues(tomato, { retailPriceSen: 690, wholesalePriceSen: 560 }),
      deliveredQty: null,
    }),
    createPublicationLine({
      previousProduct: okra,
      product: { ...okra, stockQty: okra.stockQty + 25 },
      deliveredQty: 25,
    }),
  ];
  const staff = await data.createStaff();
  const id = randomUUID();
  await data.createDocument(`${PUBLICATIONS_PATH}/${id}`, {
    id,
    publishedAt: Date.now(),
    publishedByUserId: staff.id,
    publishedByName: 'Sample Operator',
    ...countPublicationChanges(lines),
  });
  await data.createDocument(`${getPublicationPagesPath(id)}/0`, { id: '0', pageIndex: 0, lines });
  const { page, t, network, goTo, localizeText } = await openApp({ user: staff, path: '/PriceHistory' });

  const publicationRow = page.getByRole('button', { name: 'Sample Operator' }).first();
  await expect(publicationRow).toBeVisible();
  await capture('history');
  await publicationRow.click();
  await expect(page.getByText(localizeText(okra.names))).toBeVisible();
  await capture('publication');

  await network.failQueries(PUBLICATIONS_PATH);
  await goTo('/PriceHistory');
  await expect(page.getByText(t('common.loadError.title'))).toBeVisible();
  await capture('history-error');
  await goTo('/PriceReview');
  await expect(page.getByText(t('priceSheet.review.emptyTitle'))).toBeVisible();
  await capture('review-empty');
});
