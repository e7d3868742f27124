import { calculateLinePrice } from '@petik/domain';
import { buildOrderLine } from '@petik/domain/testing';

import { expect, scene } from '../support';

const PATH = '/Tabs/QuickOrder';

const LIST_TEXT = [
  '1. kangkong 10kg',
  '菜心 五公斤',
  'halia 1kg',
  'serai 6 ikat',
  'timun 9kg (yg kecil)',
  'capsicum 2kg',
  'kailan 3 ikat',
  'ayam 2kg',
  'peria 9000kg',
].join('\n');

scene('usuals', async ({ data, openApp, capture }) => {
  const user = await data.createBusiness();
  const usuals = [
    { productId: 'kangkung', qty: 10, priceChangeSen: 30 },
    { productId: 'choy-sum', qty: 9, priceChangeSen: 0 },
    { productId: 'ginger', qty: 2, priceChangeSen: -20 },
    { productId: 'lemongrass', qty: 6, priceChangeSen: 0 },
    { productId: 'tomato', qty: 9000, priceChangeSen: 0 },
    { productId: 'red-onion', qty: 20, priceChangeSen: 0 },
  ];
  const lines = await Promise.all(
    usuals.map(async ({ productId, qty, priceChangeSen }) => {
      const product = await data.getProduct(productId);
      const { unitPriceSen } = calculateLinePrice({ product, qty, isApprovedBusiness: true });
      return buildOrderLine({
        productId,
        qty,
        unit: product.unit,
        unitPriceSen: unitPriceSen - priceChangeSen,
      });
    }),
  );
  await data.createOrder(user, { status: 'delivered', lines });
  await data.createOrder(user, { status: 'delivered', lines: lines.slice(0, 3) });
  const { page, t } = await openApp({ user, path: PATH });

  const fillButton = page.getByRole('button', { name: t('quickOrder.usuals.fill') });
  await expect(fillButton).toBeVisible();
  await capture('usuals');
  await fillButton.click();
  await capture('usuals-filled');
});

scene('usuals without data', async ({ data, openApp, capture }) => {
  const { page, t, network, goTo } = await openApp({ user: await data.createConsumer(), path: PATH });
  await expect(page.getByText(t('quickOrder.usuals.emptyTitle'))).toBeVisible();
  await capture('usuals-empty');

  await network.failQueries('orders');
  await goTo(PATH);
  await expect(page.getByText(t('common.loadError.title'))).toBeVisible();
  await capture('usuals-error');

  await network.restore();
  await network.holdQueries();
  await goTo(PATH);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('usuals-loading');

  await network.goOffline();
  await goTo(PATH);
  await expect(page.getByText(t('quickOrder.usuals.offlineMessage'))).toBeVisible();
  await capture('usuals-offline');
});

scene('pasted list', async ({ data, openApp, capture }) => {
  const { page, t } = await openApp({ user: await data.createBusiness(), path: PATH });
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const listField = page.getByLabel(t('quickOrder.editor.label'));

  await page.getByRole('tab', { name: t('quickOrder.mode.list') }).click();
  await expect(getButton(t('quickOrder.editor.check'))).toBeEnabled();
  await capture('list-editor');
  await listField.fill('timun 1kg\n'.repeat(301));
  await capture('list-too-long');

  await listField.fill(LIST_TEXT);
  await getButton(t('quickOrder.editor.check')).click();
  await capture('list-review');

  await page.getByRole('button', { name: t('quickOrder.add.button', { count: 6 }) }).click();
  await expect(getButton(t('quickOrder.add.confirm'))).toBeVisible();
  await capture('list-omissions');
  await getButton(t('quickOrder.add.goBack')).click();

  await getButton(t('common.actions.search')).first().click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await capture('list-product-picker');
  await page.getByRole('dialog').getByRole('button').nth(1).click();

  await getButton(t('quickOrder.review.skip')).first().click();
  await getButton(t('quickOrder.review.skip')).first().click();
  await capture('list-ready');
  await page.getByText(t('quickOrder.review.remarks')).scrollIntoViewIfNeeded();
  await capture('list-skipped-and-remarks');

  await getButton(t('quickOrder.review.edit')).click();
  await expect(page.getByText(t('quickOrder.review.editMessage'))).toBeVisible();
  await capture('list-edit-confirmation');
});
