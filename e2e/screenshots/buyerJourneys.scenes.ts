import { addDays, getMalaysiaDate } from '@petik/domain';
import { waitForOnlyOrder } from '../checkout/checkoutSteps';
import { createSampleLines, createSampleProducts } from '../checkout/sampleOrder';
import { auth, callFunction, expect, scene, waitForSignInCode } from '../support';

scene('a new consumer, from sign-up to delivery', async ({ data, openApp, capture }) => {
  const email = data.createEmail();
  const [product, staff] = await Promise.all([data.copyProduct('tomato'), data.createStaff()]);
  const { page, t, goTo } = await openApp({});
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();

  await page.getByRole('textbox', { name: t('auth.email') }).fill(email);
  await pressButton(t('auth.signIn.sendCode'));
  await page.getByLabel(t('auth.code.label')).fill(await waitForSignInCode(email));
  await page.getByLabel(t('profile.name')).fill('Test Consumer');
  await page.getByLabel(t('profile.phone')).fill('012-345 6789');
  await pressButton(t('auth.signUp.submit'));
  await expect(page.getByText(t('catalog.stock.inStock')).first()).toBeVisible();
  await capture('consumer-home');

  await goTo(`/ProductDetail?productId=${product.id}`);
  await pressButton(t('catalog.detail.addToCart'));
  await capture('consumer-added');

  await pressButton(t('catalog.detail.viewCart'));
  await expect(page.getByText(t('cart.totals.deliveryUnknown'))).toBeVisible();
  await capture('consumer-cart');

  await pressButton(t('cart.checkout'));
  await expect(page.getByText(t('checkout.delivery.title'), { exact: true }).last()).toBeVisible();
  await capture('consumer-checkout-without-address');

  await pressButton(t('checkout.address.add'));
  await page.getByLabel(t('profile.addresses.postcode')).fill('47500');
  await page.getByLabel(t('profile.addresses.line1')).fill('12 Jalan Contoh 1');
  await capture('consumer-address');

  await pressButton(t('profile.addresses.save'));
  await page.getByRole('radio', { name: t('common.tomorrow') }).click();
  await page.getByRole('radio', { name: t('common.paymentMethod.cod') }).click();
  await capture('consumer-checkout');

  await pressButton(t('checkout.placeOrder'));
  await expect(page.getByRole('heading', { name: t('orders.headline.placed') })).toBeVisible();
  await capture('consumer-placed');

  const { uid } = await auth.getUserByEmail(email);
  const { id: orderId } = await waitForOnlyOrder({ id: uid });
  await callFunction(
    'advanceOrders',
    { moves: [{ orderId, fromStatus: 'placed', toStatus: 'delivered' }] },
    staff,
  );
  await expect(page.getByRole('heading', { name: t('orders.headline.delivered') })).toBeVisible();
  await capture('consumer-delivered');

  await pressButton(t('common.actions.back'));
  await expect(page.getByRole('tablist')).toBeVisible();
  await capture('consumer-after-order');
});

scene('a restaurant at 11 pm, with a wrong clock and time zone', async ({ data, openApp, capture }) => {
  const [user, samples] = await Promise.all([data.createBusiness(), createSampleProducts(data)]);
  await data.createOrder(user, {
    status: 'delivered',
    paymentMethod: 'cod',
    lines: createSampleLines(samples),
  });
  const today = getMalaysiaDate(Date.now());
  const { page, t, formatDate, network, goTo } = await openApp({
    user,
    timezoneId: 'America/Los_Angeles',
    shouldLaunch: false,
  });
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
  await page.clock.setSystemTime(new Date('2024-03-01T10:00:00Z'));
  await network.stubFunction('getServerTime', { kind: 'ok', nowMs: Date.parse(`${today}T23:00:00+08:00`) });

  await goTo('/');
  await expect(page.getByText(t('catalog.home.orderByForTomorrow'))).toBeVisible();
  await capture('restaurant-home');

  await page.getByRole('tab', { name: t('common.tabs.quickOrder') }).click();
  await pressButton(t('quickOrder.usuals.fill'));
  await capture('restaurant-usuals');

  await pressButton(t('quickOrder.add.button', { count: samples.length }));
  await expect(page.getByText(t('common.subtotal'))).toBeVisible();
  await capture('restaurant-cart');

  await pressButton(t('cart.checkout'));
  await expect(page.getByRole('radio', { name: t('common.today') })).toBeDisabled();
  await expect(page.getByRole('radio', { name: formatDate(addDays(today, 1)) })).toBeChecked();
  await capture('restaurant-checkout');

  await pressButton(t('checkout.placeOrder'));
  await expect(page.getByRole('heading', { name: t('orders.headline.placed') })).toBeVisible();
  await capture('restaurant-placed');
});
