import { z } from 'zod';

import {
  amountSenSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  dateSchema,
  emailSchema,
  nameSchema,
  phoneSchema,
  postcodeSchema,
  timeRangeSchema,
} from '../common/fieldSchemas';
import { MAX_ADDRESS_LINE_LENGTH, MAX_NAME_LENGTH } from '../common/limits';
import { isValidDuitNowQrPayload } from './duitNowQr';
import { imageUrlSchema, localizedNamesSchema } from './productFields';

export const MAX_CATEGORY_COUNT = 100;
export const MAX_SERVICE_AREA_BATCH_SIZE = 3_000;
export const MAX_DELIVERY_FEE_SEN = 100_000;
export const MAX_DELIVERY_WINDOW_COUNT = 12;
export const MAX_CLOSED_DATE_COUNT = 366;
const MAX_QR_PAYLOAD_LENGTH = 512;
const MAX_URL_LENGTH = 500;

export const categoryFieldsSchema = z.strictObject({
  names: localizedNamesSchema,
  imageUrl: imageUrlSchema.nullable(),
});

export const supplierFieldsSchema = z.strictObject({
  name: nameSchema,
  origin: createOptionalTextSchema(MAX_NAME_LENGTH),
});

export const serviceAreaFieldsSchema = z.strictObject({
  postcode: postcodeSchema,
  town: nameSchema,
  active: z.boolean(),
  codAllowed: z.boolean(),
  deliveryFeeSen: amountSenSchema.max(MAX_DELIVERY_FEE_SEN, 'tooLarge'),
});

function createBlankableSchema(schema: z.ZodType<string, string>) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return '';
    const result = schema.safeParse(text);
    for (const { message } of result.error?.issues ?? []) context.addIssue({ code: 'custom', message });
    return result.data ?? z.NEVER;
  });
}

function sortUnique(values: string[]): string[] {
  return [...new Set(values)].sort();
}

export const shopSettingsFieldsSchema = z.strictObject({
  shopName: nameSchema,
  regNo: createOptionalTextSchema(MAX_NAME_LENGTH),
  phone: createBlankableSchema(phoneSchema),
  email: createBlankableSchema(emailSchema),
  address: createOptionalTextSchema(MAX_ADDRESS_LINE_LENGTH),
  deliveryWindows: z.array(timeRangeSchema).max(MAX_DELIVERY_WINDOW_COUNT, 'tooMany').transform(sortUnique),
  closedDates: z.array(dateSchema).max(MAX_CLOSED_DATE_COUNT, 'tooMany').transform(sortUnique),
  bankAccount: z
    .strictObject({
      bankName: nameSchema,
      accountName: nameSchema,
      accountNumber: createRequiredTextSchema(MAX_NAME_LENGTH).regex(
        /^\d[\d -]{4,30}$/,
        'invalidAccountNumber',
      ),
    })
    .nullable(),
  duitNowQrPayload: createRequiredTextSchema(MAX_QR_PAYLOAD_LENGTH)
    .refine(isValidDuitNowQrPayload, 'invalidQrPayload')
    .nullable(),
  paymentPageUrl: createRequiredTextSchema(MAX_URL_LENGTH)
    .regex(/^https:\/\/[^\s/]+\.[^\s/]+\S*$/, 'invalidUrl')
    .pipe(z.url('invalidUrl'))
    .nullable(),
  paymentConfirmationHours: timeRangeSchema,
});
