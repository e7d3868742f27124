import { expect, scene } from '../support';
import { createEmptyShop } from '../support/createEmptyShop';

const TABS = [
  { name: 'orders', labelKey: 'common.tabs.staffOrders' },
  { name: 'products', labelKey: 'common.tabs.staffProducts' },
  { name: 'prices', labelKey: 'common.tabs.staffPrices' },
  { name: 'businesses', labelKey: 'common.tabs.staffBusinesses' },
] as const;

scene('empty shop', async ({ data, openApp, capture }) => {
  const { page, t } = await createEmptyShop(data, openApp).openApp(await data.createStaff());
  const clickButton = (name: string) => page.getByRole('button', { name }).last().click();
  const openTab = (name: string) => page.getByRole('tab', { name }).last().click();
  await expect(page.getByText(t('staffShop.setup.welcome'))).toBeVisible();
  await capture('setup');

  await clickButton(t('staffShop.setup.steps.supplier'));
  await page.getByLabel(t('staffShop.suppliers.name')).fill('Ladang Contoh');
  await capture('setup-supplier');
  await clickButton(t('common.actions.close'));
  await expect(page.getByText(t('common.discard.title'))).toBeVisible();
  await capture('setup-supplier-discard');
  await clickButton(t('common.discard.confirm'));
  await clickButton(t('staffShop.setup.steps.product'));
  await page.getByText(t('staffCatalog.form.noSuppliers')).scrollIntoViewIfNeeded();
  await capture('setup-product');
  await clickButton(t('common.actions.back'));
  await clickButton(t('common.actions.back'));

  await clickButton(t('staffOrders.pickList.title'));
  await capture('pick-list-empty');
  await clickButton(t('common.actions.back'));
  for (const { name, labelKey } of TABS) {
    await openTab(t(labelKey));
    await expect(page.getByRole('progressbar')).toBeHidden();
    await capture(`${name}-empty`);
  }
  await openTab(t('common.tabs.staffMore'));
  await capture('more-empty');
  for (const list of ['suppliers', 'categories', 'areas'] as const) {
    await clickButton(t(`staffShop.${list}.title`));
    await capture(`${list}-empty`);
    await clickButton(t('common.actions.back'));
  }
});

scene('tabs in error and loading', async ({ data, openApp, capture }) => {
  const { page, t, network, goTo } = await openApp({ user: await data.createStaff(), shouldLaunch: false });
  const openTab = (name: string) => page.getByRole('tab', { name }).last().click();
  const retryButton = page.getByRole('button', { name: t('common.actions.retry') });
  await network.failQueries('products', 'orders', 'businessProfiles');
  await goTo('/');

  for (const { name, labelKey } of TABS) {
    await openTab(t(labelKey));
    await expect(retryButton).toBeVisible();
    await capture(`${name}-error`);
  }

  await network.holdQueries();
  await openTab(t('common.tabs.staffProducts'));
  await retryButton.click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('products-loading');
  await openTab(t('common.tabs.staffPrices'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('prices-loading');
});

scene('tabs offline', async ({ data, openApp, capture }) => {
  const { page, t, network } = await openApp({ user: await data.createStaff() });
  const openTab = (name: string) => page.getByRole('tab', { name }).last().click();
  for (const { labelKey } of TABS) {
    await openTab(t(labelKey));
    await expect(page.getByRole('progressbar')).toBeHidden();
  }

  await network.goOffline();
  for (const { name, labelKey } of TABS) {
    await openTab(t(labelKey));
    await capture(`${name}-offline`);
  }
});
