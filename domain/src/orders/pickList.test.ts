import { describe, expect, it } from 'vitest';

import { buildOrder, buildOrderLine, buildProduct } from '../testing';
import type { Order } from './orderSchema';
import { buildPickList, findSupplyProblems } from './pickList';

function buildOrderOf(id: string, qty: number, overrides: Partial<Order> = {}): Order {
  return buildOrder({ id, lines: [buildOrderLine({ qty })], ...overrides });
}

describe('findSupplyProblems', () => {
  it('gives the stock to the earliest delivery, whichever was placed first', () => {
    const orders = [buildOrderOf('later', 10, { slotDate: '2027-01-14' }), buildOrderOf('sooner', 10)];

    const problems = findSupplyProblems(orders, { bayam: buildProduct({ stockQty: 15.5 }) });

    expect(problems).toEqual({ later: { bayam: { shortQty: 4.5, isHidden: false } } });
  });

  it('ignores a packed order, whose goods have already left the stock', () => {
    const orders = [buildOrderOf('packed', 10, { status: 'packed' })];

    expect(findSupplyProblems(orders, { bayam: buildProduct({ stockQty: 0, isVisible: false }) })).toEqual(
      {},
    );
  });

  it('flags a hidden product that is in stock', () => {
    const problems = findSupplyProblems([buildOrderOf('a', 10)], {
      bayam: buildProduct({ isVisible: false }),
    });

    expect(problems).toEqual({ a: { bayam: { shortQty: 0, isHidden: true } } });
  });
});

describe('buildPickList', () => {
  const dates = { date: '2027-01-12', today: '2027-01-12' };

  it('totals each product by supplier, with its shortfall and its orders', () => {
    const tomato = buildProduct({ id: 'tomato', supplierId: 'hill-farm', supplierName: 'Hill Farm' });
    const openOrders = [
      buildOrderOf('a', 0.1),
      buildOrder({
        id: 'b',
        lines: [buildOrderLine({ qty: 0.2 }), buildOrderLine({ productId: 'tomato', qty: 5 })],
      }),
    ];

    const pickList = buildPickList({
      openOrders,
      productById: { bayam: buildProduct({ stockQty: 0.2 }), tomato },
      ...dates,
    });

    expect(pickList.suppliers).toMatchObject([
      {
        supplierName: 'Test Farm',
        items: [{ totalQty: 0.3, shortQty: 0.1, orders: [{ qty: 0.1 }, { qty: 0.2, shortQty: 0.1 }] }],
      },
      { supplierName: 'Hill Farm', items: [{ totalQty: 5, shortQty: 0 }] },
    ]);
  });

  it('counts overdue orders today, and leaves out packed, unpaid and later ones', () => {
    const openOrders = [
      buildOrderOf('overdue', 1, { slotDate: '2027-01-10' }),
      buildOrderOf('packed', 2, { status: 'packed' }),
      buildOrderOf('unpaid', 4, { paymentStatus: 'pending' }),
      buildOrderOf('later', 8, { slotDate: '2027-01-13' }),
    ];

    const pickList = buildPickList({ openOrders, productById: { bayam: buildProduct() }, ...dates });

    expect(pickList).toMatchObject({
      orderCount: 1,
      awaitingPaymentCount: 1,
      suppliers: [{ items: [{ totalQty: 1 }] }],
    });
  });
});
