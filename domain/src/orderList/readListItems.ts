import { normalizeName } from '../search/normalizeName';
import { cleanLine } from './cleanLine';
import { extractAmount, type ListAmount } from './extractAmount';
import { hasDoubtWord, removeFillerWords } from './listWords';

/** What the buyer wrote for one item, before it is compared with the catalog. */
export interface ListItem {
  sourceText: string;
  name: string;
  amount: ListAmount | null;
  remark: string | null;
  /** The item's line has a word such as `cancel`, which may apply to any item on it. */
  isDoubtful: boolean;
}

/** A comma between digits is a decimal mark, and a separator inside brackets belongs to the remark. */
const ITEM_SEPARATOR = /(?:(?<!\d),|,(?!\d)|[;、。+&和]| dan | and )(?![^()]{0,200}\))/i;
/** Brackets around a digit are not a remark: they may hold the amount or a correction of it. */
const REMARK = /\(([^()\d]*)\)/g;

function readItem(itemText: string, isDoubtful: boolean): ListItem {
  const remarks = [...itemText.matchAll(REMARK)].map(([, remark = '']) => remark.trim());
  const { amount, remainingText } = extractAmount(itemText.replace(REMARK, ' ').replace(/ +/g, ' '));
  return {
    sourceText: itemText.trim(),
    name: normalizeName(removeFillerWords(remainingText)),
    amount,
    remark: remarks.join(' ').trim() || null,
    isDoubtful,
  };
}

/** Returns at least one item. A line is split only when every part has a name, so `tomato, 2kg` is one item. */
export function readListItems(line: string): ListItem[] {
  const text = cleanLine(line);
  const isDoubtful = hasDoubtWord(text);
  const items = text
    .split(ITEM_SEPARATOR)
    .map((itemText) => readItem(itemText, isDoubtful))
    .filter(
      (item) =>
        item.name !== '' || /\d/.test(item.sourceText) || item.amount !== null || item.remark !== null,
    );

  if (items.length > 1 && items.every((item) => item.name !== '')) return items;
  return [{ ...readItem(text, isDoubtful), sourceText: line.trim() }];
}
