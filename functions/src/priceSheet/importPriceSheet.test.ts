import { expect, it } from 'vitest';

import { createTestBackend } from '../../test/support/testBackend';

it('matches pasted rows against the products that are not archived', async () => {
  const { addUser, addProduct, callFunction } = await createTestBackend();
  await addProduct({ id: 'bayam', names: { ms: 'Bayam' } });
  await addProduct({ id: 'old-bayam', names: { ms: 'Bayam' }, active: false });
  const staff = await addUser({ role: 'staff' });

  const result = await callFunction(
    'importPriceSheet',
    { kind: 'text', text: 'Nama\tHarga\nBayam\t4' },
    staff,
  );

  expect(result).toMatchObject({ changes: [{ productId: 'bayam', retailPriceSen: 400 }], errors: [] });
});
