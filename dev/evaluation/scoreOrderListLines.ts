import { buildSearchIndex, parseOrderList, type Product } from '@petik/domain';

import { readOrderListLines } from './evaluationSets';

/** Parses each held-out line alone. A line is wrong when any matched item is not among the expected ones. */
export function scoreOrderListLines(products: Product[]) {
  const searchIndex = buildSearchIndex(products);
  const results = readOrderListLines().map(({ line, expected }) => ({
    line,
    expectedItems: expected === '' ? [] : expected.split('|'),
    matchedItems: parseOrderList({ listText: line, searchIndex, products })
      .filter((parsedLine) => parsedLine.matchStatus === 'matched')
      .map(({ productId, qty }) => `${productId}:${qty}`),
  }));
  const unambiguousResults = results.filter((result) => result.expectedItems.length > 0);
  return {
    unambiguousLineCount: unambiguousResults.length,
    missedLines: unambiguousResults
      .filter(({ expectedItems, matchedItems }) => expectedItems.join() !== matchedItems.join())
      .map((result) => result.line),
    wrongLines: results
      .filter(({ expectedItems, matchedItems }) => matchedItems.some((item) => !expectedItems.includes(item)))
      .map((result) => result.line),
  };
}
