import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { addQty, isStepMultiple, roundDownToStep, subtractQty, sumQty } from './quantity';

const qtyArbitrary = fc.integer({ min: 1, max: 10_000_000 }).map((thousandths) => thousandths / 1000);
const stepArbitrary = fc.constantFrom(0.001, 0.05, 0.1, 0.25, 0.5, 1, 5);

it('reaches exactly 10 after 100 steps of 0.1', () => {
  expect(sumQty(Array(100).fill(0.1))).toBe(10);
});

it('rejects a quantity with more than three decimal places as a step multiple', () => {
  expect(isStepMultiple(0.3001, 0.1)).toBe(false);
});

it('undoes an addition exactly', () => {
  fc.assert(
    fc.property(qtyArbitrary, qtyArbitrary, (leftQty, rightQty) => {
      expect(subtractQty(addQty(leftQty, rightQty), rightQty)).toBe(leftQty);
    }),
    { seed: 1 },
  );
});

it('rounds down to the nearest step multiple', () => {
  fc.assert(
    fc.property(qtyArbitrary, stepArbitrary, (qty, qtyStep) => {
      const roundedQty = roundDownToStep(qty, qtyStep);

      expect(isStepMultiple(roundedQty, qtyStep)).toBe(true);
      expect(roundedQty).toBeLessThanOrEqual(qty);
      expect(addQty(roundedQty, qtyStep)).toBeGreaterThan(qty);
    }),
    { seed: 1 },
  );
});
