import { type Product, searchProductIds } from '@petik/domain';

import { useSearchIndex } from '../../hooks/useSearchIndex';
import { useTranslation } from '../../i18n';
import { selectProductsById, useAppSelector } from '../../store';
import { selectProductIdsByName } from '../../store/selectProductIdsByName';

/** Lists every product, archived ones included, by name, or the matches for `query` by relevance. */
export function useListedProducts(query: string): Product[] {
  const { locale } = useTranslation();
  const searchIndex = useSearchIndex();
  const productById = useAppSelector(selectProductsById);
  const productIdsByName = useAppSelector((state) => selectProductIdsByName(state, locale));
  const productIds =
    searchIndex && query.trim() !== '' ? searchProductIds(searchIndex, query) : productIdsByName;

  return productIds.flatMap((productId) => productById[productId] ?? []);
}
