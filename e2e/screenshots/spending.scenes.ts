import { getMalaysiaDate, getMonthOfDate } from '@petik/domain';
import { buildOrderLine } from '@petik/domain/testing';

import { expect, getSeedLogin, scene } from '../support';

scene('spending of a business', async ({ openApp, capture }) => {
  const { page, t, network } = await openApp({ user: getSeedLogin('seed-business'), path: '/Spending' });
  const monthBars = page.getByRole('radio');
  const orderCards = page.getByRole('button', { name: /PK\w{6}/ });
  await expect(orderCards.first()).toBeAttached();
  await capture('spending');

  await monthBars.nth(1).click();
  await orderCards.first().scrollIntoViewIfNeeded();
  await page.getByText(t('spending.topItems')).evaluate((element) => element.scrollIntoView());
  await capture('spending-top-items-and-orders');

  await network.failQueries('orders');
  await monthBars.nth(2).click();
  await page.getByRole('button', { name: t('common.actions.retry') }).scrollIntoViewIfNeeded();
  await capture('spending-orders-error');
  await network.restore();

  await monthBars.first().click();
  await network.goOffline();
  await capture('spending-offline');
});

scene('spending of a consumer', async ({ data, openApp, capture }) => {
  const buyer = await data.createConsumer();
  const { page, t, formatMonth, network, goTo } = await openApp({ user: buyer, path: '/Spending' });
  await expect(page.getByText(t('spending.empty.title'))).toBeVisible();
  await capture('spending-empty');

  const slotDate = getMalaysiaDate(Date.now());
  const line = buildOrderLine({ qty: 9_999, unitPriceSen: 1_750, retailPriceSen: 1_750 });
  await data.createOrder(buyer, { slotDate, status: 'delivered', lines: [line] });
  const exportLabel = t('spending.statement.export', { month: formatMonth(getMonthOfDate(slotDate)) });
  await network.holdFunction('exportStatement');
  await page.getByRole('button', { name: exportLabel }).click();
  await capture('spending-large-total-exporting');

  await network.failQueries('monthlySpending');
  await goTo('/Spending');
  await expect(page.getByText(t('common.loadError.title'))).toBeVisible();
  await capture('spending-error');

  await network.restore();
  await network.holdQueries();
  await page.getByRole('button', { name: t('common.actions.retry') }).click();
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture('spending-loading');
});
