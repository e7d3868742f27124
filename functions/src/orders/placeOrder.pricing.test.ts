import { getAvailableQty, type PlaceOrderRequest } from '@petik/domain';
import { describe, expect, it } from 'vitest';

import { buildPlaceOrderRequest, createOrderBackend } from '../../test/support/orderFixtures';

function buildLine(
  qty: number,
  acceptedPriceSen: number,
  productId = 'bayam',
): PlaceOrderRequest['lines'][number] {
  return { productId, qty, acceptedPriceSen };
}

describe('placeOrder pricing and stock', () => {
  it('merges lines of 6 and 4 into one wholesale line for an approved business', async () => {
    const backend = await createOrderBackend();
    const business = await backend.addUser({ businessStatus: 'approved' });

    const orderId = await backend.placeOrder({ lines: [buildLine(6, 280), buildLine(4, 280)] }, business);

    expect(await backend.getOrder(orderId)).toMatchObject({
      tier: 'wholesale',
      buyer: { companyName: 'Restoran Contoh' },
      lines: [{ qty: 10, tier: 'wholesale', retailPriceSen: 350, lineTotalSen: 2800 }],
    });
  });

  it.each([undefined, 'pending', 'rejected'] as const)(
    'charges retail for businessStatus %s, and rejects 280',
    async (businessStatus) => {
      const backend = await createOrderBackend();
      const buyer = await backend.addUser({ businessStatus });

      const result = await backend.callFunction(
        'placeOrder',
        buildPlaceOrderRequest({ lines: [buildLine(10, 280)] }),
        buyer,
      );
      const orderId = await backend.placeOrder({ lines: [buildLine(10, 350)] }, buyer);

      expect(result).toMatchObject({
        changedLines: [{ problems: [{ kind: 'priceChanged', currentPriceSen: 350 }] }],
      });
      expect(await backend.getOrder(orderId)).toMatchObject({ tier: 'retail', subtotalSen: 3500 });
    },
  );

  it.each([
    { qty: 9, unitPriceSen: 350, subtotalSen: 3150 },
    { qty: 10, unitPriceSen: 260, subtotalSen: 2600 },
    { qty: 30, unitPriceSen: 250, subtotalSen: 7500 },
  ])(
    'charges $subtotalSen for $qty with a contract price of 260 and a break of 250 from 30',
    async ({ qty, unitPriceSen, subtotalSen }) => {
      const backend = await createOrderBackend();
      await backend.addProduct({ volumeBreaks: [{ minQty: 30, priceSen: 250 }] });
      const business = await backend.addUser({ businessStatus: 'approved' });
      await backend.database
        .getContractPrices(business.uid)
        .doc('bayam')
        .set({ productId: 'bayam', priceSen: 260 });

      const orderId = await backend.placeOrder({ lines: [buildLine(qty, unitPriceSen)] }, business);

      expect(await backend.getOrder(orderId)).toMatchObject({ subtotalSen });
    },
  );

  it('rounds each line once: two lines of 0.5 kg at 345 make 346', async () => {
    const backend = await createOrderBackend();
    await Promise.all(['a', 'b'].map((id) => backend.addProduct({ id, retailPriceSen: 345, qtyStep: 0.5 })));

    const orderId = await backend.placeOrder({ lines: [buildLine(0.5, 345, 'a'), buildLine(0.5, 345, 'b')] });

    expect(await backend.getOrder(orderId)).toMatchObject({
      lines: [{ lineTotalSen: 173 }, { lineTotalSen: 173 }],
      subtotalSen: 346,
    });
  });

  it('sells the last 0.3 of a stock of 0.7 with 0.4 reserved, leaving exactly 0', async () => {
    const backend = await createOrderBackend();
    await backend.addProduct({ qtyStep: 0.1, stockQty: 0.7, reservedQty: 0.4 });

    const orderId = await backend.placeOrder({ lines: [buildLine(0.3, 350)] });

    const product = await backend.getProduct();
    expect(await backend.getOrder(orderId)).toMatchObject({ subtotalSen: 105 });
    expect(product?.reservedQty).toBe(0.7);
    expect(product && getAvailableQty(product)).toBe(0);
  });

  it.each([
    { qty: 0.25, expected: { changedLines: [{ problems: [{ kind: 'invalidQty', qtyStep: 0.1 }] }] } },
    {
      qty: 0,
      expected: { kind: 'invalidRequest', issues: [{ path: 'lines.0.qty', message: 'notPositive' }] },
    },
  ])('rejects qty $qty for a step of 0.1', async ({ qty, expected }) => {
    const backend = await createOrderBackend();
    await backend.addProduct({ qtyStep: 0.1 });

    const result = await backend.callFunction(
      'placeOrder',
      buildPlaceOrderRequest({ lines: [buildLine(qty, 350)] }),
      backend.buyer,
    );

    expect(result).toMatchObject(expected);
  });

  it('rejects two lines of 25 against a stock of 40, and reserves nothing', async () => {
    const backend = await createOrderBackend();
    const request = buildPlaceOrderRequest({ lines: [buildLine(25, 350), buildLine(25, 350)] });

    const result = await backend.callFunction('placeOrder', request, backend.buyer);

    expect(result).toMatchObject({
      changedLines: [{ problems: [{ kind: 'insufficientStock', maxQty: 40 }] }],
    });
    expect(await backend.getProduct()).toMatchObject({ reservedQty: 0, hasOrders: false });
  });

  it('rejects a product whose supplier is suspended before isVisible has been updated', async () => {
    const backend = await createOrderBackend();
    await backend.database.suppliers.doc('test-farm').update({ vettingStatus: 'suspended' });

    const result = await backend.callFunction('placeOrder', buildPlaceOrderRequest(), backend.buyer);

    expect(result).toMatchObject({
      changedLines: [{ productId: 'bayam', problems: [{ kind: 'unavailable' }] }],
    });
  });

  it('returns every problem at once and writes nothing', async () => {
    const backend = await createOrderBackend();
    await backend.addProduct({ id: 'repriced', retailPriceSen: 400 });
    await backend.addProduct({ id: 'sold-out', stockQty: 0 });
    await backend.addProduct({ id: 'archived', active: false, isVisible: false });
    const lines = ['bayam', 'repriced', 'sold-out', 'archived', 'unknown'].map((productId) =>
      buildLine(1, 350, productId),
    );

    const result = await backend.callFunction(
      'placeOrder',
      buildPlaceOrderRequest({ lines, acceptedDeliveryFeeSen: 500 }),
      backend.buyer,
    );

    expect(result).toEqual({
      kind: 'rejected',
      changedLines: [
        {
          productId: 'repriced',
          problems: [{ kind: 'priceChanged', acceptedPriceSen: 350, currentPriceSen: 400 }],
        },
        { productId: 'sold-out', problems: [{ kind: 'soldOut' }] },
        { productId: 'archived', problems: [{ kind: 'unavailable' }] },
        { productId: 'unknown', problems: [{ kind: 'unavailable' }] },
      ],
      checkoutProblems: [{ kind: 'deliveryFeeChanged', currentDeliveryFeeSen: 800 }],
    });
    expect(await backend.countOrders()).toBe(0);
    expect(await backend.getProduct()).toMatchObject({ reservedQty: 0 });
  });
});
