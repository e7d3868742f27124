import { priceSenSchema, stockQtySchema } from '../common/fieldSchemas';
import { formatSenAsDecimal } from '../common/money';
import { parseTypedQty, parseTypedSen } from '../common/typedNumbers';
import type { PriceSheetField } from './priceSheetChange';

/** Stock text that starts with this is a delivery; other stock text is a count. */
export const DELIVERY_PREFIX = '+';

export type CellProblem = 'unreadableNumber' | 'zeroPrice' | 'numberTooLarge';

export type CellReading =
  | { kind: 'blank' }
  | { kind: 'value'; value: number }
  | { kind: 'delivery'; deliveredQty: number }
  | { kind: 'invalid'; problem: CellProblem };

export function isDeliveryText(text: string): boolean {
  return text.startsWith(DELIVERY_PREFIX);
}

export function removeDeliveryPrefix(text: string): string {
  return isDeliveryText(text) ? text.slice(DELIVERY_PREFIX.length) : text;
}

export function formatCellValue(field: PriceSheetField, value: number | null): string {
  if (value === null) return '';
  return field === 'stockQty' ? String(value) : formatSenAsDecimal(value);
}

/** Checks the range of a non-negative value of valid precision. */
export function validateCellValue(field: PriceSheetField, value: number): CellProblem | null {
  if (field !== 'stockQty' && value === 0) return 'zeroPrice';
  const schema = field === 'stockQty' ? stockQtySchema : priceSenSchema;
  return schema.safeParse(value).success ? null : 'numberTooLarge';
}

export function readCellText(field: PriceSheetField, text: string): CellReading {
  const isDelivery = field === 'stockQty' && isDeliveryText(text);
  const numberText = isDelivery ? removeDeliveryPrefix(text) : text;
  if (numberText.trim() === '') return { kind: 'blank' };

  const value = field === 'stockQty' ? parseTypedQty(numberText) : parseTypedSen(numberText);
  if (value === null) return { kind: 'invalid', problem: 'unreadableNumber' };
  const problem = validateCellValue(field, value);
  if (problem) return { kind: 'invalid', problem };

  if (!isDelivery) return { kind: 'value', value };
  return value === 0 ? { kind: 'blank' } : { kind: 'delivery', deliveredQty: value };
}
