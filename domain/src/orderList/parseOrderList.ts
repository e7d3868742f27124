import type { Product } from '../catalog';
import type { SearchIndex } from '../search';
import { convertAmountToQty } from './convertAmountToQty';
import type { ListAmount } from './extractAmount';
import { matchListItem } from './matchListItem';
import { splitNonBlankLines } from './orderListLimits';
import { type ListItem, readListItems } from './readListItems';

const MAX_CANDIDATE_COUNT = 6;

export interface ParsedListLine {
  /** The index among the non-blank lines. The items of one line share it. */
  lineIndex: number;
  sourceText: string;
  matchStatus: 'matched' | 'ambiguous' | 'unmatched';
  /** Also set on an ambiguous line when only its quantity is in doubt. */
  productId?: string;
  qty?: number;
  candidateProductIds: string[];
  remark?: string;
  /** For `convertAmountToQty`, once the buyer has chosen a product. */
  amount: ListAmount | null;
  /** The key for `savedProductIdByName`. Null when a choice for this line must not be saved. */
  nameKey: string | null;
}

interface OrderListInput {
  listText: string;
  searchIndex: SearchIndex;
  products: Product[];
  savedProductIdByName?: Record<string, string>;
}

function getMatchStatus(qty: number | null, candidateCount: number): ParsedListLine['matchStatus'] {
  if (qty !== null) return 'matched';
  return candidateCount > 0 ? 'ambiguous' : 'unmatched';
}

/** Returns at least one result per non-blank line, in order. Check the text with `validateOrderListText` first. */
export function parseOrderList(input: OrderListInput): ParsedListLine[] {
  const { listText, searchIndex, products, savedProductIdByName = {} } = input;
  const productById = new Map(products.map((product) => [product.id, product]));
  const savedProductIds = new Map(
    Object.entries(savedProductIdByName).filter(([, id]) => productById.has(id)),
  );

  function parseItem(item: ListItem, lineIndex: number): ParsedListLine {
    const match = matchListItem(item, searchIndex, savedProductIds);
    const product = match.productId === null ? undefined : productById.get(match.productId);
    const qty = product ? convertAmountToQty(item.amount, product) : null;
    const candidateProductIds = match.candidateProductIds
      .filter((productId) => productById.has(productId))
      .slice(0, MAX_CANDIDATE_COUNT);
    return {
      lineIndex,
      sourceText: item.sourceText,
      matchStatus: getMatchStatus(qty, candidateProductIds.length),
      productId: product?.id,
      qty: qty ?? undefined,
      candidateProductIds,
      remark: item.remark ?? undefined,
      amount: item.amount,
      nameKey: match.nameKey,
    };
  }

  return splitNonBlankLines(listText).flatMap((line, lineIndex) =>
    readListItems(line).map((item) => parseItem(item, lineIndex)),
  );
}
