import {
  type ImportedPriceSheet,
  type ImportResult,
  MAX_PRICE_SHEET_BYTES,
  MAX_PRICE_SHEET_ROW_COUNT,
  type Product,
} from '@petik/domain';

import { createProductResolver } from './createProductResolver';
import type { SheetCell, SheetHeader } from './findHeader';
import { hasDecimalComma } from './parseSheetNumber';
import { isBlankCell, type ParsedSheetRow, parseSheetRow } from './parseSheetRow';
import { createFileError, readTable, type SheetTable } from './readTable';

type NumberedRow = ParsedSheetRow & { rowNumber: number };

function hasDuplicateColumn({ valueColumns }: SheetHeader): boolean {
  return new Set(valueColumns.map(({ field }) => field)).size < valueColumns.length;
}

function isRepeatedHeader(cells: SheetCell[], header: SheetHeader): boolean {
  return header.cells.every(
    (headerText, columnIndex) => String(cells[columnIndex] ?? '').trim() === headerText,
  );
}

function listDataRows({ rows, header }: SheetTable): { rowNumber: number; cells: SheetCell[] }[] {
  return rows.flatMap((cells, rowIndex) =>
    rowIndex <= header.rowIndex || cells.every(isBlankCell) || isRepeatedHeader(cells, header)
      ? []
      : [{ rowNumber: rowIndex + 1, cells }],
  );
}

/** Every row of a product that appears twice is an error, because either row could be the intended one. */
function collectRows(parsedRows: NumberedRow[]): Pick<ImportedPriceSheet, 'changes' | 'errors'> {
  const rowCountByProductId = new Map<string | null, number>();
  for (const { productId } of parsedRows) {
    rowCountByProductId.set(productId, (rowCountByProductId.get(productId) ?? 0) + 1);
  }

  const changes: ImportedPriceSheet['changes'] = [];
  const errors: ImportedPriceSheet['errors'] = [];
  for (const row of parsedRows) {
    const { rowNumber, productText } = row;
    if (row.kind === 'error') {
      errors.push({ rowNumber, productText, errorCode: row.errorCode, cellText: row.cellText });
    } else if (rowCountByProductId.get(row.productId) === 1) {
      changes.push(row.change);
    } else {
      errors.push({ rowNumber, productText, errorCode: 'duplicateProduct', cellText: productText });
    }
  }
  return { changes, errors };
}

/** Reads an XLSX file or delimited UTF-8 text. A row with an error contributes no change. */
export async function parsePriceSheet(bytes: Buffer, products: Product[]): Promise<ImportResult> {
  if (bytes.length > MAX_PRICE_SHEET_BYTES) return createFileError('fileTooLarge');
  const table = await readTable(bytes);
  if (table.kind === 'fileRejected') return table;
  if (hasDuplicateColumn(table.header)) return createFileError('duplicateColumn', table.header.rowIndex + 1);

  const dataRows = listDataRows(table);
  if (dataRows.length > MAX_PRICE_SHEET_ROW_COUNT) return createFileError('tooManyRows');

  const context = {
    table,
    resolveProduct: createProductResolver(products),
    usesDecimalCommas: dataRows.some(({ cells }) => cells.some(hasDecimalComma)),
  };
  const parsedRows = dataRows.flatMap(({ rowNumber, cells }) => {
    const parsedRow = parseSheetRow(cells, context);
    return parsedRow ? [{ ...parsedRow, rowNumber }] : [];
  });
  return { kind: 'ok', ...collectRows(parsedRows), ignoredHeaders: table.header.ignoredHeaders };
}
