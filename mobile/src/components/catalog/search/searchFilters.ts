import { findReachedTier, getInitialQty, type BuyerTerms, type Locale, type Product } from '@petik/domain';
import { isSoldOut, moveSoldOutLast, sortByName, type ProductListing } from '../productListing';

export const SORT_ORDERS = ['relevance', 'name', 'priceAscending', 'priceDescending'] as const;

export interface SearchFilters {
  categoryId: string | null;
  supplierId: string | null;
  isInStockOnly: boolean;
  isFavoritesOnly: boolean;
  sortOrder: (typeof SORT_ORDERS)[number];
}

export const NO_FILTERS: SearchFilters = {
  categoryId: null,
  supplierId: null,
  isInStockOnly: false,
  isFavoritesOnly: false,
  sortOrder: 'relevance',
};

export function countActiveFilters({
  categoryId,
  supplierId,
  isInStockOnly,
  isFavoritesOnly,
  sortOrder,
}: SearchFilters): number {
  return [
    categoryId !== null,
    supplierId !== null,
    isInStockOnly,
    isFavoritesOnly,
    sortOrder !== 'relevance',
  ].filter(Boolean).length;
}

interface SearchInput {
  listing: ProductListing;
  /** Best match first. Null without a query. */
  matchedIds: string[] | null;
  filters: SearchFilters;
  favoriteProductIds: string[];
  locale: Locale;
  getBuyerTerms: (productId: string) => BuyerTerms;
}

function sortByPrice(products: Product[], { filters, getBuyerTerms }: SearchInput): Product[] {
  const direction = filters.sortOrder === 'priceDescending' ? -1 : 1;
  return products
    .map((product) => {
      const pricing = { product, ...getBuyerTerms(product.id) };
      return { product, priceSen: findReachedTier({ ...pricing, qty: getInitialQty(pricing) }).unitPriceSen };
    })
    .sort((left, right) => direction * (left.priceSen - right.priceSen))
    .map(({ product }) => product);
}

function sortResults(products: Product[], input: SearchInput): Product[] {
  const { sortOrder } = input.filters;
  // The product that the buyer asked for stays first even when it is sold out.
  if (sortOrder === 'relevance') return input.matchedIds ? products : moveSoldOutLast(products);
  return moveSoldOutLast(
    sortOrder === 'name' ? sortByName(products, input.locale) : sortByPrice(products, input),
  );
}

export function listResultIds(input: SearchInput): string[] {
  const { listing, matchedIds, filters } = input;
  const favoriteIds = new Set(input.favoriteProductIds);

  function findMatches(products: Product[]): Product[] {
    const productById = new Map(products.map((product) => [product.id, product]));
    return (matchedIds?.flatMap((productId) => productById.get(productId) ?? []) ?? products).filter(
      (product) =>
        (filters.categoryId === null || product.categoryId === filters.categoryId) &&
        (filters.supplierId === null || product.supplierId === filters.supplierId) &&
        !(filters.isInStockOnly && isSoldOut(product)) &&
        !(filters.isFavoritesOnly && !favoriteIds.has(product.id)),
    );
  }

  return [...sortResults(findMatches(listing.products), input), ...findMatches(listing.addedProducts)].map(
    ({ id }) => id,
  );
}

export function listSuppliers(listing: ProductListing): { id: string; name: string }[] {
  const nameById = new Map(
    [...listing.products, ...listing.addedProducts].map(({ supplierId, supplierName }) => [
      supplierId,
      supplierName,
    ]),
  );
  return Array.from(nameById, ([id, name]) => ({ id, name })).sort((left, right) =>
    left.name.localeCompare(right.name),
  );
}
