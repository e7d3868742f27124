import { describe, expect, it } from 'vitest';

import type { Product } from '../catalog/productSchema';
import { buildProduct } from '../testing';
import { createFieldEdit } from './fieldEdit';
import { applyProductEdit, createProductEdit } from './productEdit';
import type { ProductFields } from './productFields';

const NOW_MS = 1_000;
const PRODUCT_WITH_BREAK = buildProduct({
  wholesalePriceSen: 280,
  volumeBreaks: [{ minQty: 30, priceSen: 250 }],
});

function applyValues(product: Product, values: Partial<ProductFields>) {
  return applyProductEdit(product, createFieldEdit(product, values), NOW_MS);
}

describe('applyProductEdit', () => {
  it('moves the volume breaks with the wholesale price', () => {
    expect(applyValues(PRODUCT_WITH_BREAK, { wholesalePriceSen: 300 })).toMatchObject({
      product: { volumeBreaks: [{ minQty: 30, priceSen: 270 }] },
    });
  });

  it('keeps volume breaks that are edited together with the wholesale price', () => {
    const volumeBreaks = [{ minQty: 30, priceSen: 290 }];

    expect(applyValues(PRODUCT_WITH_BREAK, { wholesalePriceSen: 300, volumeBreaks })).toMatchObject({
      product: { volumeBreaks },
    });
  });

  it('keeps the volume breaks that a form submits unchanged with a new wholesale price', () => {
    const edit = createProductEdit(PRODUCT_WITH_BREAK, { ...PRODUCT_WITH_BREAK, wholesalePriceSen: 300 });

    expect(applyProductEdit(PRODUCT_WITH_BREAK, edit, NOW_MS)).toMatchObject({
      product: { volumeBreaks: [{ minQty: 30, priceSen: 250 }] },
    });
  });

  it('moves the volume breaks once when an edit is repeated', () => {
    const editedProduct = buildProduct({
      wholesalePriceSen: 300,
      volumeBreaks: [{ minQty: 30, priceSen: 270 }],
    });
    const edit = { values: { wholesalePriceSen: 300 }, replacedValues: { wholesalePriceSen: 280 } };

    expect(applyProductEdit(editedProduct, edit, NOW_MS)).toMatchObject({
      product: { volumeBreaks: [{ minQty: 30, priceSen: 270 }] },
    });
  });

  it('refuses a wholesale price that moves a volume break to zero', () => {
    expect(applyValues(PRODUCT_WITH_BREAK, { wholesalePriceSen: 30 })).toEqual({
      kind: 'invalidTerms',
      problem: 'volumeBreakPriceNotPositive',
    });
  });

  it('names the fields whose replaced value is stale', () => {
    const edit = createFieldEdit(buildProduct({ stockQty: 40 }), { stockQty: 60, retailPriceSen: 400 });

    expect(applyProductEdit(buildProduct({ stockQty: 30 }), edit, NOW_MS)).toEqual({
      kind: 'conflict',
      fields: ['stockQty'],
    });
  });

  it('refuses another unit once the product has been ordered', () => {
    expect(applyValues(buildProduct({ hasOrders: true }), { unit: 'box' })).toEqual({ kind: 'unitLocked' });
  });

  it('allows a stock count below the reserved quantity', () => {
    expect(applyValues(buildProduct({ reservedQty: 10 }), { stockQty: 4 })).toMatchObject({
      product: { stockQty: 4, reservedQty: 10 },
    });
  });

  it.each([
    [41, NOW_MS],
    [39, null],
  ])('for a stock change from 40 to %d sets restockedAt to %s', (stockQty, restockedAt) => {
    expect(applyValues(buildProduct({ stockQty: 40 }), { stockQty })).toMatchObject({
      product: { restockedAt },
    });
  });
});
