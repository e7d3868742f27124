import { searchProductIds } from '@petik/domain';
import { useSearchIndex } from '../../../hooks/useSearchIndex';
import { useTranslation } from '../../../i18n';
import { getBuyerTerms, useAppSelector } from '../../../store';
import type { ProductListing } from '../productListing';
import { listResultIds, type SearchFilters } from './searchFilters';

/** Returns the matching product IDs, or null while a query waits for the index. */
export function useSearchResults(
  listing: ProductListing,
  query: string,
  filters: SearchFilters,
): string[] | null {
  const { locale } = useTranslation();
  const searchIndex = useSearchIndex();
  const buyer = useAppSelector((state) => state.buyer);
  const hasQuery = query !== '';
  if (hasQuery && !searchIndex) return null;

  return listResultIds({
    listing,
    matchedIds: hasQuery && searchIndex ? searchProductIds(searchIndex, query) : null,
    filters,
    favoriteProductIds: buyer.favoriteProductIds,
    locale,
    getBuyerTerms: (productId) => getBuyerTerms(buyer, productId),
  });
}
