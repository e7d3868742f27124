const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** `1,200` could mean 1.2 or 1200. */
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

function parseTypedDecimal(text: string, maxFractionDigits: number): number | null {
  const normalizedText = text.normalize('NFKC').trim();
  if (!DECIMAL_PATTERN.test(normalizedText) || AMBIGUOUS_COMMA_PATTERN.test(normalizedText)) return null;
  const value = Number(normalizedText.replace(',', '.'));
  return Number(value.toFixed(maxFractionDigits)) === value ? value : null;
}

/** Reads keypad input such as `2.5` or `2,5`. Returns null for text that is not a quantity. */
export function parseTypedQty(text: string): number | null {
  return parseTypedDecimal(text, 3);
}

/** Reads keypad input in ringgit such as `3.5` or `3,50`. Returns null for text that is not an amount. */
export function parseTypedSen(text: string): number | null {
  const ringgit = parseTypedDecimal(text, 2);
  return ringgit === null ? null : Math.round(ringgit * 100);
}
