import { expandAbbreviations } from './abbreviations';
import { normalizeName, tokenizeName } from './normalizeName';
import { NAME_SOURCES, type NameEntry, type SearchIndex } from './searchIndex';
import { getMaxEditDistance } from './typoTolerance';

export const MAX_SEARCH_QUERY_LENGTH = 100;

interface NameMatch extends NameEntry {
  editDistance: number;
  /** The number of characters by which the name and the query differ in length. */
  lengthDifference: number;
}

/** Among equal matches, the product with more matching names is the one that the query describes. */
function rankNameMatches(matches: NameMatch[]): string[] {
  const matchCountById = new Map<string, number>();
  for (const { productId } of matches)
    matchCountById.set(productId, (matchCountById.get(productId) ?? 0) + 1);
  const getMatchCount = (match: NameMatch) => matchCountById.get(match.productId) ?? 0;

  return matches
    .sort(
      (first, second) =>
        first.editDistance - second.editDistance ||
        NAME_SOURCES.indexOf(first.source) - NAME_SOURCES.indexOf(second.source) ||
        first.lengthDifference - second.lengthDifference ||
        getMatchCount(second) - getMatchCount(first),
    )
    .map((match) => match.productId);
}

/** Completing a name counts as one edit, so that an exact alias outranks the start of a name. */
function findPrefixMatches({ entriesByNameKey }: SearchIndex, queryKey: string): NameMatch[] {
  return [...entriesByNameKey.atPrefix(queryKey)].flatMap(([nameKey, entries]) => {
    const lengthDifference = nameKey.length - queryKey.length;
    const editDistance = Math.min(lengthDifference, 1);
    return entries.map(({ productId, source }) => ({ productId, source, editDistance, lengthDifference }));
  });
}

function findTypoMatches({ entriesByNameKey }: SearchIndex, queryKey: string): NameMatch[] {
  const fuzzyResults = entriesByNameKey.fuzzyGet(queryKey, getMaxEditDistance(queryKey));
  return [...fuzzyResults].flatMap(([nameKey, [entries, editDistance]]) => {
    const lengthDifference = Math.abs(nameKey.length - queryKey.length);
    return entries.map(({ productId, source }) => ({ productId, source, editDistance, lengthDifference }));
  });
}

/** Returns the products that have a name that starts with the query or, unless one equals it, is a typo away. */
function searchWholeNames(searchIndex: SearchIndex, queryKey: string): string[] {
  const typoMatches = searchIndex.entriesByNameKey.has(queryKey)
    ? []
    : findTypoMatches(searchIndex, queryKey);
  return rankNameMatches([...findPrefixMatches(searchIndex, queryKey), ...typoMatches]);
}

/** Returns the products that have every word of `query`, in any order and in any of their names. */
export function searchTerms(
  { termIndex }: SearchIndex,
  query: string,
  { allowTypos = false } = {},
): string[] {
  const results = termIndex.search(normalizeName(query), {
    combineWith: 'AND',
    prefix: true,
    fuzzy: allowTypos && getMaxEditDistance,
  });
  return results.map((result) => String(result.id));
}

/** Returns the products whose whole name is a part of the query (`fresh tomato`), longest name first. */
function searchContainedNames({ entriesByNameKey }: SearchIndex, queryTokens: string[]): string[] {
  const productIds: string[] = [];
  for (let tokenCount = queryTokens.length - 1; tokenCount > 0; tokenCount--) {
    for (let start = 0; start + tokenCount <= queryTokens.length; start++) {
      const entries = entriesByNameKey.get(queryTokens.slice(start, start + tokenCount).join('')) ?? [];
      productIds.push(...entries.map((entry) => entry.productId));
    }
  }
  return productIds;
}

/**
 * Returns product IDs, best match first. A looser stage runs only when the stricter ones find nothing.
 * A blank query, or one longer than MAX_SEARCH_QUERY_LENGTH, has no results.
 */
export function searchProductIds(searchIndex: SearchIndex, query: string): string[] {
  if (query.length > MAX_SEARCH_QUERY_LENGTH) return [];
  const fullQuery = expandAbbreviations(normalizeName(query));
  const queryTokens = tokenizeName(fullQuery);
  if (queryTokens.length === 0) return [];

  const stages = [
    () => [...searchWholeNames(searchIndex, queryTokens.join('')), ...searchTerms(searchIndex, fullQuery)],
    () => searchTerms(searchIndex, fullQuery, { allowTypos: true }),
    () => searchContainedNames(searchIndex, queryTokens),
  ];
  for (const runStage of stages) {
    const productIds = runStage();
    if (productIds.length > 0) return [...new Set(productIds)];
  }
  return [];
}
