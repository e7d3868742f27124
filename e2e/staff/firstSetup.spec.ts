import { submitCheckout } from '../checkout/checkoutSteps';
import { type AppWindow, expect, test } from '../support';
import { createEmptyShop } from '../support/createEmptyShop';

async function completeSetupGuide({ page, t }: AppWindow) {
  const clickButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const fillField = (label: string, text: string) => page.getByLabel(label, { exact: true }).fill(text);
  async function continueAfter(doneCount: number) {
    await expect(
      page.getByText(t('staffShop.setup.progress', { done: doneCount, total: 7 })).last(),
    ).toBeVisible();
    await clickButton(t('common.actions.continue'));
  }

  await continueAfter(0);
  await fillField(t('staffShop.settings.phone'), '03-2100 0000');
  await clickButton(t('common.actions.save'));

  await continueAfter(1);
  await fillField(t('staffShop.suppliers.name'), 'Ladang Contoh');
  await clickButton(t('common.actions.save'));

  await continueAfter(2);
  await fillField(t('staffCatalog.nameIn.en'), 'Leafy greens');
  await clickButton(t('common.actions.save'));

  await continueAfter(3);
  await fillField(t('staffCatalog.nameIn.en'), 'Amaranth');
  await fillField(t('staffCatalog.fields.retailPriceSen'), '3.50');
  await fillField(t('staffCatalog.fields.stockQty'), '40');
  await clickButton(t('staffCatalog.form.create'));

  await continueAfter(4);
  await page.getByRole('searchbox').fill('Subang Jaya');
  await page.getByRole('checkbox').first().click();
  await page.getByRole('button', { name: t('common.actions.continue') }).click();
  await fillField(t('staffShop.areas.fee'), '8');
  await page.getByRole('switch', { name: t('common.paymentMethod.cod') }).click();
  await page.getByRole('button', { name: /^Add \d+ postcodes$/ }).click();

  // Cash on delivery has completed the payment step too.
  await continueAfter(6);
  await clickButton(t('staffShop.settings.addWindow'));
  await clickButton(t('common.actions.add'));
  await clickButton(t('common.actions.save'));

  await expect(page.getByText(t('staffShop.setup.readyTitle'))).toBeVisible();
  await clickButton(t('common.actions.done'));
}

test('a shop without data goes from the set-up guide to its first delivered order', async ({
  data,
  openApp,
}) => {
  const shop = createEmptyShop(data, openApp);
  const [staff, buyer] = await Promise.all([
    shop.openApp(await data.createStaff()),
    shop.openApp(await data.createConsumer()),
  ]);
  const { page, t } = staff;
  await expect(buyer.page.getByText(t('catalog.home.emptyTitle'))).toBeVisible();

  await completeSetupGuide(staff);

  await buyer.page.getByRole('button', { name: 'Add Amaranth' }).click();
  await buyer.page.getByRole('tab', { name: t('common.tabs.cart') }).click();
  await buyer.page.getByRole('button', { name: t('cart.checkout') }).click();
  await submitCheckout(buyer, 'cod');

  await page.getByRole('tab', { name: t('common.tomorrow') }).click();
  for (const status of ['confirmed', 'packed', 'out_for_delivery', 'delivered'] as const) {
    await page.getByRole('button', { name: `${t(`staffOrders.moveTo.${status}`)}, ` }).click();
  }
  await page.getByRole('button', { name: t('staffOrders.cash.collected') }).click();

  await expect(buyer.page.getByRole('heading', { name: t('orders.headline.delivered') })).toBeVisible();
  const orders = (await shop.database.orders.get()).docs.map((order) => order.data());
  expect(orders).toMatchObject([{ status: 'delivered', paymentStatus: 'paid', totalSen: 1150 }]);
});
