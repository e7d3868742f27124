import { describe, expect, it } from 'vitest';

import type { Order } from '../orders';
import { buildOrder, buildOrderLine, buildProduct } from '../testing';
import { buildOrderGuide, calculatePriceChangeSen } from './buildOrderGuide';

const productById = {
  bayam: buildProduct({ id: 'bayam' }),
  timun: buildProduct({ id: 'timun', qtyStep: 2 }),
};

function buildOrderOf(productId: string, qty: number, overrides: Partial<Order> = {}): Order {
  return buildOrder({ lines: [buildOrderLine({ productId, qty })], ...overrides });
}

function buildGuide(orders: Order[], favoriteProductIds: string[] = []) {
  return buildOrderGuide({ orders, favoriteProductIds, productById });
}

describe('buildOrderGuide', () => {
  it('lists the most frequently ordered product first', () => {
    const guide = buildGuide([buildOrderOf('bayam', 2), buildOrderOf('timun', 2), buildOrderOf('timun', 2)]);

    expect(guide.map((entry) => entry.product.id)).toEqual(['timun', 'bayam']);
  });

  it('takes the median as usualQty', () => {
    const guide = buildGuide([100, 4, 5].map((qty) => buildOrderOf('bayam', qty)));

    expect(guide).toMatchObject([{ usualQty: 5, orderCount: 3 }]);
  });

  it('rounds usualQty up to the current qtyStep', () => {
    expect(buildGuide([buildOrderOf('timun', 3)])).toMatchObject([{ usualQty: 4 }]);
  });

  it('takes lastLine from the newest order', () => {
    const guide = buildGuide([
      buildOrderOf('bayam', 1, { createdAt: 1 }),
      buildOrderOf('bayam', 2, { createdAt: 2 }),
    ]);

    expect(guide).toMatchObject([{ lastLine: { qty: 2 } }]);
  });

  it('ignores cancelled orders', () => {
    expect(buildGuide([buildOrderOf('bayam', 2, { status: 'cancelled' })])).toEqual([]);
  });

  it('omits a product that is no longer sold', () => {
    expect(buildGuide([buildOrderOf('archived', 2)], ['archived'])).toEqual([]);
  });

  it('lists a favorite that was never ordered last, without usualQty', () => {
    const guide = buildGuide([buildOrderOf('bayam', 2)], ['timun', 'bayam']);

    expect(guide).toMatchObject([{ product: { id: 'bayam' } }, { product: { id: 'timun' }, usualQty: null }]);
  });
});

describe('calculatePriceChangeSen', () => {
  it('compares the last price with the current price of the last ordered quantity', () => {
    const entry = {
      product: buildProduct({ retailPriceSen: 350, wholesalePriceSen: 280, wholesaleMinQty: 10 }),
      orderCount: 3,
      usualQty: 5,
      lastLine: buildOrderLine({ qty: 10, unitPriceSen: 300 }),
    };

    expect(calculatePriceChangeSen(entry, { isApprovedBusiness: true })).toBe(-20);
  });
});
