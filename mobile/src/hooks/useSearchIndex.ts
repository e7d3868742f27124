import type { SearchIndex } from '@petik/domain';
import { useEffect, useState } from 'react';

import { useAppSelector } from '../store';
import { getBuiltSearchIndex, loadSearchIndex, selectSearchableProducts } from '../store/searchIndex';

/** Null until the first build finishes. While the names are indexed again, the previous index stays in use. */
export function useSearchIndex(): SearchIndex | null {
  const products = useAppSelector(selectSearchableProducts);
  const [searchIndex, setSearchIndex] = useState(() => getBuiltSearchIndex(products) ?? null);

  useEffect(() => {
    let isCurrent = true;
    void loadSearchIndex(products).then((builtIndex) => isCurrent && setSearchIndex(builtIndex));
    return () => {
      isCurrent = false;
    };
  }, [products]);

  return searchIndex;
}
