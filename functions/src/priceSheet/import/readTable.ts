import type { ImportFileError, ImportFileErrorCode } from '@petik/domain';

import { findHeader, type SheetCell, type SheetHeader } from './findHeader';
import { readXlsxSheets } from './readXlsxSheets';

export interface SheetTable {
  kind: 'table';
  header: SheetHeader;
  /** Every row, including titles and the header. */
  rows: SheetCell[][];
  isCommaSeparated: boolean;
}

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const DELIMITERS = [',', '\t', ';', '|'];

export function createFileError(
  errorCode: ImportFileErrorCode,
  rowNumber: number | null = null,
): ImportFileError {
  return { kind: 'fileRejected', errorCode, rowNumber };
}

async function readXlsxTable(bytes: Buffer): Promise<SheetTable | ImportFileError> {
  const sheets = await readXlsxSheets(bytes);
  if (typeof sheets === 'string') return createFileError(sheets);

  const tables = sheets.flatMap((rows): SheetTable[] => {
    const header = findHeader(rows);
    return header ? [{ kind: 'table', header, rows, isCommaSeparated: false }] : [];
  });
  if (tables.length > 1) return createFileError('multipleSheets');
  return tables[0] ?? createFileError('headerNotFound');
}

function decodeUtf8(bytes: Buffer): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** The delimiter is the one that yields a header; titles and decimal commas mislead Papa Parse's own guess. */
async function readDelimitedTable(bytes: Buffer): Promise<SheetTable | ImportFileError> {
  const { default: Papa } = await import('papaparse');
  const text = decodeUtf8(bytes)?.replace(/\r\n?/g, '\n');
  if (text === undefined) return createFileError('undecodableFile');

  for (const delimiter of DELIMITERS) {
    const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter });
    const header = findHeader(rows);
    if (!header) continue;
    // A stray quote merges the following rows into one cell, so no later row can be trusted.
    const [quoteError] = errors;
    if (quoteError) return createFileError('malformedQuotes', (quoteError.row ?? 0) + 1);
    return { kind: 'table', header, rows, isCommaSeparated: delimiter === ',' };
  }
  return createFileError('headerNotFound');
}

/** Tells XLSX from text by content, because Android's file picker can return a name without an extension. */
export function readTable(bytes: Buffer): Promise<SheetTable | ImportFileError> {
  const isXlsx = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  return isXlsx ? readXlsxTable(bytes) : readDelimitedTable(bytes);
}
