import { expect, it } from 'vitest';
import { buildProduct } from '../testing';
import { getNextQty, getPreviousQty } from './qtySteps';

it('reaches exactly 10 after 99 steps of 0.1 from 0.1', () => {
  const product = buildProduct({ qtyStep: 0.1 });
  let qty = 0.1;

  for (let stepCount = 0; stepCount < 99; stepCount++) qty = getNextQty(product, qty);

  expect(qty).toBe(10);
});

it('moves a quantity that is off the step to the nearest multiple in each direction', () => {
  const product = buildProduct({ qtyStep: 0.5 });

  expect([getPreviousQty(product, 1.2), getNextQty(product, 1.2)]).toEqual([1, 1.5]);
});

it('steps down from above the available stock straight to it', () => {
  expect(getPreviousQty(buildProduct({ stockQty: 10, reservedQty: 4 }), 25)).toBe(6);
});

it('steps down from one step to 0', () => {
  expect(getPreviousQty(buildProduct({ qtyStep: 0.5 }), 0.5)).toBe(0);
});
