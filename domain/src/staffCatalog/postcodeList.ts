const POSTCODE_PATTERN = /^\d{5}$/;
/** A run of digits, with its hyphenated continuation, so that the range `47500-47650` is one entry. */
const ENTRY_PATTERN = /\d+(?: ?[-–] ?\d+)*/g;

/**
 * Finds the postcodes in pasted text, without duplicates, and ignores the words around them. Any other number
 * is reported: a spreadsheet turns `01000` into `1000`, and a range would include postcodes that do not exist.
 */
export function parsePostcodeList(text: string): { postcodes: string[]; invalidEntries: string[] } {
  const entries = [...new Set(text.normalize('NFKC').match(ENTRY_PATTERN))];
  return {
    postcodes: entries.filter((entry) => POSTCODE_PATTERN.test(entry)),
    invalidEntries: entries.filter((entry) => !POSTCODE_PATTERN.test(entry)),
  };
}
