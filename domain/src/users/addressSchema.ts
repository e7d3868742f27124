import { z } from 'zod';

import { createRequiredTextSchema, nameSchema, postcodeSchema } from '../common/fieldSchemas';
import { MAX_ADDRESS_COUNT, MAX_ADDRESS_LINE_LENGTH } from '../common/limits';

export const addressFieldsSchema = z.object({
  label: nameSchema,
  line1: createRequiredTextSchema(MAX_ADDRESS_LINE_LENGTH),
  city: nameSchema,
  postcode: postcodeSchema,
  state: nameSchema,
});
export type AddressFields = z.infer<typeof addressFieldsSchema>;

/** Security rules cannot count documents, so they limit addresses by allowing only the IDs `0` to `19`. */
export const ADDRESS_IDS = Array.from({ length: MAX_ADDRESS_COUNT }, (_, index) => String(index));

/** `users/{userId}/addresses/{id}` */
export const addressSchema = z.object({
  id: z.string(),
  userId: z.string(),
  ...addressFieldsSchema.shape,
  isDefault: z.boolean(),
});
export type Address = z.infer<typeof addressSchema>;
