import { expect, it } from 'vitest';

import { buildProduct } from '../testing';
import { shiftVolumeBreaks, validatePriceTerms } from './priceTermsRules';

it.each([
  [null, { volumeBreaks: [{ minQty: 30, priceSen: 250 }] }],
  [null, { wholesalePriceSen: null, wholesaleMinQty: null }],
  ['fractionalStep', { unit: 'bunch', qtyStep: 0.5 }],
  ['incompleteWholesaleTerms', { wholesaleMinQty: null }],
  ['wholesaleAboveRetail', { retailPriceSen: 350, wholesalePriceSen: 351 }],
  ['thresholdOffStep', { qtyStep: 1, wholesaleMinQty: 10.5 }],
  ['volumeBreakQtyNotRising', { wholesaleMinQty: 10, volumeBreaks: [{ minQty: 10, priceSen: 250 }] }],
  ['volumeBreakPriceNotFalling', { wholesalePriceSen: 280, volumeBreaks: [{ minQty: 30, priceSen: 280 }] }],
  ['volumeBreakPriceNotPositive', { volumeBreaks: [{ minQty: 30, priceSen: 0 }] }],
])('reports %s for %j', (expectedProblem, fields) => {
  expect(validatePriceTerms(buildProduct(fields))).toBe(expectedProblem);
});

it('moves the volume breaks by the same amount as the wholesale price', () => {
  const product = buildProduct({ wholesalePriceSen: 280, volumeBreaks: [{ minQty: 30, priceSen: 250 }] });

  expect(shiftVolumeBreaks(product, 300)).toEqual([{ minQty: 30, priceSen: 270 }]);
});
