import { expect, it } from 'vitest';

import { buildProduct } from '../testing';
import { getAvailableQty, getStockLevel, validateQty } from './stock';

it.each([
  [0.3, null],
  [0.25, 'notStepMultiple'],
  [0, 'notPositive'],
  [NaN, 'notPositive'],
  [40.1, 'insufficientStock'],
])('validates qty %d at qtyStep 0.1 as %s', (qty, expectedProblem) => {
  expect(validateQty(buildProduct({ qtyStep: 0.1, stockQty: 40 }), qty)).toBe(expectedProblem);
});

it('accepts exactly the last 0.3 of stockQty 0.7 with reservedQty 0.4', () => {
  expect(validateQty(buildProduct({ qtyStep: 0.1, stockQty: 0.7, reservedQty: 0.4 }), 0.3)).toBeNull();
});

it('reports no available stock when stockQty is below reservedQty', () => {
  expect(getAvailableQty({ stockQty: 5, reservedQty: 8 })).toBe(0);
});

it.each([
  [0.4, 'out'],
  [0.5, 'low'],
  [5, 'low'],
  [5.5, 'inStock'],
])('rates stockQty %d at qtyStep 0.5 as %s', (stockQty, expectedLevel) => {
  expect(getStockLevel(buildProduct({ qtyStep: 0.5, stockQty }))).toBe(expectedLevel);
});

it('prefers lowStockQty to the default of 10 steps', () => {
  expect(getStockLevel(buildProduct({ stockQty: 20, lowStockQty: 20 }))).toBe('low');
});
