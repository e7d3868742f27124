/** Malay chat spellings of the words that start many product names. */
const WORD_BY_ABBREVIATION = new Map([
  ['bwg', 'bawang'],
  ['bwng', 'bawang'],
  ['kcg', 'kacang'],
  ['kcng', 'kacang'],
  ['cdwn', 'cendawan'],
  ['cndwn', 'cendawan'],
  ['pjg', 'panjang'],
  ['pnjg', 'panjang'],
  ['bsr', 'besar'],
  ['kcl', 'kecil'],
]);

export function expandAbbreviations(normalizedText: string): string {
  return normalizedText
    .split(' ')
    .map((word) => WORD_BY_ABBREVIATION.get(word) ?? word)
    .join(' ');
}
