import { createCartLine, type Product } from '@petik/domain';

import { database, expect, scene } from '../support';

const createBusinessLine = (product: Product, qty: number) =>
  createCartLine({ product, qty, isApprovedBusiness: true });

const WHOLESALE_TERMS = { wholesaleMinQty: 10, volumeBreaks: [], qtyStep: 1, stockQty: 40, reservedQty: 0 };

scene('cart', async ({ data, openApp, capture }) => {
  const [tomato, carrot, chilli] = await Promise.all([
    data.copyProduct('tomato', { ...WHOLESALE_TERMS, retailPriceSen: 580, wholesalePriceSen: 460 }),
    data.copyProduct('carrot', { ...WHOLESALE_TERMS, retailPriceSen: 400, wholesalePriceSen: 320 }),
    data.copyProduct('red-chilli', { ...WHOLESALE_TERMS, retailPriceSen: 1750, wholesalePriceSen: 1420 }),
  ]);
  const cart = [
    createBusinessLine(tomato, 10),
    createBusinessLine(carrot, 9),
    { ...createBusinessLine(chilli, 2), priceSenAtAdd: 1600 },
  ];
  const { page, t, localizeText, network } = await openApp({
    user: await data.createBusiness(),
    path: '/Tabs/Cart',
    cart,
  });
  const checkoutButton = page.getByRole('button', { name: new RegExp(`^${t('cart.checkout')}`) });
  const closeSheet = () =>
    page
      .getByRole('dialog')
      .getByRole('button', { name: t('common.actions.close') })
      .click();

  await expect(page.getByText(t('cart.totals.deliveryTo', { postcode: '47500' }))).toBeVisible();
  await capture('cart');

  await checkoutButton.click();
  await capture('cart-review-prices');
  await closeSheet();

  await network.goOffline();
  await expect(checkoutButton).toBeDisabled();
  await capture('cart-offline');
  await network.restore();

  await database.products.doc(tomato.id).update({ stockQty: 6 });
  await database.products.doc(carrot.id).update({ stockQty: 0 });
  await database.products.doc(chilli.id).update({ isVisible: false, active: false });
  await expect(page.getByText(t('cart.problem.unavailable'))).toBeVisible();
  await capture('cart-problems');

  await checkoutButton.click();
  await capture('cart-review-problems');
  await closeSheet();

  await page
    .getByRole('group', { name: localizeText(tomato.names) })
    .first()
    .hover({ position: { x: 150, y: 20 } });
  await page.mouse.down();
  await page.mouse.move(
    60,
    (await page.getByText(localizeText(tomato.names)).first().boundingBox())?.y ?? 0,
    { steps: 5 },
  );
  await capture('cart-swipe');
  await page.mouse.up();

  await page.getByRole('button', { name: t('cart.clear') }).click();
  await expect(page.getByText(t('cart.empty.title'))).toBeVisible();
  await capture('cart-empty');
});

scene('cart without a catalog', async ({ data, openApp, capture }) => {
  const [tomato, serviceArea] = await Promise.all([
    data.getProduct('tomato'),
    data.createServiceArea({ active: false }),
  ]);
  const user = await data.createConsumer({ address: { postcode: serviceArea.postcode } });
  const cart = [createCartLine({ product: tomato, qty: 2, isApprovedBusiness: false })];
  const { page, t, network, goTo } = await openApp({ user, cart, shouldLaunch: false });

  await network.failQueries('products');
  await goTo('/Tabs/Cart');
  await expect(page.getByText(t('catalog.address.notServed'))).toBeVisible();
  await capture('cart-error');

  await network.holdQueries();
  await page.getByRole('button', { name: t('common.actions.retry') }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('cart-loading');
});

scene('first launch', async ({ data, openApp, capture }) => {
  const { page, t, network, goTo } = await openApp({
    user: await data.createConsumer(),
    shouldLaunch: false,
  });

  await network.holdQueries();
  await goTo('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('session-loading');

  await network.goOffline();
  await expect(page.getByText(t('common.offline.firstLaunch'))).toBeVisible();
  await capture('session-offline');
});
