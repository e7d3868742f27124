import { describe, expect, it } from 'vitest';

import type { Product } from '../catalog/productSchema';
import { buildProduct } from '../testing/builders';
import { type DraftRow, EMPTY_DRAFT_ROW, setDraftCell } from './draftRow';
import { PRICE_SHEET_FIELDS, type PriceSheetField } from './priceSheetChange';
import { reviewDraftRow } from './reviewDraftRow';

const product = buildProduct({ retailPriceSen: 400, wholesalePriceSen: 280, stockQty: 40 });

function buildRow(
  texts: Partial<Record<PriceSheetField, string>>,
  typedProduct: Product = product,
): DraftRow {
  return PRICE_SHEET_FIELDS.reduce(
    (row, field) => setDraftCell(row, { field, text: texts[field] ?? '', currentValue: typedProduct[field] }),
    EMPTY_DRAFT_ROW,
  );
}

describe('reviewDraftRow', () => {
  it('sends only the typed cells, each with the value that it replaces', () => {
    const { change, problem } = reviewDraftRow(product, buildRow({ retailPriceSen: '4,5' }));

    expect(change).toMatchObject({ deliveredQty: null });
    expect(change.values).toEqual({ retailPriceSen: 450 });
    expect(change.replacedValues).toEqual({ retailPriceSen: 400 });
    expect(problem).toBeNull();
  });

  it.each([
    { text: '6.00', expectedProblem: null },
    { text: '2.00', expectedProblem: null },
    { text: '6.01', expectedProblem: { kind: 'unconfirmedLargeMove' } },
    { text: '1.99', expectedProblem: { kind: 'unconfirmedLargeMove' } },
  ])('needs confirmation only beyond 50%: 4.00 to $text', ({ text, expectedProblem }) => {
    const retailProduct = { ...product, wholesalePriceSen: null, wholesaleMinQty: null };

    expect(reviewDraftRow(retailProduct, buildRow({ retailPriceSen: text })).problem).toEqual(
      expectedProblem,
    );
  });

  it('accepts a confirmed large move', () => {
    const row = { ...buildRow({ retailPriceSen: '40' }), isLargeMoveConfirmed: true };

    expect(reviewDraftRow(product, row).problem).toBeNull();
  });

  it('moves the volume breaks with the wholesale price', () => {
    const breakProduct = { ...product, volumeBreaks: [{ minQty: 30, priceSen: 250 }] };

    const { line } = reviewDraftRow(breakProduct, buildRow({ wholesalePriceSen: '3.00' }));

    expect(line.newValues.volumeBreaks).toEqual([{ minQty: 30, priceSen: 270 }]);
  });

  it('needs confirmation when only a volume break moves by more than 50%', () => {
    const breakProduct = { ...product, volumeBreaks: [{ minQty: 30, priceSen: 200 }] };

    const { largeMoves } = reviewDraftRow(breakProduct, buildRow({ wholesalePriceSen: '1.50' }));

    expect(largeMoves).toEqual([
      { tier: { kind: 'volume', minQty: 30, unitPriceSen: 70 }, oldPriceSen: 200 },
    ]);
  });

  it('blocks a wholesale price above the retail price', () => {
    const { problem } = reviewDraftRow(product, buildRow({ wholesalePriceSen: '4.10' }));

    expect(problem).toEqual({ kind: 'invalidTerms', problem: 'wholesaleAboveRetail' });
  });

  it.each([
    { text: '0', expectedProblem: 'zeroPrice' },
    { text: '4.555', expectedProblem: 'unreadableNumber' },
    { text: '100000.01', expectedProblem: 'numberTooLarge' },
  ])('blocks the price $text as $expectedProblem', ({ text, expectedProblem }) => {
    const { problem } = reviewDraftRow(product, buildRow({ retailPriceSen: text }));

    expect(problem).toEqual({ kind: 'invalidCell', field: 'retailPriceSen', problem: expectedProblem, text });
  });

  it('reports a conflict when the stock changed after the count was typed', () => {
    const { problem } = reviewDraftRow({ ...product, stockQty: 30 }, buildRow({ stockQty: '55' }));

    expect(problem).toEqual({ kind: 'conflict', fields: ['stockQty'] });
  });

  it('adds a delivery to the current stock without a conflict', () => {
    const { line, problem } = reviewDraftRow({ ...product, stockQty: 30 }, buildRow({ stockQty: '+20.5' }));

    expect(line.newValues.stockQty).toBe(50.5);
    expect(problem).toBeNull();
  });

  it('blocks a delivery that takes the stock past its limit', () => {
    expect(reviewDraftRow(product, buildRow({ stockQty: '+999999' })).problem).toEqual({
      kind: 'stockTooLarge',
    });
  });
});
