import { describe, expect, it } from 'vitest';

import { hasDecimalComma, parseSheetNumber } from './parseSheetNumber';

describe('parseSheetNumber', () => {
  it.each([
    ['RM 3.50', 350],
    ['rm3.5', 350],
    ['3.50 MYR', 350],
    ['RM3.50/kg', 350],
    ['３．５０', 350],
    ['3,50', 350],
    ['1,200.00', 120_000],
    ['1.200,00', 120_000],
    ['1,200', 120_000],
    ['1\u00a0200', 120_000],
    [6.4 * 1.15, 736],
    ['0.00', 'zeroPrice'],
    ['-3.50', 'unreadableNumber'],
    [-3.5, 'unreadableNumber'],
    ['3.50-4.00', 'unreadableNumber'],
    ['12,34.5', 'unreadableNumber'],
    ['3.5O', 'unreadableNumber'],
    ['3.555', 'tooManyDecimals'],
    ['100,000.01', 'numberTooLarge'],
  ])('reads the price %j as %j', (cell, expectedResult) => {
    expect(parseSheetNumber(cell, { field: 'retailPriceSen', usesDecimalCommas: false })).toBe(
      expectedResult,
    );
  });

  it.each([
    ['0', 0],
    ['12.125', 12.125],
    ['1,200', 1200],
    ['RM 40', 'unreadableNumber'],
    ['+20', 'unreadableNumber'],
  ])('reads the stock %j as %j', (cell, expectedResult) => {
    expect(parseSheetNumber(cell, { field: 'stockQty', usesDecimalCommas: false })).toBe(expectedResult);
  });

  it.each(['1,200', '1.200'])('refuses %s in a file that uses decimal commas', (cell) => {
    expect(parseSheetNumber(cell, { field: 'stockQty', usesDecimalCommas: true })).toBe('ambiguousNumber');
  });
});

describe('hasDecimalComma', () => {
  it.each([
    ['3,50', true],
    ['RM 1.200,50', true],
    ['0,125', true],
    ['1,200', false],
    ['1,200.50', false],
  ])('is %s: %s', (cell, expectedResult) => {
    expect(hasDecimalComma(cell)).toBe(expectedResult);
  });
});
