import { buildSearchIndexAsync, type SearchableProduct, type SearchIndex } from '@petik/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { selectProducts } from './catalogSelectors';

/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

function haveSameNames(left: SearchableProduct, right: SearchableProduct | undefined): boolean {
  if (left === right) return true;
  return (
    left.id === right?.id &&
    shallowEqual(left.names, right.names) &&
    shallowEqual(left.aliases, right.aliases) &&
    shallowEqual(left.generatedAliases, right.generatedAliases)
  );
}

const reuseWhileNamesMatch = lruMemoize(
  (products: SearchableProduct[]) => products,
  (left: SearchableProduct[], right: SearchableProduct[]) =>
    left.length === right.length && left.every((product, index) => haveSameNames(product, right[index])),
);

/** Keeps its identity through stock and price changes, so that they never rebuild the index. */
export const selectSearchableProducts = createSelector(
  [selectProducts],
  (products) => reuseWhileNamesMatch(products),
  {
    devModeChecks: { identityFunctionCheck: 'never' },
  },
);

// An index is a graph of class instances, so it is kept outside the store.
const builtIndexByProducts = new WeakMap<SearchableProduct[], SearchIndex>();

export const getBuiltSearchIndex = (products: SearchableProduct[]) => builtIndexByProducts.get(products);

/** Builds in time slices, between which the app renders and handles touches. Concurrent callers share a build. */
export const loadSearchIndex = lruMemoize(async (products: SearchableProduct[]): Promise<SearchIndex> => {
  let sliceStartMs = performance.now();
  const searchIndex = await buildSearchIndexAsync(products, async () => {
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStartMs = performance.now();
  });
  builtIndexByProducts.set(products, searchIndex);
  return searchIndex;
});
