import type { ImportedChange, ImportRowErrorCode } from '@petik/domain';

import type { ProductResolver } from './createProductResolver';
import type { SheetCell } from './findHeader';
import { hasKilogramSuffix, parseSheetNumber } from './parseSheetNumber';
import type { SheetTable } from './readTable';

export type ParsedSheetRow = { productId: string | null; productText: string } & (
  | { kind: 'change'; change: ImportedChange }
  | { kind: 'error'; errorCode: ImportRowErrorCode; cellText: string }
);

const MAX_REPORTED_TEXT_LENGTH = 100;
const SPLIT_NUMBER = /(^|,)\s*(rm\s*)?\d+,\d/i;

function getCellText(cell: SheetCell | undefined): string {
  return String(cell ?? '').trim();
}

export function isBlankCell(cell: SheetCell | undefined): boolean {
  return getCellText(cell) === '';
}

/** An unquoted `3,50` or `1,200` in a comma-separated file shifts every later cell to the wrong column. */
function hasExtraCells(row: SheetCell[], { header, isCommaSeparated }: SheetTable): boolean {
  const extraCells = row.slice(header.cells.length);
  if (!isCommaSeparated || extraCells.length === 0) return false;
  return !extraCells.every(isBlankCell) || SPLIT_NUMBER.test(row.join(','));
}

/** Returns null for a row without a price or stock, such as a category heading. */
export function parseSheetRow(
  row: SheetCell[],
  context: { table: SheetTable; resolveProduct: ProductResolver; usesDecimalCommas: boolean },
): ParsedSheetRow | null {
  const { table, resolveProduct, usesDecimalCommas } = context;
  const filledColumns = table.header.valueColumns.filter(({ columnIndex }) => !isBlankCell(row[columnIndex]));
  if (filledColumns.length === 0) return null;

  const productTexts = table.header.productColumnIndexes
    .map((columnIndex) => getCellText(row[columnIndex]))
    .filter((text) => text !== '');
  const productText = productTexts.join(' · ').slice(0, MAX_REPORTED_TEXT_LENGTH);
  const product = resolveProduct(productTexts);
  const productId = typeof product === 'string' ? null : product.id;

  function createError(errorCode: ImportRowErrorCode, cell: SheetCell = productText): ParsedSheetRow {
    const cellText = getCellText(cell).slice(0, MAX_REPORTED_TEXT_LENGTH);
    return { kind: 'error', productId, productText, errorCode, cellText };
  }

  if (hasExtraCells(row, table)) return createError('extraCells', row.join(','));
  if (typeof product === 'string') return createError(product);

  const change: ImportedChange = { productId: product.id };
  for (const { field, columnIndex, isInKilograms } of filledColumns) {
    const cell = row[columnIndex] ?? '';
    const value = parseSheetNumber(cell, { field, usesDecimalCommas });
    if (typeof value === 'string') return createError(value, cell);
    if ((isInKilograms || hasKilogramSuffix(cell)) && product.unit !== 'kg')
      return createError('unitMismatch', cell);
    if (product[field] === null) return createError('noWholesaleTerms', cell);
    change[field] = value;
  }
  return { kind: 'change', productId, productText, change };
}
