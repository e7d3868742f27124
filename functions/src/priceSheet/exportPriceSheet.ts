import {
  getLocalizedText,
  getMalaysiaDate,
  type Locale,
  type OperationResult,
  type Product,
} from '@petik/domain';
import type { Cell } from 'write-excel-file/node';

import type { OperationContext } from '../core/createCallable';
import { UNIT_LABELS } from '../core/unitLabels';
import { readActiveProducts } from './readActiveProducts';
import { type ColumnKind, SHEET_HEADERS } from './sheetHeaders';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The `@` format keeps text such as `=1+1` or `007` as text, even after staff edit the cell. */
function createTextCell(text: string): Cell {
  return { value: text, type: String, format: '@' };
}

function createPriceCell(priceSen: number | null): Cell {
  return priceSen === null ? null : { value: priceSen / 100, type: Number, format: '0.00' };
}

const COLUMNS: { kind: ColumnKind; width: number; createCell: (product: Product, locale: Locale) => Cell }[] =
  [
    { kind: 'productId', width: 24, createCell: ({ id }) => createTextCell(id) },
    {
      kind: 'productName',
      width: 30,
      createCell: ({ names }, locale) => createTextCell(getLocalizedText(names, locale)),
    },
    { kind: 'unit', width: 8, createCell: ({ unit }, locale) => createTextCell(UNIT_LABELS[unit][locale]) },
    {
      kind: 'retailPriceSen',
      width: 20,
      createCell: ({ retailPriceSen }) => createPriceCell(retailPriceSen),
    },
    {
      kind: 'wholesalePriceSen',
      width: 20,
      createCell: ({ wholesalePriceSen }) => createPriceCell(wholesalePriceSen),
    },
    { kind: 'currentStock', width: 14, createCell: ({ stockQty }) => stockQty },
    // Blank, so that importing the file later never restores stock that has been sold since.
    { kind: 'stockQty', width: 14, createCell: () => null },
  ];

export async function exportPriceSheet({
  request: { locale },
  dependencies: { database, getNowMs },
}: OperationContext<'exportPriceSheet'>): Promise<OperationResult<'exportPriceSheet'>> {
  const { default: writeExcelFile } = await import('write-excel-file/node');
  const collator = new Intl.Collator(locale);
  const products = (await readActiveProducts(database)).sort((left, right) =>
    collator.compare(getLocalizedText(left.names, locale), getLocalizedText(right.names, locale)),
  );

  const headerRow = COLUMNS.map(({ kind }): Cell => ({
    value: SHEET_HEADERS[kind][locale],
    fontWeight: 'bold',
  }));
  const productRows = products.map((product) => COLUMNS.map(({ createCell }) => createCell(product, locale)));
  const bytes = await writeExcelFile([headerRow, ...productRows], {
    columns: COLUMNS.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  }).toBuffer();

  return {
    kind: 'ok',
    fileName: `petik-prices-${getMalaysiaDate(getNowMs())}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
    base64: bytes.toString('base64'),
  };
}
