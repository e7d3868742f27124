import { findProductIdsByName, getNameKey, type SearchIndex, searchProductIds } from '../search';
import { tokenizeName } from '../search/normalizeName';
import { MAX_SEARCH_QUERY_LENGTH, searchTerms } from '../search/searchProductIds';
import { findMisspelledProductIds } from './findMisspelledProductIds';
import type { ListItem } from './readListItems';

export interface ProductMatch {
  /** Set only when the product is certain. */
  productId: string | null;
  candidateProductIds: string[];
  /** The key for saving the buyer's choice. Null when the name alone does not decide the product. */
  nameKey: string | null;
}

function findNamedProductIds(searchIndex: SearchIndex, name: string): string[] {
  const productIds = findProductIdsByName(searchIndex, name);
  return productIds.length > 0 ? productIds : findMisspelledProductIds(searchIndex, name);
}

/** Returns the products that the name and a word of the remark describe together, as in `cili (hijau)`. */
function findRemarkProductIds(searchIndex: SearchIndex, { name, remark }: ListItem): string[] {
  const remarkWords = tokenizeName(remark ?? '');
  return [...new Set(remarkWords.flatMap((word) => searchTerms(searchIndex, `${name} ${word}`)))];
}

export function matchListItem(
  item: ListItem,
  searchIndex: SearchIndex,
  savedProductIdByName: Map<string, string>,
): ProductMatch {
  if (item.name === '' || item.name.length > MAX_SEARCH_QUERY_LENGTH) {
    return { productId: null, candidateProductIds: [], nameKey: null };
  }

  const nameKey = getNameKey(item.name);
  const savedProductId = savedProductIdByName.get(nameKey);
  const namedIds = savedProductId ? [savedProductId] : findNamedProductIds(searchIndex, item.name);
  const candidateProductIds = namedIds.length > 0 ? namedIds : searchProductIds(searchIndex, item.name);
  const productId = namedIds.length === 1 ? (namedIds[0] ?? null) : null;
  const remarkIds = findRemarkProductIds(searchIndex, item);
  const isChangedByRemark = remarkIds.some((remarkId) => remarkId !== productId);

  if (item.isDoubtful || isChangedByRemark) {
    return {
      productId: null,
      candidateProductIds: [...new Set([...remarkIds, ...candidateProductIds])],
      nameKey: null,
    };
  }
  return { productId, candidateProductIds, nameKey };
}
