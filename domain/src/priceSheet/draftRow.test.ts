import { describe, expect, it } from 'vitest';

import { buildProduct } from '../testing/builders';
import {
  type DraftRow,
  EMPTY_DRAFT_ROW,
  mergeImportedValues,
  setDraftCell,
  subtractPublishedLine,
} from './draftRow';
import { createPublicationLine } from './publicationSchema';

const product = buildProduct({ retailPriceSen: 350, wholesalePriceSen: 280, stockQty: 40 });
const confirmedRow: DraftRow = {
  cells: { retailPriceSen: { text: '35', replacedValue: 350 } },
  isLargeMoveConfirmed: true,
};

describe('setDraftCell', () => {
  it.each(['', '3.5', '3,50'])('clears the cell for "%s" when the price is 3.50', (text) => {
    expect(setDraftCell(confirmedRow, { field: 'retailPriceSen', text, currentValue: 350 }).cells).toEqual(
      {},
    );
  });

  it('keeps a stock count of zero', () => {
    const row = setDraftCell(EMPTY_DRAFT_ROW, { field: 'stockQty', text: '0', currentValue: 40 });

    expect(row.cells).toEqual({ stockQty: { text: '0', replacedValue: 40 } });
  });

  it('withdraws the confirmation when a price is edited', () => {
    const row = setDraftCell(confirmedRow, { field: 'retailPriceSen', text: '350', currentValue: 350 });

    expect(row.isLargeMoveConfirmed).toBe(false);
  });

  it('keeps the confirmation when the stock is edited', () => {
    const row = setDraftCell(confirmedRow, { field: 'stockQty', text: '50', currentValue: 40 });

    expect(row.isLargeMoveConfirmed).toBe(true);
  });
});

describe('mergeImportedValues', () => {
  it('keeps typed cells that the import leaves blank, and skips values equal to the current ones', () => {
    const row = mergeImportedValues(confirmedRow, product, { wholesalePriceSen: 280, stockQty: 55 });

    expect(row.cells).toEqual({
      retailPriceSen: { text: '35', replacedValue: 350 },
      stockQty: { text: '55', replacedValue: 40 },
    });
  });
});

describe('subtractPublishedLine', () => {
  const line = createPublicationLine({
    previousProduct: product,
    product: { ...product, retailPriceSen: 400, stockQty: 60 },
    deliveredQty: 20,
  });

  function buildRow(retailText: string, stockText: string): DraftRow {
    const cells = {
      retailPriceSen: { text: retailText, replacedValue: 350 },
      stockQty: { text: stockText, replacedValue: 40 },
    };
    return { cells, isLargeMoveConfirmed: false };
  }

  it('clears the cells that were published', () => {
    expect(subtractPublishedLine(buildRow('4', '+20'), line).cells).toEqual({});
  });

  it('keeps a price edited since, as a replacement of the published price', () => {
    expect(subtractPublishedLine(buildRow('4.20', '+20'), line).cells).toEqual({
      retailPriceSen: { text: '4.20', replacedValue: 400 },
    });
  });

  it('turns a delivery corrected from 20 to 25 into a count of 65', () => {
    expect(subtractPublishedLine(buildRow('4', '+25'), line).cells).toEqual({
      stockQty: { text: '65', replacedValue: 60 },
    });
  });
});
