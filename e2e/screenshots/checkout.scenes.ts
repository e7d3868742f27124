import {
  addDays,
  type Cancellation,
  createCartLine,
  getMalaysiaDate,
  MINUTE_MS,
  type Order,
} from '@petik/domain';
import { buildAddress } from '@petik/domain/testing';

import { scheduleDelivery } from '../checkout/checkoutSteps';
import { createSampleLines, createSampleProducts } from '../checkout/sampleOrder';
import { database, expect, scene } from '../support';

scene('checkout', async ({ data, openApp, capture }) => {
  const samples = await createSampleProducts(data);
  const buyer = await data.createBusiness();
  await data.createOrder(buyer, {
    status: 'delivered',
    paymentMethod: 'bank_transfer',
    paymentStatus: 'paid',
  });
  const app = await openApp({
    user: buyer,
    path: '/Tabs/Cart',
    cart: samples.map((sample) => createCartLine({ ...sample, isApprovedBusiness: true })),
  });
  const { page, t, network, localizeText } = app;
  const placeOrderButton = page.getByRole('button', { name: t('checkout.placeOrder') });
  const checkoutButton = page.getByRole('button', { name: new RegExp(`^${t('cart.checkout')}`) });

  await expect(checkoutButton).toBeEnabled();
  await network.holdQueries();
  await checkoutButton.click();
  await capture('checkout-loading');
  await network.restore();
  await expect(placeOrderButton).toBeEnabled();
  await capture('checkout');

  await page.getByRole('button', { name: t('checkout.address.change') }).click();
  await capture('checkout-address-sheet');
  await page.getByRole('dialog').getByRole('radio').click();

  await scheduleDelivery(app, addDays(getMalaysiaDate(Date.now()), 3));
  await page
    .getByLabel(t('checkout.delivery.note'))
    .fill('Pintu belakang. Ring the bell twice, 后门 please.');
  await network.stubFunction('placeOrder', {
    kind: 'rejected',
    changedLines: [],
    checkoutProblems: [{ kind: 'slotUnavailable', slotProblem: 'windowUnavailable' }],
  });
  await placeOrderButton.click();
  await expect(page.getByText(t('checkout.problem.slot.windowUnavailable'))).toBeVisible();
  await capture('checkout-slot-closed');
  await network.restore();

  await network.goOffline();
  await page
    .getByText(t('checkout.items.title'), { exact: true })
    .evaluate((title) => title.scrollIntoView());
  await capture('checkout-offline');
  await network.restore();

  await network.holdFunction('placeOrder');
  await placeOrderButton.click();
  await capture('checkout-submitting');
  const [{ product }] = samples;
  await database.products.doc(product.id).update({ wholesalePriceSen: 500 });
  await network.restore();
  await expect(page.getByText(t('cart.rejected.title'))).toBeVisible();
  await expect(page.getByRole('group', { name: localizeText(product.names) })).toContainText('5.00');
  await capture('checkout-rejected-lines');

  await checkoutButton.click();
  await page.getByRole('button', { name: t('cart.review.acceptAndContinue') }).click();
  await network.failFunction('placeOrder');
  await placeOrderButton.click();
  await expect(page.getByText(t('checkout.pending.title'))).toBeVisible();
  await capture('checkout-unconfirmed');
});

scene('checkout address', async ({ data, openApp, capture }) => {
  const buyer = await data.createConsumer({ address: null });
  const product = await data.copyProduct('tomato');
  const { page, t } = await openApp({
    user: buyer,
    path: '/Checkout',
    cart: [createCartLine({ product, qty: 2, isApprovedBusiness: false })],
  });

  await expect(page.getByText(t('checkout.problem.noAddress'))).toBeVisible();
  await capture('checkout-no-address');

  await database
    .getAddresses(buyer.id)
    .doc('0')
    .set(buildAddress({ userId: buyer.id, postcode: '41000', city: 'Klang' }));
  await expect(page.getByRole('status').getByText(t('catalog.address.notServed'))).toBeVisible();
  await capture('checkout-not-served');
});

scene('payment', async ({ data, openApp, capture }) => {
  const buyer = await data.createBusiness();
  const order = await data.createOrder(buyer, {
    lines: createSampleLines(await createSampleProducts(data)),
    paymentMethod: 'bank_transfer',
    paymentStatus: 'pending',
    paymentDueAt: Date.now() + 29 * MINUTE_MS,
  });
  const orderRef = database.orders.doc(order.id);
  const { page, t } = await openApp({ user: buyer, path: `/Payment?orderId=${order.id}` });

  async function captureChange(name: string, changes: Partial<Order>, expectedText: string) {
    await orderRef.set({ ...order, ...changes });
    await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
    await capture(name);
  }
  const buildCancelledFields = (cause: Cancellation['cause']): Partial<Order> => ({
    status: 'cancelled',
    paymentStatus: 'failed',
    cancellation: { cause, reason: '', isRestocked: false },
  });

  await captureChange('payment-transfer', {}, t('checkout.pay.orTransferTo'));
  await captureChange('payment-reported', { paymentReportedAt: Date.now() }, t('orders.payment.reported'));
  await captureChange('payment-ewallet', { paymentMethod: 'ewallet' }, t('checkout.pay.pageHint'));
  await captureChange('payment-underpaid', { paidSen: 10_000 }, t('checkout.pay.orTransferTo'));
  await captureChange(
    'payment-paid',
    { paymentStatus: 'paid', paidSen: order.totalSen },
    t('checkout.pay.result.paid.title'),
  );
  await captureChange(
    'payment-failed',
    buildCancelledFields('paymentFailed'),
    t('checkout.pay.result.failed.title'),
  );
  await captureChange(
    'payment-expired',
    { ...buildCancelledFields('paymentExpired'), paidSen: order.totalSen },
    t('checkout.pay.result.expired.title'),
  );
});
