import { z } from 'zod';

import type { Product } from '../catalog/productSchema';
import { addQty } from '../common/quantity';
import { formatCellValue, readCellText } from './draftCell';
import { PRICE_SHEET_FIELDS, type PriceSheetField, type PriceSheetValues } from './priceSheetChange';
import type { PublicationLine } from './publicationSchema';

/** Holds the text as typed, so that an unreadable number is kept for correction. */
const draftCellSchema = z.object({ text: z.string(), replacedValue: z.number() });

/** One product's unpublished input, stored on the device. */
export const draftRowSchema = z.object({
  cells: z.partialRecord(z.enum(PRICE_SHEET_FIELDS), draftCellSchema),
  isLargeMoveConfirmed: z.boolean(),
});
export type DraftRow = z.infer<typeof draftRowSchema>;

export const EMPTY_DRAFT_ROW: DraftRow = { cells: {}, isLargeMoveConfirmed: false };

export function isDraftRowEmpty(row: DraftRow): boolean {
  return Object.keys(row.cells).length === 0;
}

/**
 * Records `text` as the replacement of `currentValue`. Text that changes nothing clears the cell.
 * A new price withdraws the confirmation of a large move.
 */
export function setDraftCell(
  row: DraftRow,
  { field, text, currentValue }: { field: PriceSheetField; text: string; currentValue: number | null },
): DraftRow {
  const reading = readCellText(field, text);
  const isUnchanged =
    reading.kind === 'blank' || (reading.kind === 'value' && reading.value === currentValue);
  const cells = { ...row.cells };
  if (isUnchanged || currentValue === null) delete cells[field];
  else cells[field] = { text, replacedValue: currentValue };
  return { cells, isLargeMoveConfirmed: field === 'stockQty' && row.isLargeMoveConfirmed };
}

export function mergeImportedValues(row: DraftRow, product: Product, values: PriceSheetValues): DraftRow {
  return PRICE_SHEET_FIELDS.reduce((mergedRow, field) => {
    const value = values[field];
    if (value === undefined) return mergedRow;
    return setDraftCell(mergedRow, {
      field,
      text: formatCellValue(field, value),
      currentValue: product[field],
    });
  }, row);
}

/**
 * Returns what remains of `row` after learning that an earlier attempt published `line`. A delivery that
 * staff edited in between becomes a count, so the published part of it is not added again.
 */
export function subtractPublishedLine(row: DraftRow, line: PublicationLine): DraftRow {
  const { oldValues, newValues, deliveredQty } = line;
  return PRICE_SHEET_FIELDS.reduce((remainingRow, field) => {
    const cell = row.cells[field];
    if (!cell || oldValues[field] === newValues[field]) return remainingRow;
    const reading = readCellText(field, cell.text);
    const text =
      reading.kind === 'delivery' && deliveredQty !== null
        ? formatCellValue(field, addQty(oldValues.stockQty, reading.deliveredQty))
        : cell.text;
    return setDraftCell(remainingRow, { field, text, currentValue: newValues[field] });
  }, row);
}
