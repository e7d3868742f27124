import { MAX_LIST_LENGTH, MAX_LIST_LINE_COUNT } from '../common';

export type OrderListProblem = 'empty' | 'tooManyLines' | 'tooManyCharacters';

export function splitNonBlankLines(listText: string): string[] {
  return listText.split(/[\r\n\u2028\u2029]/).filter((line) => line.trim() !== '');
}

export function validateOrderListText(listText: string): OrderListProblem | null {
  if (listText.length > MAX_LIST_LENGTH) return 'tooManyCharacters';

  const lineCount = splitNonBlankLines(listText).length;
  if (lineCount === 0) return 'empty';
  return lineCount > MAX_LIST_LINE_COUNT ? 'tooManyLines' : null;
}
