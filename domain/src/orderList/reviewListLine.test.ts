import { describe, expect, it } from 'vitest';

import { buildProduct } from '../testing';
import type { ParsedListLine } from './parseOrderList';
import { reviewListLine } from './reviewListLine';

const packed = buildProduct({ id: 'packed', unit: 'g500' });
const bunched = buildProduct({ id: 'bunched', unit: 'bunch' });
const productById = { packed, bunched };

const line: ParsedListLine = {
  lineIndex: 0,
  sourceText: 'bayam 2kg',
  matchStatus: 'ambiguous',
  candidateProductIds: ['packed', 'bunched'],
  amount: { value: 2, unit: 'kg' },
  nameKey: 'bayam',
};

describe('reviewListLine', () => {
  it('converts the written amount to the unit of the chosen product', () => {
    expect(reviewListLine(line, { productId: 'packed' }, productById)).toEqual({
      state: 'ready',
      product: packed,
      qty: 4,
    });
  });

  it('asks for the quantity when the amount does not convert to the chosen product', () => {
    expect(reviewListLine(line, { productId: 'bunched' }, productById).state).toBe('needsQty');
  });

  it('prefers an entered quantity to the written amount', () => {
    expect(reviewListLine(line, { productId: 'packed', qty: 7 }, productById)).toMatchObject({ qty: 7 });
  });

  it('asks for a product when the chosen one has left the catalog', () => {
    expect(reviewListLine(line, { productId: 'archived', qty: 7 }, productById).state).toBe('needsProduct');
  });
});
