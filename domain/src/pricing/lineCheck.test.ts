import { expect, it } from 'vitest';

import { buildProduct } from '../testing';
import { checkLine, mergeLinesByProduct } from './lineCheck';

function listProblems(productFields, qty) {
  const product = buildProduct(productFields);
  return checkLine({ product, qty, acceptedPriceSen: 350, isApprovedBusiness: false }).problems;
}

it('finds no problem when less stock still covers the line', () => {
  expect(listProblems({ stockQty: 5 }, 5)).toEqual([]);
});

it('flags a hidden product', () => {
  expect(listProblems({ isVisible: false }, 5)).toEqual([{ kind: 'unavailable' }]);
});

it('flags a sold-out product', () => {
  expect(listProblems({ stockQty: 0 }, 5)).toEqual([{ kind: 'soldOut' }]);
});

it('flags a quantity that is off the step', () => {
  expect(listProblems({ qtyStep: 2 }, 5)).toEqual([{ kind: 'invalidQty', qtyStep: 2 }]);
});

it('reports a shortage and a price change at once', () => {
  expect(listProblems({ stockQty: 3.5, retailPriceSen: 400 }, 5)).toEqual([
    { kind: 'insufficientStock', maxQty: 3 },
    { kind: 'priceChanged', acceptedPriceSen: 350, currentPriceSen: 400 },
  ]);
});

it('merges 6 and 4 of one product into one line of 10', () => {
  const lines = [
    { productId: 'bayam', qty: 6 },
    { productId: 'bayam', qty: 4 },
  ];

  expect(mergeLinesByProduct(lines)).toEqual([{ productId: 'bayam', qty: 10 }]);
});
