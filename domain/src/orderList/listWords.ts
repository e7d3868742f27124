/** Words that never change what is ordered. */
const FILLER_WORDS =
  'please pls plz thanks thx tq of need want send order tolong tlg nak mau mahu hantar bagi ya';
const CHINESE_FILLER_WORDS = '谢谢 謝謝 麻烦 麻煩 给我 給我 我要 请 請 要';

/** Words and signs that may cancel, replace or question an item. `~` is a chat's strikethrough. */
const DOUBT_WORDS = 'no not dont don cancel cancelled remove except without instead if or';
const MALAY_DOUBT_WORDS =
  'tak tidak takde tiada xnak xmau taknak jangan jgn bukan batal kecuali ganti tukar kalau atau';
const DOUBT_SIGNS = '不 别 別 没 沒 取消 换 換 或 如果 ~ \\? < > ❌ ❎ ✖ ☒ 🚫';

function joinAlternatives(...wordLists: string[]): string {
  return wordLists.join(' ').replaceAll(' ', '|');
}

const FILLER = new RegExp(
  `\\b(?:${joinAlternatives(FILLER_WORDS)})\\b|${joinAlternatives(CHINESE_FILLER_WORDS)}`,
  'g',
);
const DOUBT = new RegExp(
  `\\b(?:${joinAlternatives(DOUBT_WORDS, MALAY_DOUBT_WORDS)})\\b|${joinAlternatives(DOUBT_SIGNS)}`,
  'i',
);

export function removeFillerWords(lowerCaseText: string): string {
  return lowerCaseText.replace(FILLER, ' ');
}

export function hasDoubtWord(text: string): boolean {
  return DOUBT.test(text);
}
