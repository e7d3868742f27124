import { type ImportRowErrorCode, type PriceSheetField, validateCellValue } from '@petik/domain';

import type { SheetCell } from './findHeader';

const CURRENCY = /^(rm|myr)\s*|\s*(rm|myr|令吉)$/;
const KILOGRAM_SUFFIX = /\s*(\/|per)?\s*(kg|公斤)$/;

/** `1200.5`, `.5`, `1,200.50`, `1 200` */
const DECIMAL_POINT_NUMBER = /^((\d+|[1-9]\d{0,2}([, ]\d{3})+)(\.\d*)?|\.\d+)$/;
/** `3,5`, `1.200,50`, `0,125` */
const DECIMAL_COMMA_NUMBER = /^(\d+|[1-9]\d{0,2}([. ]\d{3})+),\d+$/;
/** `1,200` and `1.200`, which each convention reads differently. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Removes the binary noise of a formula result such as 7.359999999999999. */
const SIGNIFICANT_DIGIT_COUNT = 12;

function normalizeCellText(cell: SheetCell): string {
  return String(cell).normalize('NFKC').trim().toLowerCase();
}

function removeUnits(cell: SheetCell): string {
  return normalizeCellText(cell).replace(KILOGRAM_SUFFIX, '').replace(CURRENCY, '');
}

export function hasKilogramSuffix(cell: SheetCell): boolean {
  return KILOGRAM_SUFFIX.test(normalizeCellText(cell));
}

/** True for a number whose comma cannot be a thousands separator. */
export function hasDecimalComma(cell: SheetCell): boolean {
  const text = removeUnits(cell);
  return DECIMAL_COMMA_NUMBER.test(text) && !DECIMAL_POINT_NUMBER.test(text);
}

function parseDecimal(cell: SheetCell, usesDecimalCommas: boolean): number | ImportRowErrorCode {
  if (typeof cell === 'number') return cell < 0 ? 'unreadableNumber' : cell;
  const text = removeUnits(cell);
  if (usesDecimalCommas && AMBIGUOUS_NUMBER.test(text)) return 'ambiguousNumber';
  if (DECIMAL_POINT_NUMBER.test(text)) return Number(text.replace(/[, ]/g, ''));
  if (DECIMAL_COMMA_NUMBER.test(text)) return Number(text.replace(/[. ]/g, '').replace(',', '.'));
  return 'unreadableNumber';
}

/** Returns sen for a price and a quantity for stock, or the error code. */
export function parseSheetNumber(
  cell: SheetCell,
  { field, usesDecimalCommas }: { field: PriceSheetField; usesDecimalCommas: boolean },
): number | ImportRowErrorCode {
  const isStock = field === 'stockQty';
  if (isStock && CURRENCY.test(normalizeCellText(cell))) return 'unreadableNumber';
  const decimal = parseDecimal(cell, usesDecimalCommas);
  if (typeof decimal === 'string') return decimal;

  const scaledValue = Number((decimal * (isStock ? 1000 : 100)).toPrecision(SIGNIFICANT_DIGIT_COUNT));
  if (!Number.isInteger(scaledValue)) return 'tooManyDecimals';
  const value = isStock ? scaledValue / 1000 : scaledValue;
  return validateCellValue(field, value) ?? value;
}
