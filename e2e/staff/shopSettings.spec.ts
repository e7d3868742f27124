import { addDays, getMalaysiaDate } from '@petik/domain';
import { buildCategory, buildProduct, buildSupplier } from '@petik/domain/testing';

import { expect, test } from '../support';
import { createEmptyShop } from '../support/createEmptyShop';

test('staff save payment details and a closed date, and edit categories and a supplier', async ({
  data,
  openApp,
}) => {
  const { database, ...shop } = createEmptyShop(data, openApp);
  await database.firestore
    .batch()
    .set(database.categories.doc('leafy'), buildCategory({ sortOrder: 0 }))
    .set(
      database.categories.doc('roots'),
      buildCategory({ id: 'roots', names: { en: 'Roots' }, sortOrder: 1 }),
    )
    .set(database.suppliers.doc('test-farm'), buildSupplier())
    .set(database.products.doc('bayam'), buildProduct())
    .commit();
  const { page, t } = await shop.openApp(await data.createStaff());
  const clickButton = (name: string) => page.getByRole('button', { name }).last().click();
  const fillField = (label: string, text: string) => page.getByLabel(label, { exact: true }).fill(text);
  const closedDate = addDays(getMalaysiaDate(Date.now()), 3);
  await page.getByRole('tab', { name: t('common.tabs.staffMore') }).click();

  await test.step('settings', async () => {
    await clickButton(t('staffShop.settings.sections.payment'));
    await fillField(t('staffShop.settings.bankName'), 'Contoh Bank');
    await fillField(t('staffShop.settings.accountName'), 'Kedai Contoh');
    await fillField(t('staffShop.settings.accountNumber'), '000012345678');
    await clickButton(t('common.actions.save'));
    await clickButton(t('staffShop.settings.sections.delivery'));
    await clickButton(t('staffShop.settings.addClosedDate'));
    await page.locator('input[type=date]').fill(closedDate);
    await page.getByRole('button', { name: t('common.actions.add'), exact: true }).click();
    await clickButton(t('common.actions.save'));

    await expect
      .poll(async () => (await database.shopSettings.get()).data())
      .toMatchObject({ bankAccount: { accountNumber: '000012345678' }, closedDates: [closedDate] });
  });

  await test.step('categories', async () => {
    await clickButton(t('staffShop.categories.title'));
    await clickButton('Roots');
    await fillField(t('staffCatalog.nameIn.en'), 'Tubers');
    await clickButton(t('common.actions.save'));
    await clickButton(t('staffShop.categories.reorder'));
    await clickButton(t('staffShop.categories.moveUp', { name: 'Tubers' }));
    await clickButton(t('staffShop.categories.saveOrder'));

    await expect
      .poll(async () => (await database.categories.orderBy('sortOrder').get()).docs[0]?.data().names.en)
      .toBe('Tubers');
  });

  await test.step('supplier, after a tap beside the sheet', async () => {
    await expect(page.getByRole('button', { name: t('staffShop.categories.add') })).toBeVisible();
    await clickButton(t('common.actions.back'));
    await clickButton(t('staffShop.suppliers.title'));
    await clickButton(t('common.actions.edit'));
    await page.getByLabel(t('staffShop.suppliers.name')).click();
    await fillField(t('staffShop.suppliers.name'), 'Ladang Contoh');
    await page.mouse.click(100, 100);
    await clickButton(t('common.discard.cancel'));
    await clickButton(t('common.actions.save'));

    await expect
      .poll(async () => (await database.products.doc('bayam').get()).data()?.supplierName)
      .toBe('Ladang Contoh');
  });
});
