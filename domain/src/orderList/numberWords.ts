import { UNIT_PATTERN } from './unitWords';

const MALAY_DIGITS = 'satu dua tiga empat lima enam tujuh lapan sembilan'.split(' ');
const CHINESE_DIGITS = [...'一二三四五六七八九'];
const ENGLISH_NUMBERS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

type NumberPhrase = [phrase: string, value: number];

const IRREGULAR_PHRASES: NumberPhrase[] = [
  ['a', 1],
  ['half', 0.5],
  ['half a', 0.5],
  ['quarter', 0.25],
  ['fifteen', 15],
  ['twenty', 20],
  ['thirty', 30],
  ['setengah', 0.5],
  ['stgh', 0.5],
  ['suku', 0.25],
  ['tiga suku', 0.75],
  ['sepuluh', 10],
  ['sebelas', 11],
  ['seratus', 100],
  ['半', 0.5],
  ['两', 2],
  ['兩', 2],
  ['十', 10],
  ['两百', 200],
  ['兩百', 200],
];

function listMalayPhrases(word: string, value: number): NumberPhrase[] {
  return [
    [word, value],
    [`${word} setengah`, value + 0.5],
    [`${word} belas`, value + 10],
    [`${word} puluh`, value * 10],
    [`${word} ratus`, value * 100],
    ...MALAY_DIGITS.map((ones, index): NumberPhrase => [`${word} puluh ${ones}`, value * 10 + index + 1]),
  ];
}

function listChinesePhrases(word: string, value: number): NumberPhrase[] {
  return [
    [word, value],
    [`十${word}`, value + 10],
    [`${word}十`, value * 10],
    [`${word}百`, value * 100],
    ...CHINESE_DIGITS.map((ones, index): NumberPhrase => [`${word}十${ones}`, value * 10 + index + 1]),
  ];
}

const VALUE_BY_PHRASE = new Map<string, number>([
  ...IRREGULAR_PHRASES,
  ...ENGLISH_NUMBERS.map((word, index): NumberPhrase => [word, index + 1]),
  ...MALAY_DIGITS.flatMap((word, index) => listMalayPhrases(word, index + 1)),
  ...CHINESE_DIGITS.flatMap((word, index) => listChinesePhrases(word, index + 1)),
]);

const LATIN_WORDS = new Set([...VALUE_BY_PHRASE.keys()].flatMap((phrase) => phrase.match(/[a-z]+/g) ?? []));
const LATIN_PHRASE = `(?:\\b(?:${[...LATIN_WORDS].join('|')}) ){1,4}`;
const CHINESE_PHRASE = `[${CHINESE_DIGITS.join('')}十百两兩半]{1,5} ?`;
const PHRASE_BEFORE_UNIT = new RegExp(`(?:${LATIN_PHRASE}|${CHINESE_PHRASE})(?=${UNIT_PATTERN})`, 'g');
const MALAY_ONE_PREFIX = /\bse(?=(?:kilo|ikat|biji|kotak|bungkus|pek|paket|batang|tongkol|kati|guni)\b)/g;

/**
 * Rewrites number words as digits: `dua kilo` becomes `2 kilo`, and `seikat` becomes `1 ikat`.
 * Only a phrase before a unit is a number, so the name 四季豆 keeps its 四.
 */
export function replaceNumberWords(text: string): string {
  return text.replace(MALAY_ONE_PREFIX, '1 ').replace(PHRASE_BEFORE_UNIT, (phrase) => {
    const value = VALUE_BY_PHRASE.get(phrase.trim());
    return value === undefined ? phrase : ` ${value} `;
  });
}
