import { expect, it } from 'vitest';

import { parseTypedQty, parseTypedSen } from './typedNumbers';

it.each(['2.5', '2,5', ' 2.50 ', '２．５'])('reads the quantity %j as 2.5', (text) => {
  expect(parseTypedQty(text)).toBe(2.5);
});

it.each(['', 'two', '-1', '1e3', '1.2.3', '0.0001', '1,200'])('rejects the quantity %j', (text) => {
  expect(parseTypedQty(text)).toBeNull();
});

it('reads ringgit as exact sen', () => {
  expect(parseTypedSen('4,35')).toBe(435);
});

it('rejects a fraction of a sen', () => {
  expect(parseTypedSen('3.505')).toBeNull();
});
