const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’‘`]/g;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;
const TOKEN = /[\u3400-\u9fff]|[^\u3400-\u9fff ]+/g;
const HAN_CHARACTER = /[\u3400-\u9fff]/;

/** Returns lower-case words separated by single spaces, without accents, punctuation or full-width forms. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Returns the form in which names are compared. It has no spaces, so `Kai Lan` equals `kailan`. */
export function getNameKey(text: string): string {
  return normalizeName(text).replaceAll(' ', '');
}

/** Returns the normalized words. Chinese has no word spacing, so each Han character is one token. */
export function tokenizeName(text: string): string[] {
  return normalizeName(text).match(TOKEN) ?? [];
}

export function hasHanCharacter(text: string): boolean {
  return HAN_CHARACTER.test(text);
}
