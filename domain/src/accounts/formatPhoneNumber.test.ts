import { expect, it } from 'vitest';

import { phoneSchema } from '../common/fieldSchemas';
import { formatPhoneNumber } from './formatPhoneNumber';

it.each([
  ['+60123456789', '012-345 6789'],
  ['+6591234567', '+65 9123 4567'],
])('formats %s as "%s", which phoneSchema reads back', (phone, expectedText) => {
  expect(formatPhoneNumber(phone)).toBe(expectedText);
  expect(phoneSchema.parse(expectedText)).toBe(phone);
});
