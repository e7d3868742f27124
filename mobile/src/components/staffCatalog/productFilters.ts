import { getStockLevel, type Product } from '@petik/domain';

export const STATUS_FILTERS = ['low', 'hidden', 'archived'] as const;

export type ProductFilter =
  { kind: 'all' | (typeof STATUS_FILTERS)[number] } | { kind: 'category'; categoryId: string };

export function matchesProductFilter(product: Product, filter: ProductFilter): boolean {
  switch (filter.kind) {
    case 'all':
      return product.active;
    case 'low':
      return product.active && getStockLevel(product) !== 'inStock';
    case 'hidden':
      return product.active && !product.isVisible;
    case 'archived':
      return !product.active;
    case 'category':
      return product.active && product.categoryId === filter.categoryId;
  }
}
