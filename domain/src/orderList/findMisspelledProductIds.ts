import type { SearchIndex } from '../search';
import { getNameKey } from '../search/normalizeName';
import { getMaxEditDistance } from '../search/typoTolerance';

const MAX_SHORT_WORD_LENGTH = 5;

/** Ignores what spellings of one word commonly differ in: vowels, doubled letters and a plural `s`. */
function getConsonants(word: string): string {
  return word
    .replace(/s$/, '')
    .replace(/[aeiouy]/g, '')
    .replace(/(.)\1+/g, '$1');
}

/** Another first letter (`ayam merah`, `bayam merah`) or consonant in a short word (`salam`, `salad`) is another word. */
function isPlausibleTypo(name: string, nameKey: string): boolean {
  const shortWords = name.split(' ').filter((word) => word.length <= MAX_SHORT_WORD_LENGTH);
  const hasStrayLetter = shortWords.some((word) => word.length === 1);
  return (
    name[0] === nameKey[0] &&
    !hasStrayLetter &&
    shortWords.every((word) => getConsonants(nameKey).includes(getConsonants(word)))
  );
}

/**
 * Returns the products that have a name or alias within a small typo of the normalized `name`.
 * Generated pinyin is left out, because one letter there gives another Chinese word.
 */
export function findMisspelledProductIds({ entriesByNameKey }: SearchIndex, name: string): string[] {
  const writtenKey = getNameKey(name);
  const productIds = [...entriesByNameKey.fuzzyGet(writtenKey, getMaxEditDistance(writtenKey))]
    .filter(([nameKey]) => isPlausibleTypo(name, nameKey))
    .flatMap(([, [entries]]) => entries)
    .filter((entry) => entry.source !== 'generatedAlias')
    .map((entry) => entry.productId);
  return [...new Set(productIds)];
}
