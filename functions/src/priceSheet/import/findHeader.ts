import { getNameKey, normalizeName, PRICE_SHEET_FIELDS, type PriceSheetField } from '@petik/domain';

import { type ColumnKind, HEADER_SYNONYMS, SHEET_HEADERS } from '../sheetHeaders';

/** A numeric XLSX cell stays a number, so no separator rule applies to it. */
export type SheetCell = string | number;

export interface SheetHeader {
  rowIndex: number;
  cells: string[];
  productColumnIndexes: number[];
  /** In the order of `PRICE_SHEET_FIELDS`, so a row's first error does not depend on the column order. */
  valueColumns: { field: PriceSheetField; columnIndex: number; isInKilograms: boolean }[];
  ignoredHeaders: string[];
}

const MAX_HEADER_ROW_COUNT = 50;
const KILOGRAM_WORD = /\b(kg|sekilo)\b|公斤/;
const UNIT_WORDS = /\b(rm|myr|ringgit|per unit|per|kg|sekilo)\b|令吉|每?公斤/g;

/** `Retail price (RM/kg)` and `RETAIL_PRICE` have the same key. */
function getHeaderKey(headerText: string): string {
  return getNameKey(normalizeName(headerText).replace(UNIT_WORDS, ''));
}

const COLUMN_KIND_BY_HEADER_KEY = new Map(
  (Object.keys(SHEET_HEADERS) as ColumnKind[]).flatMap((kind) =>
    [...Object.values(SHEET_HEADERS[kind]), ...HEADER_SYNONYMS[kind].split('|')].map(
      (headerText) => [getHeaderKey(headerText), kind] as const,
    ),
  ),
);

/** Also reads a header in several languages, such as `Price / Harga / 价格`, when its parts agree. */
function findColumnKind(headerText: string): ColumnKind | undefined {
  const partKeys = headerText
    .split(/[/\n()（）]|(?<=\p{sc=Han})\s*(?=[a-z])|(?<=[a-z])\s*(?=\p{sc=Han})/iu)
    .map(getHeaderKey)
    .filter((key) => key !== '');
  const partKinds = new Set(partKeys.map((key) => COLUMN_KIND_BY_HEADER_KEY.get(key)));
  const [sharedKind] = partKinds.size === 1 ? partKinds : [];
  return COLUMN_KIND_BY_HEADER_KEY.get(getHeaderKey(headerText)) ?? sharedKind;
}

function readHeader(row: SheetCell[], rowIndex: number): SheetHeader {
  const cells = row.map((cell) => String(cell).trim());
  const header: SheetHeader = {
    rowIndex,
    cells,
    productColumnIndexes: [],
    valueColumns: [],
    ignoredHeaders: [],
  };
  for (const [columnIndex, headerText] of cells.entries()) {
    if (headerText === '') continue;
    const kind = findColumnKind(headerText);
    const field = PRICE_SHEET_FIELDS.find((candidate) => candidate === kind);
    if (field) {
      const isInKilograms = KILOGRAM_WORD.test(normalizeName(headerText));
      header.valueColumns.push({ field, columnIndex, isInKilograms });
    } else if (kind === 'productId' || kind === 'productName') {
      header.productColumnIndexes.push(columnIndex);
    } else if (!kind) {
      header.ignoredHeaders.push(headerText);
    }
  }
  header.valueColumns.sort(
    (left, right) => PRICE_SHEET_FIELDS.indexOf(left.field) - PRICE_SHEET_FIELDS.indexOf(right.field),
  );
  return header;
}

/** The header is the first row that names a product column and a price or stock column. */
export function findHeader(rows: SheetCell[][]): SheetHeader | undefined {
  return rows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .map(readHeader)
    .find((header) => header.productColumnIndexes.length > 0 && header.valueColumns.length > 0);
}
