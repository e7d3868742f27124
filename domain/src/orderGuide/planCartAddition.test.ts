import { describe, expect, it } from 'vitest';

import { buildProduct } from '../testing';
import { planCartAddition } from './planCartAddition';

const product = buildProduct({
  retailPriceSen: 350,
  wholesalePriceSen: 280,
  wholesaleMinQty: 10,
  stockQty: 40,
});

function planQuantities(quantities: number[], cartQty?: number) {
  return planCartAddition({
    requests: quantities.map((qty) => ({ product, qty })),
    cartLines: cartQty === undefined ? [] : [{ productId: product.id, qty: cartQty }],
    getBuyerTerms: () => ({ isApprovedBusiness: true }),
  });
}

describe('planCartAddition', () => {
  it('merges two rows of one product before it picks the tier', () => {
    expect(planQuantities([6, 4])).toMatchObject({
      lines: [{ productId: product.id, qty: 10 }],
      totalSen: 2800,
    });
  });

  it('counts the cart toward the tier but not toward totalSen', () => {
    expect(planQuantities([4], 6).totalSen).toBe(1120);
  });

  it('limits a row to the stock that the cart and earlier rows leave', () => {
    expect(planQuantities([20, 20], 5).rows).toMatchObject([
      { plan: { qty: 20, isLimitedByStock: false } },
      { plan: { qty: 15, isLimitedByStock: true } },
    ]);
  });

  it('adds no line when the cart already holds more than the stock', () => {
    expect(planQuantities([1], 45)).toMatchObject({ lines: [], totalSen: 0 });
  });

  it('gives the row quantity that takes the cart line to the next threshold', () => {
    expect(planQuantities([6], 3).rows[0]?.plan.hint).toMatchObject({
      qty: 10,
      rowQty: 7,
      costsNoMore: true,
    });
  });
});
