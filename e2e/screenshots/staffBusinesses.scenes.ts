import { expect, scene } from '../support';

scene('business review', async ({ data, openApp, capture }) => {
  const companyName = 'Katering Contoh Sdn Bhd';
  const [staff, buyer] = await Promise.all([
    data.createStaff(),
    data.createBusiness({ business: { companyName, regNo: '1312525-A', status: 'pending' } }),
  ]);
  const { page, t, network } = await openApp({ user: staff, path: '/Tabs/StaffBusinesses' });
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
  const closeSheet = () =>
    page
      .getByRole('dialog')
      .getByRole('button', { name: t('common.actions.close') })
      .click();

  await expect(page.getByText(companyName)).toBeVisible();
  await capture('queue');
  await page.getByRole('searchbox').fill('no such business');
  await capture('queue-no-match');
  await page.getByRole('searchbox').clear();
  await network.holdQueries();
  await page.getByRole('tab', { name: t('staffBusinesses.status.rejected') }).click();
  await capture('list-loading');
  await network.restore();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await capture('list-rejected');
  await page.getByRole('tab', { name: t('staffBusinesses.status.pending') }).click();

  await pressButton(companyName);
  await expect(page.getByText(buyer.name)).toBeVisible();
  await capture('detail-pending');
  await pressButton(t('staffBusinesses.decision.reject'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('reject');
  await closeSheet();

  await pressButton(t('staffBusinesses.decision.approve'));
  await expect(page.getByText(t('staffBusinesses.contract.empty'))).toBeVisible();
  await capture('detail-approved');
  await expect(page.getByText(t('staffBusinesses.decided.approve', { name: companyName }))).toBeHidden();

  const contractPricesPath = `businessProfiles/${buyer.id}/contractPrices`;
  await data.createDocument(`${contractPricesPath}/carrot`, { productId: 'carrot', priceSen: 990 });
  await pressButton(t('staffBusinesses.contract.add'));
  await page.getByRole('searchbox').fill('tomato');
  await page
    .getByRole('button', { name: /tomato|番茄/i })
    .first()
    .click();
  await page.getByRole('textbox', { name: t('staffBusinesses.contract.price') }).click();
  await page.getByRole('textbox', { name: t('staffBusinesses.contract.price') }).fill('3.20');
  await capture('contract-price');
  await pressButton(t('common.actions.save'));
  await expect(page.getByRole('button', { name: /RM\s3\.20/ })).toBeVisible();
  await capture('contract-products');

  await pressButton(t('common.actions.back'));
  await page.getByRole('button', { name: t('staffBusinesses.contract.add') }).scrollIntoViewIfNeeded();
  await expect(page.getByText(t('staffBusinesses.contract.saved'))).toBeHidden();
  await capture('contract-prices');
});
