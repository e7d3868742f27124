import { productFieldsSchema, type ProductFields } from '@petik/domain';
import { buildProduct, buildSupplier, TEST_NOW_MS } from '@petik/domain/testing';
import { expect, it } from 'vitest';

import { createTestBackend } from '../../test/support/testBackend';

async function setUpTest() {
  const backend = await createTestBackend();
  const staff = await backend.addUser({ role: 'staff' });
  const defaultFields = productFieldsSchema.strip().parse(buildProduct());
  const createProduct = (fields: Partial<ProductFields> = {}) =>
    backend.callFunction(
      'createProduct',
      { productId: 'bayam', fields: { ...defaultFields, ...fields } },
      staff,
    );
  return { ...backend, createProduct };
}

it('creates a visible product with its supplier fields and generated aliases', async () => {
  const { createProduct, getProduct } = await setUpTest();

  expect(await createProduct({ names: { zh: '苋菜', en: ' ' } })).toEqual({ kind: 'ok' });

  expect(await getProduct()).toEqual(
    buildProduct({ names: { zh: '苋菜' }, generatedAliases: ['莧菜', 'xian cai'], restockedAt: TEST_NOW_MS }),
  );
});

it('starts the price history on the Malaysian date', async () => {
  const { createProduct, database } = await setUpTest();

  await createProduct({ retailPriceSen: 350 });

  const entry = await database.getPriceHistory('bayam').doc('2027-01-11').get();
  expect(entry.data()).toMatchObject({ date: '2027-01-11', retailPriceSen: 350 });
});

it('hides the product of a pending supplier', async () => {
  const { createProduct, getProduct, database } = await setUpTest();
  await database.suppliers.doc('new-farm').set(buildSupplier({ id: 'new-farm', vettingStatus: 'pending' }));

  await createProduct({ supplierId: 'new-farm' });

  expect(await getProduct()).toMatchObject({ active: true, isVisible: false });
});

it('keeps the reservations when the request is repeated', async () => {
  const { createProduct, getProduct, database } = await setUpTest();
  await createProduct();
  await database.products.doc('bayam').update({ reservedQty: 5 });

  expect(await createProduct()).toEqual({ kind: 'ok' });

  expect(await getProduct()).toMatchObject({ reservedQty: 5 });
});

it('reports a conflict when productId exists with other values', async () => {
  const { createProduct } = await setUpTest();
  await createProduct({ stockQty: 40 });

  expect(await createProduct({ stockQty: 50 })).toMatchObject({
    kind: 'conflict',
    currentProduct: { stockQty: 40 },
  });
});

it.each<[Partial<ProductFields>, object]>([
  [{ wholesalePriceSen: 400 }, { kind: 'invalidTerms', problem: 'wholesaleAboveRetail' }],
  [{ categoryId: 'missing' }, { kind: 'categoryNotFound' }],
  [{ supplierId: 'missing' }, { kind: 'supplierNotFound' }],
  [{ names: { en: ' ' } }, { kind: 'invalidRequest' }],
  [{ retailPriceSen: 0 }, { kind: 'invalidRequest' }],
  [{ imageUrls: ['https://example.com/photo.webp'] }, { kind: 'invalidRequest' }],
])('refuses %j', async (fields, expectedResult) => {
  const { createProduct, getProduct } = await setUpTest();

  expect(await createProduct(fields)).toMatchObject(expectedResult);
  expect(await getProduct()).toBeUndefined();
});
