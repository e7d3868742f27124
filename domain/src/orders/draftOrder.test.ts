import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { multiplyQty } from '../common/quantity';
import { createCartLine, evaluateCartLine, summarizeCart } from '../pricing';
import {
  buildAddress,
  buildBusinessProfile,
  buildProduct,
  buildServiceArea,
  buildShopSettings,
  buildUser,
  TEST_NOW_MS,
} from '../testing';
import { draftOrder } from './draftOrder';
import { placeOrderRequestSchema } from './placeOrderRequest';

const stepCountArbitrary = fc.integer({ min: 1, max: 60 });

/** A product with valid terms, a quantity that may exceed its stock, and perhaps a contract price. */
const cartItemArbitrary = fc
  .record({
    qtyStep: fc.constantFrom(0.001, 0.05, 0.1, 0.25, 0.5, 1, 5),
    pricesSen: fc.uniqueArray(fc.integer({ min: 1, max: 10_000_000 }), { minLength: 5, maxLength: 5 }),
    thresholdStepCounts: fc.uniqueArray(stepCountArbitrary, { maxLength: 4 }),
    contractPriceSen: fc.option(fc.integer({ min: 1, max: 10_000_000 }), { nil: undefined }),
    stepCount: stepCountArbitrary,
    stockStepCount: fc.integer({ min: 0, max: 600 }),
  })
  .map(({ qtyStep, pricesSen, thresholdStepCounts, contractPriceSen, stepCount, stockStepCount }) => {
    const [retailPriceSen = 1, ...lowerPricesSen] = pricesSen.toSorted((left, right) => right - left);
    const [wholesale, ...volumeBreaks] = thresholdStepCounts
      .toSorted((left, right) => left - right)
      .map((thresholdStepCount, index) => ({
        minQty: multiplyQty(qtyStep, thresholdStepCount),
        priceSen: lowerPricesSen[index] ?? 1,
      }));
    const product = buildProduct({
      qtyStep,
      retailPriceSen,
      wholesalePriceSen: wholesale?.priceSen ?? null,
      wholesaleMinQty: wholesale?.minQty ?? null,
      volumeBreaks,
      stockQty: multiplyQty(qtyStep, stockStepCount),
    });
    return { product, contractPriceSen, qty: multiplyQty(qtyStep, stepCount) };
  });

const cartArbitrary = fc
  .array(cartItemArbitrary, { minLength: 1, maxLength: 8 })
  .map((items) =>
    items.map((item, index) => ({ ...item, product: { ...item.product, id: `product-${index}` } })),
  );

describe('draftOrder', () => {
  it('charges what the cart shows, and rejects the lines that it blocks, for any product, buyer and quantity', () => {
    const businessStatusArbitrary = fc.constantFrom(undefined, 'pending', 'approved', 'rejected');
    const property = fc.property(cartArbitrary, businessStatusArbitrary, (items, businessStatus) => {
      const isApprovedBusiness = businessStatus === 'approved';
      const cart = summarizeCart(
        items.map((item) =>
          evaluateCartLine({
            ...item,
            isApprovedBusiness,
            line: createCartLine({ ...item, isApprovedBusiness }),
          }),
        ),
      );

      const draft = draftOrder({
        request: placeOrderRequestSchema.parse({
          requestId: 'request-1',
          lines: cart.lines.map(({ line }) => ({
            productId: line.productId,
            qty: line.qty,
            acceptedPriceSen: line.priceSenAtAdd,
          })),
          address: buildAddress(),
          acceptedDeliveryFeeSen: 800,
          slotDate: '2027-01-12',
          slotWindow: '07:00-10:00',
          scheduledFor: null,
          note: '',
          paymentMethod: 'cod',
        }),
        reference: 'PK7M4Q2X',
        user: buildUser(),
        businessProfile: businessStatus && buildBusinessProfile({ status: businessStatus }),
        productById: new Map(items.map(({ product }) => [product.id, product])),
        contractPriceSenByProductId: new Map(
          items.flatMap(({ product, contractPriceSen }) =>
            contractPriceSen ? [[product.id, contractPriceSen]] : [],
          ),
        ),
        serviceArea: buildServiceArea({ deliveryFeeSen: 800 }),
        settings: buildShopSettings(),
        openUnpaidOrderCount: 0,
        nowMs: TEST_NOW_MS,
      });

      const changedLines = cart.blockedLines.map(({ line, problems }) => ({
        productId: line.productId,
        problems,
      }));
      const lines = cart.lines.map(({ unitPriceSen, lineTotalSen }) => ({ unitPriceSen, lineTotalSen }));
      expect(draft).toMatchObject(
        changedLines.length > 0
          ? { kind: 'rejected', changedLines }
          : {
              kind: 'ok',
              order: { lines, subtotalSen: cart.subtotalSen, totalSen: cart.acceptedSubtotalSen + 800 },
            },
      );
    });

    fc.assert(property, { seed: 1, numRuns: 1_000 });
  });
});
