import { getNameKey } from './normalizeName';
import type { NameIndex } from './searchIndex';

/** Returns the products that have exactly this name or alias, ignoring case, spacing and punctuation. */
export function findProductIdsByName(nameIndex: NameIndex, name: string): string[] {
  const entries = nameIndex.entriesByNameKey.get(getNameKey(name)) ?? [];
  return [...new Set(entries.map((entry) => entry.productId))];
}
