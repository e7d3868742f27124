import { expect, it } from 'vitest';

import { createTestBackend } from '../../test/support/testBackend';

async function setUpTest() {
  const backend = await createTestBackend();
  const staff = await backend.addUser({ role: 'staff' });
  return {
    ...backend,
    staff,
    saveCategory: (categoryId: string, name = categoryId) =>
      backend.callFunction(
        'saveCategory',
        { categoryId, fields: { names: { en: name }, imageUrl: null } },
        staff,
      ),
    listNames: async () =>
      (await backend.database.categories.orderBy('sortOrder').get()).docs.map(
        (snapshot) => snapshot.data().names.en,
      ),
  };
}

it('adds a category last, once, when the request is repeated', async () => {
  const { saveCategory, listNames } = await setUpTest();

  await saveCategory('herbs');
  await saveCategory('herbs');

  expect(await listNames()).toEqual(['Leafy greens', 'herbs']);
});

it('keeps the position of a renamed category', async () => {
  const { saveCategory, listNames } = await setUpTest();
  await saveCategory('herbs');

  await saveCategory('leafy', 'Greens');

  expect(await listNames()).toEqual(['Greens', 'herbs']);
});

it('reorders, skipping deleted categories and appending omitted ones', async () => {
  const { saveCategory, listNames, callFunction, staff } = await setUpTest();
  await saveCategory('herbs');
  await saveCategory('roots');

  await callFunction('reorderCategories', { categoryIds: ['roots', 'deleted', 'leafy'] }, staff);

  expect(await listNames()).toEqual(['roots', 'Leafy greens', 'herbs']);
});

it('deletes an empty category', async () => {
  const { listNames, callFunction, staff } = await setUpTest();

  await callFunction('deleteCategory', { categoryId: 'leafy' }, staff);

  expect(await listNames()).toEqual([]);
});

it('refuses to delete a category that holds an archived product', async () => {
  const { addProduct, callFunction, staff } = await setUpTest();
  await addProduct({ categoryId: 'leafy', active: false });

  expect(await callFunction('deleteCategory', { categoryId: 'leafy' }, staff)).toEqual({
    kind: 'categoryInUse',
  });
});
