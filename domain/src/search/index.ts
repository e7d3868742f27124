export { findProductIdsByName } from './findProductIdsByName';
export { getNameKey, normalizeName } from './normalizeName';
export {
  buildNameIndex,
  buildSearchIndex,
  buildSearchIndexAsync,
  type SearchableProduct,
  type SearchIndex,
} from './searchIndex';
export { MAX_SEARCH_QUERY_LENGTH, searchProductIds } from './searchProductIds';
