import { expect, it } from 'vitest';

import type { Product } from '../catalog/productSchema';
import { buildProduct } from '../testing';
import { addItemsToCart } from './cartAdditions';
import { createCartLine } from './cartLine';

function addBayam(input: { qty: number; cartQty?: number; productChanges?: Partial<Product> }) {
  const terms = { isApprovedBusiness: false };
  return addItemsToCart({
    lines: input.cartQty ? [createCartLine({ product: buildProduct(), qty: input.cartQty, ...terms })] : [],
    items: [{ productId: 'bayam', qty: input.qty }],
    productById: { bayam: buildProduct(input.productChanges) },
    getBuyerTerms: () => terms,
  });
}

it("adds a new line at today's price", () => {
  const { lines } = addBayam({ qty: 2, productChanges: { retailPriceSen: 400 } });

  expect(lines).toMatchObject([{ qty: 2, priceSenAtAdd: 400 }]);
});

it('does not accept the pending price change of a line that it adds to', () => {
  const { lines } = addBayam({ qty: 2, cartQty: 1, productChanges: { retailPriceSen: 400 } });

  expect(lines).toMatchObject([{ qty: 3, priceSenAtAdd: 350 }]);
});

it('rounds up to qtyStep', () => {
  expect(addBayam({ qty: 1.2, productChanges: { qtyStep: 0.5 } }).additions).toMatchObject([
    { addedQty: 1.5, outcome: 'added' },
  ]);
});

it.each([
  { cartQty: 38, productChanges: {}, addedQty: 2, outcome: 'reduced' },
  { cartQty: 40, productChanges: {}, addedQty: 0, outcome: 'reduced' },
  { cartQty: 0, productChanges: { reservedQty: 40 }, addedQty: 0, outcome: 'soldOut' },
  { cartQty: 0, productChanges: { isVisible: false }, addedQty: 0, outcome: 'unavailable' },
])(
  'adds $addedQty of 5 as $outcome, with $cartQty in the cart and a stock of 40',
  ({ addedQty, outcome, ...input }) => {
    expect(addBayam({ qty: 5, ...input }).additions).toEqual([
      { productId: 'bayam', requestedQty: 5, addedQty, outcome },
    ]);
  },
);
