const CIRCLED_OR_KEYCAP_NUMBER = /^\s*(?:[①-⑳]|\d\ufe0f?\u20e3)+/;
const FRACTION_OR_SUPERSCRIPT = /[¼½¾²³]/g;

const DATE = String.raw`\d{1,4}[/.-]\d{1,2}(?:[/.-]\d{2,4})?`;
const TIME = String.raw`\d{1,2}[:.]\d{2}(?::\d{2})?(?: ?(?:am|pm|pg|ptg))?`;
/** A copied message, `[10/01, 23:04] Name:`, or an exported one, `10/01/2027, 23:04 - Name:`. */
const CHAT_HEADER = new RegExp(
  String.raw`^\W{0,2}?(?:\[[^\]]{0,20}${TIME}[^\]]{0,20}\]|${DATE},? ${TIME} -) [^:]{1,60}: ?`,
  'i',
);

/** `1.`, `2)`, `(3)`, `4、` or `5 -`. A digit directly after `.` or `,` is a decimal, and one after `-` a range. */
const LIST_NUMBER = /^[-*•_ ]*(?:\(?\d{1,3} ?(?:[)、]|[.,:](?!\d)|-(?! ?\d))|#\d{1,3} )/;

/** Returns the line in plain characters, without its chat header and its list number. */
export function cleanLine(line: string): string {
  return (
    line
      .replace(CIRCLED_OR_KEYCAP_NUMBER, '')
      // NFKC expands ½ to 1⁄2, which would turn 1½ into 11⁄2.
      .replace(FRACTION_OR_SUPERSCRIPT, ' $&')
      .normalize('NFKC')
      .replaceAll('⁄', '/')
      .replace(/\s+/g, ' ')
      .trim()
      .replace(CHAT_HEADER, '')
      .replace(LIST_NUMBER, '')
      .trim()
  );
}
