import { describe, expect, it } from 'vitest';

import { createTestBackend } from '../../test/support/testBackend';

async function setUpBusiness() {
  const backend = await createTestBackend();
  const staff = await backend.addUser({ role: 'staff' });
  const { uid } = await backend.addUser({ businessStatus: 'approved' });
  await backend.addProduct({ id: 'bayam', wholesalePriceSen: 280 });
  await backend.addProduct({ id: 'retail-only', wholesalePriceSen: null, wholesaleMinQty: null });
  return {
    setPrice: (productId: string, priceSen: number | null, userId = uid) =>
      backend.callFunction('setContractPrice', { userId, productId, priceSen }, staff),
    listPrices: async () =>
      (await backend.database.getContractPrices(uid).get()).docs.map((price) => price.data()),
  };
}

describe('setContractPrice', () => {
  it('stores one price per business and product', async () => {
    const { setPrice, listPrices } = await setUpBusiness();

    await setPrice('bayam', 260);
    await setPrice('bayam', 250);

    expect(await listPrices()).toEqual([{ productId: 'bayam', priceSen: 250 }]);
  });

  it('removes the price for null', async () => {
    const { setPrice, listPrices } = await setUpBusiness();
    await setPrice('bayam', 250);

    await setPrice('bayam', null);

    expect(await listPrices()).toEqual([]);
  });

  it.each([
    ['bayam', 281, 'aboveWholesalePrice'],
    ['retail-only', 250, 'noWholesaleTerms'],
    ['unknown', 250, 'productNotFound'],
  ])('refuses productId %s at %i sen with %s', async (productId, priceSen, kind) => {
    const { setPrice, listPrices } = await setUpBusiness();

    expect(await setPrice(productId, priceSen)).toEqual({ kind });
    expect(await listPrices()).toEqual([]);
  });

  it('refuses a user without a business profile', async () => {
    const { setPrice } = await setUpBusiness();

    expect(await setPrice('bayam', 250, 'unknown-user')).toEqual({ kind: 'businessNotFound' });
  });
});
