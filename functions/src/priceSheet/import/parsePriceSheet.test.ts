import { MAX_PRICE_SHEET_BYTES, MAX_PRICE_SHEET_ROW_COUNT } from '@petik/domain';
import { buildProduct } from '@petik/domain/testing';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { parsePriceSheet } from './parsePriceSheet';
import { MAX_INFLATED_BYTES } from './readXlsxSheets';

const PRODUCTS = [
  buildProduct({ id: 'p-tomato', names: { en: 'Tomato', zh: '番茄' }, aliases: ['buah tomato'] }),
  buildProduct({ id: 'p-red', names: { en: 'Red Capsicum' }, aliases: ['capsicum'] }),
  buildProduct({ id: 'p-green', names: { en: 'Green Capsicum' }, aliases: ['capsicum'] }),
  buildProduct({
    id: 'p-mint',
    names: { en: 'Mint' },
    unit: 'bunch',
    wholesalePriceSen: null,
    wholesaleMinQty: null,
  }),
];
const TOMATO_CHANGE = { productId: 'p-tomato', retailPriceSen: 650, stockQty: 40 };

function parseText(text: string) {
  return parsePriceSheet(Buffer.from(text), PRODUCTS);
}

describe('parsePriceSheet', () => {
  it.each([
    ['commas', 'Product,Retail,Stock\nTomato,6.50,40'],
    ['semicolons and decimal commas', 'Product;Retail;Stock\r\nTomato;6,50;40\r\n'],
    ['tabs', 'Product\tRetail\tStock\nTomato\tRM 6.50\t40'],
    ['a byte order mark', '\ufeff"Product",Retail,Stock\nTomato,6.50,40'],
    ['mixed line endings', 'Prices\r\nProduct,Retail,Stock\nTomato,6.50,40\r'],
    ['a title and empty rows', 'Prices, Monday, 11 January\n\nProduct;Retail;Stock\n;;\n\nTomato;6,50;40'],
    ['another column order and case', 'STOCK,retail_price,product name\n40,6.50,TOMATO'],
    ['Malay headers and an alias', 'Nama,Harga Runcit (RM),Stok\nBuah Tomato,6.50,40'],
    ['Chinese headers and name', '品名,零售价（令吉）,库存\n番茄,6.50,40'],
    ['headers in several languages', 'Product / Produk,零售价 Retail,Stock (Stok)\nTomato,6.50,40'],
    ['an ID', 'ID,Retail,Stock\np-tomato,6.50,40'],
    ['a blank cell and a blank row', 'Product,Retail,Wholesale,Stock\nTomato,6.50,,40\nMint,,,'],
    [
      'a heading and a repeated header',
      'Product,Retail,Stock\nFruiting\nProduct,Retail,Stock\nTomato,6.50,40',
    ],
    ['a current stock column', 'Product,Retail,Current stock,New stock\nTomato,6.50,99,40'],
  ])('reads a file with %s', async (_description, text) => {
    expect(await parseText(text)).toEqual({
      kind: 'ok',
      changes: [TOMATO_CHANGE],
      errors: [],
      ignoredHeaders: [],
    });
  });

  it.each([
    ['Tomatoe,6.50', 'unknownProduct'],
    ['capsicum,6.50', 'ambiguousProduct'],
    [',6.50', 'missingProduct'],
    ['Tomato,0', 'zeroPrice'],
    ['Tomato,ask', 'unreadableNumber'],
    ['Tomato,6,50,,', 'extraCells'],
    ['Mint,2.00/kg', 'unitMismatch'],
    ['Mint,2.00,1.50', 'noWholesaleTerms'],
  ])('reports the row "%s" as %s and reads the others', async (rowText, errorCode) => {
    const result = await parseText(`Prices\n\nProduct,Retail,Wholesale,Stock\n${rowText}\nRed Capsicum,16`);

    expect(result).toMatchObject({
      changes: [{ productId: 'p-red', retailPriceSen: 1600 }],
      errors: [{ rowNumber: 4, errorCode }],
    });
  });

  it('applies neither row of a product that appears twice', async () => {
    expect(await parseText('Product,Retail\nTomato,6.50\n番茄,7.00')).toMatchObject({
      changes: [],
      errors: [
        { rowNumber: 2, errorCode: 'duplicateProduct' },
        { rowNumber: 3, errorCode: 'duplicateProduct' },
      ],
    });
  });

  it('reports 1,200 when another row has a decimal comma', async () => {
    expect(await parseText('Product;Retail;Stock\nTomato;;1,200\nMint;2,50;')).toMatchObject({
      errors: [{ rowNumber: 2, errorCode: 'ambiguousNumber', cellText: '1,200' }],
    });
  });

  it('resolves an ambiguous name by the ID beside it', async () => {
    expect(await parseText('ID,Name,Retail\np-red,capsicum,16')).toMatchObject({
      changes: [{ productId: 'p-red' }],
    });
  });

  it('reports an ID and a name of different products', async () => {
    expect(await parseText('ID,Name,Retail\np-red,Tomato,16')).toMatchObject({
      changes: [],
      errors: [{ errorCode: 'productMismatch' }],
    });
  });

  it('names the columns that it does not recognize, and reads nothing from them', async () => {
    expect(await parseText('Product,Retail,Stock (yesterday),Price (sen)\nTomato,6.50,40,650')).toEqual({
      kind: 'ok',
      changes: [{ productId: 'p-tomato', retailPriceSen: 650 }],
      errors: [],
      ignoredHeaders: ['Stock (yesterday)', 'Price (sen)'],
    });
  });

  it('reads the XLSX sheet that has a header, and numbers its rows as the spreadsheet does', async () => {
    const bytes = await writeExcelFile([
      { data: [['Notes']] },
      { data: [[], ['Product', 'Retail', 'Stock'], ['Tomato', 6.5, '40'], [], ['Durian', 30]] },
    ]).toBuffer();

    expect(await parsePriceSheet(bytes, PRODUCTS)).toMatchObject({
      changes: [TOMATO_CHANGE],
      errors: [{ rowNumber: 5, errorCode: 'unknownProduct' }],
    });
  });

  it('reports an XLSX cell whose formula failed', async () => {
    const workbook = await writeExcelFile([
      ['Product', 'Retail'],
      ['Tomato', 6.5],
    ]).toBuffer();
    const files = unzipSync(workbook);
    const sheetPath = 'xl/worksheets/sheet1.xml';
    const sheetXml = strFromU8(files[sheetPath] ?? new Uint8Array());
    files[sheetPath] = strToU8(sheetXml.replace(/<c r="B2".*?<\/c>/, '<c r="B2" t="e"><v>#N/A</v></c>'));

    expect(await parsePriceSheet(Buffer.from(zipSync(files)), PRODUCTS)).toMatchObject({
      errors: [{ rowNumber: 2, errorCode: 'unreadableNumber', cellText: '#N/A' }],
    });
  });

  it('rejects a workbook with two price sheets', async () => {
    const data = [
      ['Product', 'Retail'],
      ['Tomato', 6.5],
    ];
    const bytes = await writeExcelFile([{ data }, { data }]).toBuffer();

    expect(await parsePriceSheet(bytes, PRODUCTS)).toMatchObject({ errorCode: 'multipleSheets' });
  });

  it.each([
    ['UTF-16 text', Buffer.from('\ufeffProduct,Retail', 'utf16le'), 'undecodableFile'],
    ['GBK text', Buffer.from('b7acc7d12c362e3530', 'hex'), 'undecodableFile'],
    ['a truncated XLSX file', Buffer.from('PK\x03\x04truncated'), 'undecodableFile'],
    ['an empty file', Buffer.alloc(0), 'headerNotFound'],
    ['rows without a header', Buffer.from('Tomato,6.50'), 'headerNotFound'],
    ['two retail columns', Buffer.from('Product,Price,Retail\nTomato,6,7'), 'duplicateColumn'],
    ['an unclosed quote', Buffer.from('Product,Retail\n"Tomato,6\nMint,2'), 'malformedQuotes'],
    [
      '5,001 rows',
      Buffer.from(`Product,Retail${'\nMint,2'.repeat(MAX_PRICE_SHEET_ROW_COUNT + 1)}`),
      'tooManyRows',
    ],
    ['more than 2 MB', Buffer.alloc(MAX_PRICE_SHEET_BYTES + 1), 'fileTooLarge'],
  ])('rejects %s', async (_description, bytes, errorCode) => {
    expect(await parsePriceSheet(bytes, PRODUCTS)).toMatchObject({ kind: 'fileRejected', errorCode });
  });
});

it('refuses a small workbook that inflates past the limit', async () => {
  const bytes = zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(MAX_INFLATED_BYTES + 1) }, { level: 1 });

  expect(await parsePriceSheet(Buffer.from(bytes), PRODUCTS)).toMatchObject({ errorCode: 'fileTooLarge' });
});
