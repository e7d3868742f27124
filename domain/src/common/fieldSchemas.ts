import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

import { MAX_LINE_QTY, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_STOCK_QTY, MAX_UNIT_PRICE_SEN } from './limits';
import { splitTimeRange } from './malaysiaTime';
import { hasValidQtyPrecision } from './quantity';

// The message of each check is a short error code, which the app translates.

/** Excludes slashes, dots and Firestore's reserved `__id__` form, so an ID never changes a document path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'invalidId');
export const timestampSchema = z.number().int().min(0);
export const dateSchema = z.iso.date('invalidDate');
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'invalidDate');

export const timeRangeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d-(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'invalidTimeRange')
  .refine((timeRange) => {
    const { startTime, endTime } = splitTimeRange(timeRange);
    return startTime < endTime;
  }, 'invalidTimeRange');

export const amountSenSchema = z.number('invalidNumber').int('invalidNumber').min(0, 'invalidNumber');
export const priceSenSchema = amountSenSchema.positive('notPositive').max(MAX_UNIT_PRICE_SEN, 'tooLarge');

const decimalQtySchema = z.number('invalidNumber').refine(hasValidQtyPrecision, 'invalidNumber');
export const lineQtySchema = decimalQtySchema.positive('notPositive').max(MAX_LINE_QTY, 'tooLarge');
export const stockQtySchema = decimalQtySchema.min(0, 'invalidNumber').max(MAX_STOCK_QTY, 'tooLarge');

/** Half of an emoji, left when an input field cuts text at its limit. Firestore refuses the whole write. */
const UNPAIRED_SURROGATE = /[\uD800-\uDFFF]/gu;

export function createOptionalTextSchema(maxLength: number) {
  return z
    .string('required')
    .overwrite((text) => text.replace(UNPAIRED_SURROGATE, ''))
    .trim()
    .max(maxLength, 'tooLong');
}

export function createRequiredTextSchema(maxLength: number) {
  return createOptionalTextSchema(maxLength).min(1, 'required');
}

export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);
export const noteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);

export const postcodeSchema = z
  .string('required')
  .normalize('NFKC')
  .trim()
  .regex(/^\d{5}$/, 'invalidPostcode');

export const emailSchema = z
  .string('required')
  .overwrite((email) => email.normalize('NFKC').replace(/\s/g, '').toLowerCase())
  .min(1, 'required')
  .max(254, 'tooLong')
  .pipe(z.email('invalidEmail'));

/** Accepts a number as people type it, such as `012-345 6789`, and outputs E.164. */
export const phoneSchema = createRequiredTextSchema(30).transform((text, context) => {
  const phoneNumber = parsePhoneNumberFromString(text, 'MY');
  if (phoneNumber?.isValid()) return String(phoneNumber.number);
  context.addIssue({ code: 'custom', message: 'invalidPhone' });
  return z.NEVER;
});
