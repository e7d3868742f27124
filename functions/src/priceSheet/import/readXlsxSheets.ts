import type { ImportFileErrorCode } from '@petik/domain';

import type { SheetCell } from './findHeader';

/** A full sheet of 5,000 rows inflates to about 3 MB. A file within the upload limit can inflate to 2 GB. */
export const MAX_INFLATED_BYTES = 32 * 1024 * 1024;
const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
const ERROR_CELL_TYPE = /(<(?:\w+:)?c\s[^<>]*\bt=)"e"/g;

async function measureInflatedBytes(bytes: Buffer): Promise<number> {
  const { unzipSync } = await import('fflate');
  let byteCount = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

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

/** Returns the rows of each sheet, or the reason why `bytes` cannot be read. */
export async function readXlsxSheets(bytes: Buffer): Promise<SheetCell[][][] | ImportFileErrorCode> {
  const { default: readExcelFile } = await import('read-excel-file/node');
  try {
    if ((await measureInflatedBytes(bytes)) > MAX_INFLATED_BYTES) return 'fileTooLarge';
    const sheets = await readExcelFile(await convertErrorCellsToText(bytes));
    return sheets.map(({ data }) => data.map((row) => row.map(convertCell)));
  } catch {
    return 'undecodableFile';
  }
}
