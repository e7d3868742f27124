import { createCartLine } from '@petik/domain';
import { database, expect, scene } from '../support';
import { createStoredCatalog } from '../support/createStoredCatalog';

scene('business home and search', async ({ data, openApp, capture }) => {
  const user = await data.createBusiness({ address: { label: 'Kitchen' } });
  const choySum = await data.getProduct('choy-sum');
  const { page, t, localizeText, network } = await openApp({
    user,
    cart: [createCartLine({ product: choySum, qty: 10, isApprovedBusiness: true })],
  });
  const getButton = (name: string) => page.getByRole('button', { name });

  await expect(page.getByText(t('catalog.stock.inStock')).first()).toBeVisible();
  await capture('home-business');

  await page.getByRole('radio').nth(1).click();
  await expect(page.getByRole('heading')).toHaveCount(1);
  await capture('home-category');

  await getButton('Kitchen').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('home-address-sheet');
  await getButton(t('common.actions.close')).click();

  await getButton(t('catalog.search.placeholder')).click();
  await page.getByRole('searchbox').fill('sawi');
  await expect(getButton(localizeText(choySum.names)).first()).toBeVisible();
  await page.getByRole('searchbox').press('Enter');
  await capture('search-results');

  await page.getByRole('searchbox').fill('durian');
  await expect(page.getByText(t('catalog.search.emptyTitle'))).toBeVisible();
  await capture('search-empty');

  await getButton(t('catalog.search.clearFilters')).click();
  await expect(page.getByText(t('catalog.search.recent'))).toBeVisible();
  await capture('search-recent');

  await getButton(t('catalog.filter.title')).click();
  await page.getByRole('checkbox', { name: t('catalog.filter.inStock') }).click();
  await capture('search-filter-sheet');
  await getButton(t('common.actions.close')).click();

  await getButton(t('common.actions.back')).click();
  await network.goOffline();
  await expect(page.getByText(t('common.offline.pricesMayHaveChanged'))).toBeVisible();
  await capture('home-offline');
});

scene('business product detail', async ({ data, openApp, capture }) => {
  const user = await data.createBusiness();
  const tomato = await data.getProduct('tomato');
  const { page, t, localizeText, formatQty, network } = await openApp({
    user,
    path: '/ProductDetail?productId=tomato',
  });
  const getButton = (name: string) => page.getByRole('button', { name });
  const name = localizeText(tomato.names);

  await expect(page.getByRole('img', { name: t('common.tier.wholesale') })).toBeAttached();
  await capture('detail-business');

  await getButton(
    t('common.stepper.edit', { name, value: formatQty(tomato.wholesaleMinQty ?? 0, tomato.unit) }),
  ).click();
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.getByRole('textbox').fill('2,26');
  await getButton(t('common.actions.done')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('detail-quantity-sheet');

  await page.getByRole('textbox').fill('9');
  await capture('detail-quantity-price');
  await getButton(t('common.actions.done')).click();
  await data.createDocument(`businessProfiles/${user.id}/contractPrices/tomato`, {
    productId: 'tomato',
    priceSen: (tomato.wholesalePriceSen ?? 0) - 10,
  });
  await expect(page.getByText(t('common.tier.contract'), { exact: true })).toBeVisible();
  await capture('detail-contract-price');

  await getButton(t('catalog.detail.photo', { position: 1, count: 2 })).click();
  await expect(page.getByRole('dialog', { name })).toBeVisible();
  await capture('detail-full-screen');
  await getButton(t('common.actions.close')).click();

  await page.getByRole('img', { name: t('common.tier.wholesale') }).click();
  await capture('detail-price-history');

  await network.goOffline();
  await page.getByText(t('common.offline.pricesMayHaveChanged')).last().scrollIntoViewIfNeeded();
  await capture('detail-offline');
});

scene('consumer product detail', async ({ data, openApp, capture }) => {
  const product = await data.copyProduct('carrot');
  const { page, t } = await openApp({
    user: await data.createConsumer(),
    path: `/ProductDetail?productId=${product.id}`,
  });
  const productDocument = database.products.doc(product.id);

  await expect(page.getByText(t('catalog.tiers.applyMessage'))).toBeVisible();
  await page.getByRole('button', { name: t('catalog.detail.addFavorite') }).click();
  await capture('detail-consumer');

  await productDocument.update({ stockQty: 0, imageUrls: [] });
  await expect(page.getByText(t('catalog.detail.alternatives'))).toBeAttached();
  await capture('detail-sold-out-no-picture');

  await page.getByText(t('catalog.history.tooShort')).scrollIntoViewIfNeeded();
  await capture('detail-alternatives');

  await productDocument.update({ active: false, isVisible: false });
  await expect(page.getByText(t('catalog.detail.hiddenMessage'))).toBeVisible();
  await capture('detail-hidden');
});

scene('home before approval', async ({ data, openApp, capture }) => {
  const user = await data.createBusiness({ business: { status: 'pending' }, address: null });
  const { page, t, network, goTo } = await openApp({ user, shouldLaunch: false });

  await network.failQueries('products');
  await goTo('/');
  await expect(page.getByText(t('common.loadError.title'))).toBeVisible();
  await capture('home-error');

  await network.holdQueries();
  await page.getByRole('button', { name: t('common.actions.retry') }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('home-loading');

  await network.restore();
  await expect(page.getByText(t('catalog.business.pendingTitle'))).toBeVisible();
  await capture('home-pending');

  await database.businessProfiles
    .doc(user.id)
    .update({ status: 'rejected', rejectionReason: 'The SSM number does not match the company name.' });
  await expect(page.getByText(t('catalog.business.rejectedTitle'))).toBeVisible();
  await capture('home-rejected');
});

scene('empty shop', async ({ data, openApp, capture }) => {
  const user = await data.createConsumer();
  const { page, t, network, goTo } = await openApp({
    user,
    storage: createStoredCatalog(user, []),
    shouldLaunch: false,
  });

  await network.holdQueries();
  await goTo('/');
  await expect(page.getByText(t('catalog.home.emptyTitle'))).toBeVisible();
  await capture('home-empty-shop');
});
