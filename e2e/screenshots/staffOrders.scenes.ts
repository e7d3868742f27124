import { getMalaysiaDate, type Order } from '@petik/domain';
import { buildOrderLine } from '@petik/domain/testing';

import { type AppWindow, database, expect, scene } from '../support';

const SEED_BUYER_IDS = ['seed-consumer', 'seed-business', 'seed-pending'];

async function findSeedOrder(isMatch: (order: Order) => boolean): Promise<Order> {
  const snapshots = await database.orders.where('userId', 'in', SEED_BUYER_IDS).get();
  const order = snapshots.docs.map((snapshot) => snapshot.data()).find(isMatch);
  if (!order) throw new Error(`No seed order matches ${isMatch}`);
  return order;
}

async function closeSheet({ page, t }: AppWindow): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.actions.close') })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

scene('queue', async ({ data, openApp, capture }) => {
  const app = await openApp({ user: await data.createStaff(), path: '/Tabs/StaffOrders' });
  const { page, t, network } = app;
  const getButton = (name: string) => page.getByRole('button', { name }).first();
  await expect(getButton(t('staffOrders.moveTo.delivered'))).toBeVisible();
  await capture('queue');

  await page.getByRole('radio', { name: t('staffOrders.queue.checkPayment') }).click();
  await capture('payment-queue');
  await getButton(t('staffOrders.payment.confirm')).click();
  await capture('confirm-payment');
  await closeSheet(app);

  await page.getByRole('tab', { name: t('staffOrders.queue.later') }).click();
  await page.getByRole('radio', { name: t('staffOrders.stage.toDeliver') }).click();
  await capture('queue-empty');

  await page.getByRole('tab', { name: t('common.today') }).click();
  await page.getByRole('radio', { name: t('common.all'), exact: true }).click();
  const slot = t('orders.slot', { date: t('common.today'), time: app.formatTimeRange('10:00-13:00') });
  await getButton(t('staffOrders.bulk.selectGroup', { slot })).click();
  await capture('selection');
  await getButton(t('staffOrders.bulk.update', { count: 3 })).click();
  await page.getByRole('radio', { name: t('common.orderStatus.delivered') }).click();
  await capture('bulk-move');
  await network.stubFunction('advanceOrders', {
    kind: 'ok',
    results: [{ kind: 'ok' }, { kind: 'statusChanged', status: 'cancelled' }],
  });
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('staffOrders.moveTo.delivered') })
    .click();
  await expect(getButton(t('common.actions.done'))).toBeVisible();
  await capture('bulk-results');
  await closeSheet(app);

  await getButton(t('staffOrders.pickList.title')).click();
  await page.getByRole('button', { expanded: false }).first().click();
  await capture('pick-list');
  await getButton(t('common.actions.back')).click();

  await getButton(t('staffOrders.queue.search')).click();
  await capture('search-start');
  await page.getByRole('searchbox').fill('restoran');
  await capture('search-results');
  await page.getByRole('searchbox').fill('PK222222');
  await expect(page.getByText(t('staffOrders.queue.noMatchTitle'))).toBeVisible();
  await capture('search-empty');
});

scene('order detail', async ({ data, openApp, capture }) => {
  const shortOrder = await findSeedOrder(({ lines }) => lines.some(({ productId }) => productId === 'leek'));
  const app = await openApp({
    user: await data.createStaff(),
    path: `/StaffOrderDetail?orderId=${shortOrder.id}`,
  });
  const { page, t, goTo } = app;
  const getButton = (name: string) => page.getByRole('button', { name }).last();
  await expect(getButton(t('staffOrders.moveTo.packed'))).toBeVisible();
  await capture('detail');
  await page.getByRole('listitem').last().scrollIntoViewIfNeeded();
  await capture('detail-bottom');

  await getButton(t('staffOrders.cancel.action')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('staffOrders.cancel.confirm') })
    .click();
  await capture('cancel');
  await closeSheet(app);

  await getButton(t('staffOrders.moveTo.packed')).click();
  await expect(page.getByText(t('staffOrders.pack.newTotal'))).toBeVisible();
  await capture('pack');
  await page.getByRole('textbox').first().fill('99');
  await getButton(t('staffOrders.moveTo.packed')).click();
  await capture('pack-invalid');

  const refundOrder = await findSeedOrder(
    ({ status, paymentIssue }) => status === 'cancelled' && paymentIssue === 'refundDue',
  );
  await goTo(`/StaffOrderDetail?orderId=${refundOrder.id}`);
  await expect(getButton(t('staffOrders.refund.record'))).toBeVisible();
  await capture('detail-cancelled');
  await getButton(t('staffOrders.refund.record')).click();
  await capture('refund');
});

scene('cash and long values', async ({ data, openApp, capture }) => {
  const order = await data.createOrder(await data.createBusiness(), {
    status: 'out_for_delivery',
    slotDate: getMalaysiaDate(Date.now()),
    buyer: {
      name: 'Test Chef',
      phone: '+60123456789',
      companyName: 'Perkhidmatan Katering dan Kenduri Contoh Sdn Bhd',
      regNo: null,
    },
    lines: [buildOrderLine({ qty: 9_999.5, unitPriceSen: 1_230 })],
  });
  const { page, t } = await openApp({ user: await data.createStaff(), path: '/StaffOrderSearch' });
  await page.getByRole('searchbox').fill(order.reference);
  await expect(page.getByRole('button', { name: t('staffOrders.moveTo.delivered') })).toBeVisible();
  await capture('long-values');
  await page.getByRole('button', { name: t('staffOrders.moveTo.delivered') }).click();
  await capture('cash');
});

scene('queue faults', async ({ data, openApp, capture }) => {
  const { page, t, network, goTo } = await openApp({ user: await data.createStaff(), shouldLaunch: false });
  await network.failQueries('orders');
  await goTo('/Tabs/StaffOrders');
  await expect(page.getByText(t('common.loadError.title'))).toBeVisible();
  await capture('queue-error');

  await network.holdQueries();
  await page.getByRole('button', { name: t('common.actions.retry') }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('queue-loading');
});
