/** `other` is a unit that has no fixed size: a kati is about 605 g in Malaysia and 500 g in China. */
export type ListUnit = 'kg' | 'g' | 'pack' | 'box' | 'bunch' | 'piece' | 'other';

const WORDS_BY_UNIT: [ListUnit, string][] = [
  ['kg', 'kg kgs k kilo kilos kilogram kilograms 公斤 千克'],
  ['g', 'g gm gms gr gram grams 克'],
  ['pack', 'pack packs packet packets pkt pkts pk pck pek paket peket bungkus bks 包'],
  ['box', 'box boxes punnet punnets kotak ktk 盒'],
  ['bunch', 'bunch bunches bundle bundles bdl ikat ikt 把 扎 紮 束'],
  ['piece', 'piece pieces pc pcs nos biji bj tongkol batang btg 个 個 粒 条 條 根 支 颗 顆'],
  ['other', 'kati catty lb lbs dozen dozens bag bags beg sack sacks guni 斤 袋 打'],
  ['other', 'carton cartons ctn crate crates basket baskets bakul raga peti tray trays papan 箱 篮 籃'],
];

export const UNIT_BY_WORD = new Map(
  WORDS_BY_UNIT.flatMap(([unit, words]) => words.split(' ').map((word) => [word, unit] as const)),
);

/** Regular expression source. Longest word first, and never the start of a longer word (`k` in `kailan`). */
export const UNIT_PATTERN = [...UNIT_BY_WORD.keys()]
  .sort((first, second) => second.length - first.length)
  .map((word) => (/^[a-z]/.test(word) ? `${word}(?![a-z])` : word))
  .join('|');
