import { randomUUID } from 'node:crypto';

import { createFieldEdit, type ProductFields } from '@petik/domain';
import { buildSupplier } from '@petik/domain/testing';
import { expect, it } from 'vitest';

import { createTestBackend } from '../../test/support/testBackend';

async function setUpTest() {
  const backend = await createTestBackend();
  const staff = await backend.addUser({ role: 'staff' });
  const openedProduct = await backend.addProduct({ retailPriceSen: 350, stockQty: 40 });
  const saveValues = (values: Partial<ProductFields>, requestId: string = randomUUID()) =>
    backend.callFunction(
      'updateProduct',
      { requestId, productId: 'bayam', edit: createFieldEdit(openedProduct, values) },
      staff,
    );
  return { ...backend, staff, saveValues };
}

it('keeps the stock that packing lowered while staff edited a description', async () => {
  const { saveValues, getProduct, database } = await setUpTest();
  await database.products.doc('bayam').update({ stockQty: 30 });

  await saveValues({ descriptions: { en: 'Picked today' }, stockQty: 40 });

  expect(await getProduct()).toMatchObject({ descriptions: { en: 'Picked today' }, stockQty: 30 });
});

it('saves nothing when one replaced value is stale', async () => {
  const { saveValues, getProduct, database } = await setUpTest();
  await database.products.doc('bayam').update({ stockQty: 30 });

  const result = await saveValues({ retailPriceSen: 400, stockQty: 60 });

  expect(result).toMatchObject({ kind: 'conflict', currentProduct: { stockQty: 30 } });
  expect(await getProduct()).toMatchObject({ retailPriceSen: 350, stockQty: 30 });
});

it('does not let a delayed price edit overwrite a newer price', async () => {
  const { saveValues, getProduct } = await setUpTest();
  await saveValues({ retailPriceSen: 420 });

  expect(await saveValues({ retailPriceSen: 400 })).toMatchObject({ kind: 'conflict' });
  expect(await getProduct()).toMatchObject({ retailPriceSen: 420 });
});

it('does not restore packed stock when a request is retried', async () => {
  const { saveValues, getProduct, database } = await setUpTest();
  await saveValues({ stockQty: 50 }, 'edit-1');
  await database.products.doc('bayam').update({ stockQty: 40 });

  expect(await saveValues({ stockQty: 50 }, 'edit-1')).toEqual({ kind: 'ok' });
  expect(await getProduct()).toMatchObject({ stockQty: 40 });
});

it('applies a field that staff add before they retry', async () => {
  const { saveValues, getProduct } = await setUpTest();
  await saveValues({ stockQty: 50 }, 'edit-1');

  await saveValues({ stockQty: 50, retailPriceSen: 400 }, 'edit-1');

  expect(await getProduct()).toMatchObject({ stockQty: 50, retailPriceSen: 400 });
});

it('records price history for a price edit only', async () => {
  const { saveValues, database } = await setUpTest();
  const listHistory = async () =>
    (await database.getPriceHistory('bayam').get()).docs.map((entry) => entry.data());

  await saveValues({ stockQty: 50 });
  expect(await listHistory()).toEqual([]);

  await saveValues({ retailPriceSen: 400 });
  expect(await listHistory()).toMatchObject([{ date: '2027-01-11', retailPriceSen: 400 }]);
});

it('regenerates the aliases after a rename', async () => {
  const { saveValues, getProduct } = await setUpTest();

  await saveValues({ names: { zh: '芥兰' } });

  expect((await getProduct())?.generatedAliases).toContain('芥蘭');
});

it('hides a product that moves to a suspended supplier', async () => {
  const { saveValues, getProduct, database } = await setUpTest();
  const supplier = buildSupplier({ id: 'other-farm', name: 'Other Farm', vettingStatus: 'suspended' });
  await database.suppliers.doc(supplier.id).set(supplier);

  await saveValues({ supplierId: supplier.id });

  expect(await getProduct()).toMatchObject({ isVisible: false, supplierName: 'Other Farm' });
});

it('refuses a value without the value that it replaces', async () => {
  const { callFunction, staff } = await setUpTest();
  const edit = { values: { stockQty: 10 }, replacedValues: {} };

  const result = await callFunction(
    'updateProduct',
    { requestId: 'edit-1', productId: 'bayam', edit },
    staff,
  );

  expect(result).toMatchObject({ kind: 'invalidRequest' });
});
