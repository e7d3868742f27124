import { getStockLevel, type Locale, type Product } from '@petik/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectCategories, selectProductsById } from '../catalogSlice';
import type { RootState } from '../createStore';
import { selectProductIdsByName } from '../selectProductIdsByName';
import { priceDraftValue } from './draftValues';

export type SheetView = { kind: 'all' | 'changed' | 'lowStock' } | { kind: 'category'; categoryId: string };

export interface SheetFilters {
  query: string;
  view: SheetView;
  supplierId: string | null;
}

export const NO_SHEET_FILTERS: SheetFilters = { query: '', view: { kind: 'all' }, supplierId: null };

/** Products that are not archived, by category and then by name. */
export const selectSheetProducts = createSelector(
  [selectProductIdsByName, selectProductsById, selectCategories],
  (productIds, productById, categories) => {
    const indexByCategoryId = new Map(categories.map(({ id }, index) => [id, index]));
    const getCategoryIndex = ({ categoryId }: Product) =>
      indexByCategoryId.get(categoryId) ?? categories.length;
    return productIds
      .flatMap((productId) => productById[productId] ?? [])
      .filter((product) => product.active)
      .sort((left, right) => getCategoryIndex(left) - getCategoryIndex(right));
  },
);

function hasLowStock(product: Product): boolean {
  return getStockLevel(product) !== 'inStock';
}

export const selectLowStockCount = createSelector(
  [selectSheetProducts],
  (products) => products.filter(hasLowStock).length,
);

export const selectSupplierNameById = createSelector([selectSheetProducts], (products) =>
  Object.fromEntries(products.map(({ supplierId, supplierName }) => [supplierId, supplierName])),
);

/** `matchingProductIds` are the results of the search query, best first, or null without a query. */
export function selectVisibleProductIds(
  state: RootState,
  input: Omit<SheetFilters, 'query'> & { locale: Locale; matchingProductIds: string[] | null },
): string[] {
  const { view, supplierId, locale, matchingProductIds } = input;
  const draft = priceDraftValue.select(state);
  const productById = selectProductsById(state);
  const products = matchingProductIds
    ? matchingProductIds.flatMap((productId) => productById[productId] ?? []).filter(({ active }) => active)
    : selectSheetProducts(state, locale);

  function isInView(product: Product): boolean {
    if (view.kind === 'category') return product.categoryId === view.categoryId;
    if (view.kind === 'changed') return product.id in draft;
    return view.kind === 'all' || hasLowStock(product);
  }

  return products
    .filter((product) => isInView(product) && (supplierId === null || product.supplierId === supplierId))
    .map(({ id }) => id);
}
