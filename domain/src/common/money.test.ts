import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { MAX_LINE_QTY, MAX_UNIT_PRICE_SEN } from './limits';
import { calculateLineTotalSen, sumSen } from './money';

it('charges 123 sen for 0.35 kg at 350, where floating point gives 122', () => {
  expect(calculateLineTotalSen(0.35, 350)).toBe(123);
});

it('rounds each line before the subtotal', () => {
  const lineTotalSen = calculateLineTotalSen(0.5, 345);

  expect([lineTotalSen, sumSen([lineTotalSen, lineTotalSen])]).toEqual([173, 346]);
});

it('equals exact half-up rounding for every quantity and price within the limits', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: MAX_LINE_QTY * 1000 }),
      fc.integer({ min: 1, max: MAX_UNIT_PRICE_SEN }),
      (thousandths, unitPriceSen) => {
        const expectedSen = (BigInt(thousandths) * BigInt(unitPriceSen) + 500n) / 1000n;

        expect(calculateLineTotalSen(thousandths / 1000, unitPriceSen)).toBe(Number(expectedSen));
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
