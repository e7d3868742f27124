import type { VettingStatus } from '@petik/domain';
import { buildProduct } from '@petik/domain/testing';
import { expect, it } from 'vitest';

import { createTestBackend } from '../../test/support/testBackend';

async function setUpTest() {
  const backend = await createTestBackend();
  const staff = await backend.addUser({ role: 'staff' });
  await backend.addProduct();
  return {
    ...backend,
    staff,
    setActive: (active: boolean) =>
      backend.callFunction('setProductActive', { productId: 'bayam', active }, staff),
    setStatus: (vettingStatus: VettingStatus) =>
      backend.callFunction('setSupplierStatus', { supplierId: 'test-farm', vettingStatus }, staff),
  };
}

it('hides an archived product and shows it again when restored', async () => {
  const { setActive, getProduct } = await setUpTest();

  await setActive(false);
  expect(await getProduct()).toMatchObject({ active: false, isVisible: false });

  await setActive(true);
  expect(await getProduct()).toMatchObject({ active: true, isVisible: true });
});

it('keeps a restored product hidden while its supplier is suspended', async () => {
  const { setActive, setStatus, getProduct } = await setUpTest();
  await setActive(false);
  await setStatus('suspended');

  await setActive(true);

  expect(await getProduct()).toMatchObject({ active: true, isVisible: false });
});

it('keeps an archived product hidden when its supplier is approved', async () => {
  const { setActive, setStatus, getProduct } = await setUpTest();
  await setStatus('suspended');
  await setActive(false);

  await setStatus('approved');

  expect(await getProduct()).toMatchObject({ isVisible: false });
});

it('hides all 600 products of a suspended supplier in one commit, and no others', async () => {
  const { setStatus, addProduct, database } = await setUpTest();
  await addProduct({ id: 'tomato', supplierId: 'other-farm' });
  const batch = database.firestore.batch();
  for (let index = 1; index < 600; index++) {
    batch.set(database.products.doc(`product-${index}`), buildProduct({ id: `product-${index}` }));
  }
  await batch.commit();

  await setStatus('suspended');

  const hiddenProducts = await database.products.where('isVisible', '==', false).get();
  expect(hiddenProducts.size).toBe(600);
  expect(new Set(hiddenProducts.docs.map(({ updateTime }) => updateTime.valueOf())).size).toBe(1);
});

it('adds a supplier as pending', async () => {
  const { callFunction, staff, database } = await setUpTest();

  await callFunction(
    'saveSupplier',
    { supplierId: 'new-farm', fields: { name: 'New Farm', origin: '' } },
    staff,
  );

  const supplier = (await database.suppliers.doc('new-farm').get()).data();
  expect(supplier).toMatchObject({ vettingStatus: 'pending', vettedAt: null });
});

it('copies an edited supplier to its products and keeps them visible', async () => {
  const { callFunction, staff, getProduct } = await setUpTest();
  const fields = { name: 'Ladang Contoh', origin: 'Johor' };

  await callFunction('saveSupplier', { supplierId: 'test-farm', fields }, staff);

  expect(await getProduct()).toMatchObject({
    supplierName: 'Ladang Contoh',
    supplierOrigin: 'Johor',
    isVisible: true,
  });
});
