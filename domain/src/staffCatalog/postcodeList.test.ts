import { expect, it } from 'vitest';

import { parsePostcodeList } from './postcodeList';

it('finds each postcode once among separators, town names and full-width digits', () => {
  expect(parsePostcodeList('47500 Subang Jaya\n01000,47500；４６０００')).toEqual({
    postcodes: ['47500', '01000', '46000'],
    invalidEntries: [],
  });
});

it('reports other numbers and ranges instead of guessing', () => {
  expect(parsePostcodeList('1000 475000 47500-47650')).toEqual({
    postcodes: [],
    invalidEntries: ['1000', '475000', '47500-47650'],
  });
});
