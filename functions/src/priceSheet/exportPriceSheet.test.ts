import { type Locale, LOCALES } from '@petik/domain';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';

import { createTestBackend } from '../../test/support/testBackend';

async function setUpBackend() {
  const backend = await createTestBackend();
  const staff = await backend.addUser({ role: 'staff' });

  async function exportBase64(locale: Locale): Promise<string> {
    const result = await backend.callFunction('exportPriceSheet', { locale }, staff);
    if (result.kind !== 'ok') throw new Error(`exportPriceSheet returned kind "${result.kind}"`);
    return result.base64;
  }
  return { ...backend, staff, exportBase64 };
}

describe('exportPriceSheet', () => {
  it('lists the active products with their current stock and a blank new stock', async () => {
    const { addProduct, exportBase64 } = await setUpBackend();
    await addProduct({ id: 'bayam', retailPriceSen: 350, wholesalePriceSen: 280, stockQty: 40 });
    await addProduct({ id: 'archived', active: false });

    expect(await readSheet(Buffer.from(await exportBase64('en'), 'base64'))).toEqual([
      ['ID', 'Product', 'Unit', 'Retail price (RM)', 'Wholesale price (RM)', 'Current stock', 'New stock'],
      ['bayam', 'Amaranth', 'kg', 3.5, 2.8, 40, null],
    ]);
  });

  it('keeps text that looks like a formula or a number as text', async () => {
    const { addProduct, exportBase64 } = await setUpBackend();
    await addProduct({ id: '007', names: { en: '=SUM(1,2) <b>&' } });

    const [, productRow] = await readSheet(Buffer.from(await exportBase64('en'), 'base64'));

    expect(productRow?.slice(0, 2)).toEqual(['007', '=SUM(1,2) <b>&']);
  });

  it.each(LOCALES)('never restores sold stock when the %s export is imported', async (locale) => {
    const { addProduct, exportBase64, callFunction, database, staff } = await setUpBackend();
    await addProduct({ id: 'bayam', retailPriceSen: 350, wholesalePriceSen: 280, stockQty: 40 });
    const base64 = await exportBase64(locale);
    await database.products.doc('bayam').update({ stockQty: 10 });

    expect(await callFunction('importPriceSheet', { kind: 'file', base64 }, staff)).toEqual({
      kind: 'ok',
      changes: [{ productId: 'bayam', retailPriceSen: 350, wholesalePriceSen: 280 }],
      errors: [],
      ignoredHeaders: [],
    });
  });
});
