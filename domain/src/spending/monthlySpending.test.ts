import { describe, expect, it } from 'vitest';

import { buildOrder, buildOrderLine } from '../testing';
import { getCountingMonth, summarizeSpending } from './monthlySpending';

describe('getCountingMonth', () => {
  it('takes the month of slotDate, not of placement', () => {
    const order = buildOrder({ createdAt: Date.parse('2027-01-31T12:00Z'), slotDate: '2027-02-01' });

    expect(getCountingMonth(order)).toEqual({ userId: 'test-user', month: '2027-02' });
  });

  it.each([{ status: 'cancelled' as const }, { userId: null }])('is null for an order with %o', (fields) => {
    expect(getCountingMonth(buildOrder(fields))).toBeNull();
  });
});

describe('summarizeSpending', () => {
  it('adds up the order totals, delivery fees included', () => {
    const orders = [buildOrder({ deliveryFeeSen: 800 }), buildOrder({ deliveryFeeSen: 0 })];

    expect(summarizeSpending('2027-01', orders)).toMatchObject({
      orderCount: 2,
      totalSen: 7800,
      savingSen: 0,
    });
  });

  it('counts the packed quantity of a short line, in the saving too', () => {
    const line = buildOrderLine({ qty: 10, packedQty: 9.6, unitPriceSen: 280, retailPriceSen: 350 });

    expect(summarizeSpending('2027-01', [buildOrder({ lines: [line] })])).toMatchObject({
      savingSen: 672,
      topItems: [{ qty: 9.6, totalSen: 2688 }],
    });
  });

  it('merges a product across orders under its newest name', () => {
    const orders = [
      buildOrder({ lines: [buildOrderLine({ qty: 0.1, nameSnapshot: { en: 'New' } })] }),
      buildOrder({ lines: [buildOrderLine({ qty: 0.2, nameSnapshot: { en: 'Old' } })] }),
    ];

    expect(summarizeSpending('2027-01', orders).topItems).toMatchObject([
      { nameSnapshot: { en: 'New' }, qty: 0.3, totalSen: 105 },
    ]);
  });

  it('keeps the five products with the highest amounts', () => {
    const lines = [3, 6, 1, 5, 2, 4].map((qty) => buildOrderLine({ productId: `product-${qty}`, qty }));

    const { topItems } = summarizeSpending('2027-01', [buildOrder({ lines })]);

    expect(topItems.map(({ qty }) => qty)).toEqual([6, 5, 4, 3, 2]);
  });

  it('leaves a product that was not supplied out of the top items', () => {
    const order = buildOrder({ lines: [buildOrderLine({ packedQty: 0 })] });

    expect(summarizeSpending('2027-01', [order]).topItems).toEqual([]);
  });
});
