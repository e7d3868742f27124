import { addDays, DAY_MS, getMalaysiaDate, HOUR_MS, MINUTE_MS, type Order } from '@petik/domain';
import { buildOrderLine } from '@petik/domain/testing';

import { createSampleLines, createSampleProducts } from '../checkout/sampleOrder';
import { database, expect, scene } from '../support';

scene('orders', async ({ data, openApp, capture }) => {
  const buyer = await data.createBusiness();
  const lines = createSampleLines(await createSampleProducts(data));
  const { page, t, network } = await openApp({ user: buyer, path: '/Tabs/Orders' });
  const chooseFilter = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  const createPastOrder = (dayCount: number, fields: Partial<Order>) =>
    data.createOrder(buyer, {
      lines,
      createdAt: Date.now() - dayCount * DAY_MS,
      slotDate: addDays(getMalaysiaDate(Date.now()), 1 - dayCount),
      ...fields,
    });

  await expect(page.getByText(t('orders.empty.title'))).toBeVisible();
  await capture('orders-empty');

  await createPastOrder(5, { status: 'cancelled', paymentStatus: 'paid', paidSen: 12_500 });
  await createPastOrder(3, { status: 'delivered', paymentStatus: 'paid', paidSen: 12_500 });
  await createPastOrder(1, { status: 'out_for_delivery', lines: lines.slice(1) });
  await createPastOrder(0, {
    paymentMethod: 'ewallet',
    paymentStatus: 'pending',
    paymentDueAt: Date.now() + HOUR_MS,
  });
  await expect(page.getByText(t('common.paymentStatus.pending'))).toBeVisible();
  await capture('orders');

  await network.holdQueries();
  await chooseFilter(t('common.orderStatus.scheduled'));
  await capture('orders-loading');
  await network.restore();
  await expect(page.getByText(t('orders.empty.filteredTitle'))).toBeVisible();
  await capture('orders-filter-empty');

  await network.failQueries('orders');
  await chooseFilter(t('orders.inProgress'));
  await expect(page.getByText(t('common.loadError.title'))).toBeVisible();
  await capture('orders-error');
});

scene('order detail', async ({ data, openApp, capture }) => {
  const buyer = await data.createBusiness();
  const samples = await createSampleProducts(data);
  const lines = createSampleLines(samples);
  const order = await data.createOrder(buyer, {
    lines,
    note: 'Pintu belakang',
    paymentMethod: 'bank_transfer',
    paymentStatus: 'pending',
    paymentDueAt: Date.now() + 29 * MINUTE_MS,
  });
  const orderRef = database.orders.doc(order.id);
  const addEvent = (status: Order['status'], hourCount: number) =>
    orderRef
      .collection('statusEvents')
      .doc(status)
      .set({ orderId: order.id, status, at: Date.now() - hourCount * HOUR_MS, byUserId: null });
  await addEvent('placed', 20);
  const { page, t, goTo, network } = await openApp({
    user: buyer,
    path: `/OrderDetail?orderId=${order.id}`,
  });
  const waitForHeadline = (status: Order['status']) =>
    expect(page.getByRole('heading', { name: t(`orders.headline.${status}`) })).toBeVisible();
  const closeSheet = () =>
    page
      .getByRole('dialog')
      .getByRole('button', { name: t('common.actions.close') })
      .click();

  await waitForHeadline('placed');
  await capture('order-awaiting-payment');

  await page.getByRole('button', { name: t('orders.cancel.action') }).click();
  await capture('order-cancel-sheet');
  await closeSheet();
  await capture('order-delivery-details');

  const paidOrder: Order = { ...order, paymentStatus: 'paid', paidSen: order.totalSen };
  await Promise.all([addEvent('confirmed', 19), addEvent('packed', 2), addEvent('out_for_delivery', 1)]);
  await orderRef.set({ ...paidOrder, status: 'out_for_delivery' });
  await waitForHeadline('out_for_delivery');
  await page
    .getByRole('heading', { name: t('orders.headline.out_for_delivery') })
    .evaluate((heading) => heading.scrollIntoView({ block: 'end' }));
  await capture('order-on-the-way');

  const shortLines = lines.map(({ lineTotalSen, ...line }, index) =>
    buildOrderLine(index === 0 ? { ...line, packedQty: 9 } : { ...line, lineTotalSen }),
  );
  await orderRef.set({
    ...paidOrder,
    status: 'delivered',
    lines: shortLines,
    subtotalSen: 11_240,
    totalSen: 12_040,
  });
  await waitForHeadline('delivered');
  await capture('order-short-supply');

  await database.products.doc(samples[1].product.id).update({ stockQty: 4 });
  await database.products.doc(samples[2].product.id).update({ active: false, isVisible: false });
  await orderRef.set({
    ...paidOrder,
    status: 'cancelled',
    cancellation: { cause: 'staff', reason: 'Jalan banjir (road flooded)', isRestocked: false },
  });
  await waitForHeadline('cancelled');
  await capture('order-cancelled');

  await page.getByRole('button', { name: t('orders.reorder.action') }).click();
  await capture('order-reorder-sheet');

  await goTo('/Tabs/Orders');
  const orderRow = page.getByRole('button', { name: order.reference });
  await expect(orderRow).toBeVisible();
  await network.holdQueries();
  await orderRow.click();
  await capture('order-loading');
  await network.restore();

  await goTo('/OrderDetail?orderId=MISSING');
  await expect(page.getByText(t('orders.notFound.title'))).toBeVisible();
  await capture('order-not-found');
});
