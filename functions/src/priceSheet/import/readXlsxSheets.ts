import type { SheetCell } from './findHeader';

const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
const ERROR_CELL_TYPE = /(<(?:\w+:)?c\s[^<>]*\bt=)"e"/g;

/** read-excel-file reads a formula error such as `#N/A` as blank. As text, it is reported with its row. */
async function convertErrorCellsToText(bytes: Buffer): Promise<Buffer> {
  const { strFromU8, strToU8, unzipSync, zipSync } = await import('fflate');
  const files = unzipSync(bytes);
  for (const [filePath, content] of Object.entries(files)) {
    if (WORKSHEET_PATH.test(filePath))
      files[filePath] = strToU8(strFromU8(content).replace(ERROR_CELL_TYPE, '$1"str"'));
  }
  return Buffer.from(zipSync(files, { level: 0 }));
}

function convertCell(value: unknown): SheetCell {
  if (typeof value === 'number' || typeof value === 'string') return value;
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'boolean' ? String(value) : '';
}

/** Returns the rows of each sheet, or null when `bytes` is not a readable workbook. */
export async function readXlsxSheets(bytes: Buffer): Promise<SheetCell[][][] | null> {
  const { default: readExcelFile } = await import('read-excel-file/node');
  try {
    const sheets = await readExcelFile(await convertErrorCellsToText(bytes));
    return sheets.map(({ data }) => data.map((row) => row.map(convertCell)));
  } catch {
    return null;
  }
}
