import type { Page } from '@playwright/test';

import { expect, scene } from '../support';

const SAMPLE_QR_PAYLOAD =
  '00020201021126340014A000000615000101068900000202015204549953034585802MY5912KEDAI CONTOH6005KLANG63046694';

function createPageActions(page: Page) {
  return {
    clickButton: (name: string) => page.getByRole('button', { name }).first().click(),
    clickInSheet: (name: string) =>
      page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
  };
}

scene('categories and suppliers', async ({ data, openApp, capture }) => {
  const { page, t } = await openApp({ user: await data.createStaff(), path: '/Tabs/StaffMore' });
  const { clickButton, clickInSheet } = createPageActions(page);
  await expect(page.getByText(t('common.paymentMethod.bank_transfer'))).toBeVisible();
  await capture('more');

  await clickButton(t('staffShop.categories.title'));
  await capture('categories');
  await clickButton(t('staffShop.categories.add'));
  await capture('category-sheet');
  await clickInSheet(t('common.actions.close'));
  await clickButton(t('staffShop.categories.reorder'));
  await capture('categories-reorder');
  await clickButton(t('common.actions.back'));

  await clickButton(t('staffShop.suppliers.title'));
  await capture('suppliers');
  await clickButton(t('common.actions.edit'));
  await capture('supplier-sheet');
  await clickInSheet(t('common.actions.close'));
  await page
    .getByRole('group', { name: 'Borong Contoh' })
    .getByText(t('staffShop.suppliers.suspend'))
    .click();
  await capture('supplier-suspend');
});

scene('service areas', async ({ data, openApp, capture }) => {
  const { page, t } = await openApp({ user: await data.createStaff(), path: '/StaffServiceAreas' });
  const { clickButton, clickInSheet } = createPageActions(page);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await capture('areas');
  await page.getByText(t('staffShop.areas.editAll')).first().click();
  await capture('area-sheet');
  await clickInSheet(t('common.actions.close'));

  await clickButton(t('staffShop.areas.add'));
  await page.getByPlaceholder(t('staffShop.areas.searchTown')).fill('Melaka');
  await page.getByRole('checkbox').first().click();
  await capture('add-by-town');
  await page.getByRole('tab', { name: t('staffShop.areas.byList') }).click();
  await page.getByLabel(t('staffShop.areas.listLabel'), { exact: true }).fill('47500, 43000\n1000 99999');
  await capture('add-by-list');
  await clickButton(t('common.actions.continue'));
  await capture('add-terms');
});

scene('settings', async ({ data, openApp, capture }) => {
  const { page, t } = await openApp({ user: await data.createStaff(), path: '/Tabs/StaffMore' });
  const { clickButton, clickInSheet } = createPageActions(page);
  await expect(page.getByText(t('common.paymentMethod.bank_transfer'))).toBeVisible();

  await clickButton(t('staffShop.settings.sections.details'));
  await capture('settings-details');
  await clickButton(t('common.actions.back'));

  await clickButton(t('staffShop.settings.sections.delivery'));
  await capture('settings-delivery');
  await clickButton(t('staffShop.settings.addWindow'));
  await page.getByRole('button', { name: new RegExp(`^${t('staffShop.settings.startTime')}`) }).click();
  await capture('settings-time-list');
  await page.getByRole('radio').nth(4).click();
  await capture('settings-add-window');
  await clickInSheet(t('common.actions.close'));
  await clickButton(t('common.actions.back'));

  await clickButton(t('staffShop.settings.sections.payment'));
  await capture('settings-payment');
  await page.getByLabel(t('staffShop.settings.qrPayload')).fill(SAMPLE_QR_PAYLOAD);
  await page.getByText(t('staffShop.settings.pageUrlHint')).scrollIntoViewIfNeeded();
  await capture('settings-qr-preview');
  await page.getByRole('switch', { name: t('staffShop.settings.allDay') }).click();
  await page.getByText(t('staffShop.settings.endTime'), { exact: true }).scrollIntoViewIfNeeded();
  await capture('settings-payment-hours');
});

scene('load states', async ({ data, openApp, capture }) => {
  const { page, t, network, goTo } = await openApp({ user: await data.createStaff(), shouldLaunch: false });
  await network.failQueries('suppliers');
  await goTo('/StaffSuppliers');
  await expect(page.getByText(t('common.loadError.title'))).toBeVisible();
  await capture('suppliers-error');

  await network.holdQueries();
  await page.getByRole('button', { name: t('common.actions.retry') }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('suppliers-loading');
});
