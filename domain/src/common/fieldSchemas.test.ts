import { expect, it } from 'vitest';

import {
  documentIdSchema,
  emailSchema,
  noteSchema,
  phoneSchema,
  postcodeSchema,
  timeRangeSchema,
} from './fieldSchemas';

it.each(['012-345 6789', '+60 12 345 6789', '60123456789', '０１２３４５６７８９'])(
  'stores the phone number %j in E.164',
  (text) => {
    expect(phoneSchema.parse(text)).toBe('+60123456789');
  },
);

it('rejects an incomplete phone number', () => {
  expect(phoneSchema.safeParse('012-345').error?.issues[0]?.message).toBe('invalidPhone');
});

it('ignores letter case and spaces in an email', () => {
  expect(emailSchema.parse(' Buyer @Example.com ')).toBe('buyer@example.com');
});

it('keeps the leading zero of a postcode', () => {
  expect(postcodeSchema.parse('01000')).toBe('01000');
});

it.each(['', 'a/b', '..', '__name__'])('rejects the document ID %j', (id) => {
  expect(documentIdSchema.safeParse(id).success).toBe(false);
});

it('rejects a time range that ends before it starts', () => {
  expect(timeRangeSchema.safeParse('10:00-07:00').success).toBe(false);
});

it('drops half of an emoji from text and keeps a whole one', () => {
  expect(noteSchema.parse('Thanks 🥬🥬'.slice(0, -1))).toBe('Thanks 🥬');
});
