import { MAX_ORDER_LINE_COUNT } from '@petik/domain';
import { buildBusinessProfile, buildProduct } from '@petik/domain/testing';

import { createFakeServices, createTestStore, type TestState } from '../testing';
import {
  acceptCartPrices,
  addToCart,
  businessProfileReceived,
  productsReceived,
  selectCartLines,
  selectCartSummary,
  setCartQty,
} from '.';

function createBusinessStore(state: TestState = {}) {
  const store = createTestStore(createFakeServices(), {
    businessProfile: buildBusinessProfile(),
    products: [buildProduct()],
    ...state,
  });
  return {
    dispatch: store.dispatch,
    getState: store.getState,
    getSummary: () => selectCartSummary(store.getState()),
  };
}

const changeProduct = (changes: Parameters<typeof buildProduct>[0]) =>
  productsReceived({ products: [buildProduct(changes)], updatedAt: 0 });

it('merges 6 and 4 more into one wholesale line of 2800 sen', () => {
  const { dispatch, getSummary } = createBusinessStore();

  dispatch(addToCart([{ productId: 'bayam', qty: 6 }]));
  dispatch(addToCart([{ productId: 'bayam', qty: 4 }]));

  expect(getSummary().lines).toMatchObject([
    { line: { qty: 10 }, lineTotalSen: 2800, savingSen: 700, problems: [] },
  ]);
});

it('charges retail from 10 to 9, with a hint and no price change', () => {
  const { dispatch, getSummary } = createBusinessStore();

  dispatch(setCartQty('bayam', 10));
  dispatch(setCartQty('bayam', 9));

  expect(getSummary().lines).toMatchObject([
    { tierKind: 'retail', lineTotalSen: 3150, problems: [], thresholdHint: { qty: 10, lineTotalSen: 2800 } },
  ]);
});

it.each([
  ['a consumer', undefined],
  ['a pending business', buildBusinessProfile({ status: 'pending' })],
  ['a rejected business', buildBusinessProfile({ status: 'rejected' })],
])('charges %s 3500 sen for 10', (_, businessProfile) => {
  const { dispatch, getSummary } = createBusinessStore({ businessProfile });

  dispatch(setCartQty('bayam', 10));

  expect(getSummary().subtotalSen).toBe(3500);
});

it.each([
  [9, 3150],
  [10, 2600],
  [30, 7500],
])('charges %d at %d sen with a contract price of 260 and a break of 250 from 30', (qty, subtotalSen) => {
  const { dispatch, getSummary } = createBusinessStore({
    products: [buildProduct({ volumeBreaks: [{ minQty: 30, priceSen: 250 }] })],
    contractPrices: [{ productId: 'bayam', priceSen: 260 }],
  });

  dispatch(setCartQty('bayam', qty));

  expect(getSummary().subtotalSen).toBe(subtotalSen);
});

it('reaches exactly 10 and 2800 sen after adding 0.1 a hundred times', () => {
  const { dispatch, getSummary } = createBusinessStore({ products: [buildProduct({ qtyStep: 0.1 })] });

  for (let tapCount = 0; tapCount < 100; tapCount++) dispatch(addToCart([{ productId: 'bayam', qty: 0.1 }]));

  expect(getSummary().lines).toMatchObject([{ line: { qty: 10 }, lineTotalSen: 2800 }]);
});

it('rounds each line, so two of 0.5 kg at 345 make 346 sen', () => {
  const products = ['bayam', 'sawi'].map((id) => buildProduct({ id, qtyStep: 0.5, retailPriceSen: 345 }));
  const { dispatch, getSummary } = createBusinessStore({ products });

  dispatch(addToCart(products.map(({ id }) => ({ productId: id, qty: 0.5 }))));

  expect(getSummary().subtotalSen).toBe(346);
});

it('keeps a price change pending through a quantity edit, until it is accepted', () => {
  const { dispatch, getSummary } = createBusinessStore();
  dispatch(setCartQty('bayam', 2));
  dispatch(changeProduct({ retailPriceSen: 400 }));

  dispatch(setCartQty('bayam', 3));
  expect(getSummary()).toMatchObject({
    subtotalSen: 1200,
    acceptedSubtotalSen: 1050,
    priceChangedLines: [expect.anything()],
  });

  dispatch(acceptCartPrices(getSummary().priceChangedLines));
  expect(getSummary()).toMatchObject({ acceptedSubtotalSen: 1200, priceChangedLines: [] });
});

it('reprices the cart when the approval is withdrawn', () => {
  const { dispatch, getSummary } = createBusinessStore();
  dispatch(setCartQty('bayam', 10));

  dispatch(businessProfileReceived(buildBusinessProfile({ status: 'rejected' })));

  expect(getSummary().lines[0]?.problems).toEqual([
    { kind: 'priceChanged', acceptedPriceSen: 280, currentPriceSen: 350 },
  ]);
});

it('refuses a line past MAX_ORDER_LINE_COUNT', () => {
  const products = Array.from({ length: MAX_ORDER_LINE_COUNT }, (_, index) =>
    buildProduct({ id: `product-${index}` }),
  );
  const { dispatch, getState } = createBusinessStore({ products: [...products, buildProduct()] });
  dispatch(addToCart(products.map(({ id }) => ({ productId: id, qty: 1 }))));

  expect(dispatch(setCartQty('bayam', 1))).toBe('cartFull');
  expect(selectCartLines(getState())).toHaveLength(MAX_ORDER_LINE_COUNT);
});
