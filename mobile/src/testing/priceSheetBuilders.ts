import {
  EMPTY_DRAFT_ROW,
  PRICE_SHEET_FIELDS,
  setDraftCell,
  type PriceSheetField,
  type Product,
} from '@petik/domain';

import { priceDraftValue } from '../store/priceSheet/draftValues';

type CellTexts = Partial<Record<PriceSheetField, string>>;

/** Returns the action that stores a draft, as if staff had typed these texts into each product's cells. */
export function buildDraftAction(...entries: [product: Product, texts: CellTexts][]) {
  const rows = entries.map(([product, texts]) => {
    const row = PRICE_SHEET_FIELDS.reduce(
      (previousRow, field) =>
        setDraftCell(previousRow, { field, text: texts[field] ?? '', currentValue: product[field] }),
      EMPTY_DRAFT_ROW,
    );
    return [product.id, row] as const;
  });
  return priceDraftValue.set(Object.fromEntries(rows));
}
