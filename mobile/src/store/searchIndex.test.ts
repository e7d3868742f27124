import { buildProduct } from '@petik/domain/testing';

import { createFakeServices, createTestStore } from '../testing';
import { productsReceived } from '.';
import { loadSearchIndex, selectSearchableProducts } from './searchIndex';

async function loadIndexesAroundChange(changes: Parameters<typeof buildProduct>[0]) {
  const store = createTestStore(createFakeServices(), { products: [buildProduct()] });
  const indexBefore = await loadSearchIndex(selectSearchableProducts(store.getState()));
  store.dispatch(productsReceived({ products: [buildProduct(changes)], updatedAt: 0 }));
  return { indexBefore, indexAfter: await loadSearchIndex(selectSearchableProducts(store.getState())) };
}

it('keeps the index through a stock and price change', async () => {
  const { indexBefore, indexAfter } = await loadIndexesAroundChange({ reservedQty: 5, retailPriceSen: 400 });

  expect(indexAfter).toBe(indexBefore);
});

it('rebuilds the index when an alias changes', async () => {
  const { indexBefore, indexAfter } = await loadIndexesAroundChange({ aliases: ['yin choy'] });

  expect(indexAfter).not.toBe(indexBefore);
});
