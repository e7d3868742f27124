import { expect, it } from 'vitest';

import { buildProduct } from '../testing';
import { listLargeTierMoves } from './tierMoves';

const OLD_TERMS = buildProduct({ retailPriceSen: 350, wholesalePriceSen: 280, wholesaleMinQty: 10 });

it('lists only the price that moves by more than 50%', () => {
  const moves = listLargeTierMoves(OLD_TERMS, { ...OLD_TERMS, retailPriceSen: 3500, wholesalePriceSen: 300 });

  expect(moves).toMatchObject([{ tier: { kind: 'retail', unitPriceSen: 3500 }, oldPriceSen: 350 }]);
});

it('compares an added volume break with the wholesale price', () => {
  const moves = listLargeTierMoves(OLD_TERMS, { ...OLD_TERMS, volumeBreaks: [{ minQty: 30, priceSen: 25 }] });

  expect(moves).toMatchObject([{ tier: { kind: 'volume' }, oldPriceSen: 280 }]);
});

it('compares the wholesale price of a new product with its retail price', () => {
  const moves = listLargeTierMoves(null, { ...OLD_TERMS, wholesalePriceSen: 28 });

  expect(moves).toMatchObject([{ tier: { kind: 'wholesale' }, oldPriceSen: 350 }]);
});
