import { replaceNumberWords } from './numberWords';
import { type ListUnit, UNIT_BY_WORD, UNIT_PATTERN } from './unitWords';

/** A quantity as the buyer wrote it. A null `unit` means the product's own unit. */
export interface ListAmount {
  value: number;
  unit: ListUnit | null;
}

/** A price, a grade (`#2`) or a percentage. */
const OTHER_NUMBER = /(?:\brm|[$@#]) ?\d[\d.,]*|\d[\d.,]{0,9} ?(?:rm\b|ringgit|sen\b|[%块塊]|令吉)/g;
/** Only beside a digit: elsewhere `x` is Malay chat shorthand for "not". */
const MULTIPLICATION_SIGN = /(?<![a-z])x(?= ?\d)|(?<=\d)x(?![a-z])/g;
const NUMBER = String.raw`\d+ \d/\d+|\.?\d+(?:[.,/]\d+)*`;
const AMOUNT = new RegExp(`(${NUMBER})(?: ?(${UNIT_PATTERN})( ?(?:半|setengah\\b))?)?`, 'g');

/** Excludes `1,000`, which is a thousand or one, and `.5`, whose dot may be punctuation. */
const DECIMAL = /^\d+(?:\.\d+|,\d{1,2})?$/;
/** Halves and quarters only: any other `a/b` is more likely a date. */
const FRACTION = /^(?:(\d+) )?(1\/2|1\/4|3\/4)$/;
const VALUE_BY_FRACTION: Record<string, number> = { '1/2': 0.5, '1/4': 0.25, '3/4': 0.75 };

function parseNumber(text: string): number | null {
  if (DECIMAL.test(text)) return Number(text.replace(',', '.'));

  const [, wholePart = '0', fraction = ''] = FRACTION.exec(text) ?? [];
  const fractionValue = VALUE_BY_FRACTION[fraction];
  return fractionValue === undefined ? null : Number(wholePart) + fractionValue;
}

function parseAmount([, numberText = '', unitWord = '', trailingHalf]: RegExpMatchArray): ListAmount | null {
  const value = parseNumber(numberText);
  if (value === null) return null;
  return { value: trailingHalf ? value + 0.5 : value, unit: UNIT_BY_WORD.get(unitWord) ?? null };
}

/**
 * Separates an item's amount from its other words. `amount` is null unless the text has exactly one number
 * and that is a quantity, so a range such as `3-4kg` gives none.
 */
export function extractAmount(itemText: string): { amount: ListAmount | null; remainingText: string } {
  const text = replaceNumberWords(itemText.toLowerCase()).replace(MULTIPLICATION_SIGN, ' ');
  const qtyText = text.replace(OTHER_NUMBER, ' ');
  const [firstMatch, secondMatch] = qtyText.matchAll(AMOUNT);
  const isCertain = firstMatch !== undefined && secondMatch === undefined && qtyText === text;
  return {
    amount: isCertain ? parseAmount(firstMatch) : null,
    remainingText: qtyText.replace(AMOUNT, ' '),
  };
}
