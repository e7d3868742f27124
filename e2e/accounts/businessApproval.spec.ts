import { createCartLine } from '@petik/domain';
import { expect, test } from '../support';

test("an approval and its withdrawal reprice the buyer's open cart", async ({ data, openApp }) => {
  const [staff, buyer, product] = await Promise.all([
    data.createStaff(),
    data.createBusiness({ business: { status: 'pending' } }),
    data.createProduct({ retailPriceSen: 350, wholesalePriceSen: 280, wholesaleMinQty: 10 }),
  ]);
  const cart = [createCartLine({ product, qty: 10, isApprovedBusiness: false })];
  const { page: buyerPage } = await openApp({ user: buyer, path: '/Tabs/Cart', cart });
  const { page: staffPage, t } = await openApp({
    user: staff,
    path: `/StaffBusinessDetail?userId=${buyer.id}`,
  });
  await expect(buyerPage.getByText(/^RM\s35\.00$/).first()).toBeVisible();

  await staffPage.getByRole('button', { name: t('staffBusinesses.decision.approve') }).click();
  await expect(buyerPage.getByText(/^RM\s28\.00$/).first()).toBeVisible();

  const withdrawButton = { name: t('staffBusinesses.decision.withdraw') };
  await staffPage.getByRole('button', withdrawButton).click();
  await staffPage.getByLabel(t('staffBusinesses.reason')).fill('Licence expired');
  await staffPage.getByRole('dialog').getByRole('button', withdrawButton).click();
  await expect(buyerPage.getByText(/^RM\s28\.00$/)).toHaveCount(0);
  await buyerPage.getByRole('tab', { name: t('common.tabs.profile') }).click();
  await expect(buyerPage.getByText('Licence expired').last()).toBeVisible();
});
