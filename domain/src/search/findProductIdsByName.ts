import { getNameKey } from './normalizeName';
import type { SearchIndex } from './searchIndex';

/** Returns the products that have exactly this name or alias, ignoring case, spacing and punctuation. */
export function findProductIdsByName(searchIndex: SearchIndex, name: string): string[] {
  const entries = searchIndex.entriesByNameKey.get(getNameKey(name)) ?? [];
  return [...new Set(entries.map((entry) => entry.productId))];
}
