import { expect, it } from 'vitest';

import { buildProduct } from '../testing';
import { listLargePriceMoves } from './largePriceMoves';

const OLD_TERMS = buildProduct({ retailPriceSen: 350, wholesalePriceSen: 280, wholesaleMinQty: 10 });

it('lists only the price that moves by more than 50%', () => {
  const moves = listLargePriceMoves(OLD_TERMS, {
    ...OLD_TERMS,
    retailPriceSen: 3500,
    wholesalePriceSen: 300,
  });

  expect(moves).toMatchObject([{ tier: { kind: 'retail', unitPriceSen: 3500 }, oldPriceSen: 350 }]);
});

it('compares an added volume break with the wholesale price', () => {
  const moves = listLargePriceMoves(OLD_TERMS, {
    ...OLD_TERMS,
    volumeBreaks: [{ minQty: 30, priceSen: 25 }],
  });

  expect(moves).toMatchObject([{ tier: { kind: 'volume' }, oldPriceSen: 280 }]);
});

it('compares the wholesale price of a new product with its retail price', () => {
  const moves = listLargePriceMoves(null, { ...OLD_TERMS, wholesalePriceSen: 28 });

  expect(moves).toMatchObject([{ tier: { kind: 'wholesale' }, oldPriceSen: 350 }]);
});

it.each([
  { retailPriceSen: 600, expectedCount: 0 },
  { retailPriceSen: 601, expectedCount: 1 },
  { retailPriceSen: 200, expectedCount: 0 },
  { retailPriceSen: 199, expectedCount: 1 },
])('finds $expectedCount large moves from 400 to $retailPriceSen', ({ retailPriceSen, expectedCount }) => {
  const oldTerms = { ...OLD_TERMS, retailPriceSen: 400 };

  expect(listLargePriceMoves(oldTerms, { ...oldTerms, retailPriceSen })).toHaveLength(expectedCount);
});
