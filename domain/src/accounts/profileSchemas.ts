import { z } from 'zod';

import { createRequiredTextSchema, nameSchema, phoneSchema } from '../common/fieldSchemas';
import { MAX_NOTE_LENGTH } from '../common/limits';

export const MAX_REG_NO_LENGTH = 50;

export const contactDetailsSchema = z.strictObject({ name: nameSchema, phone: phoneSchema });
export type ContactDetails = z.infer<typeof contactDetailsSchema>;

/** `regNo` is free text for staff to review: SSM numbers and state licences have no common format. */
export const businessDetailsSchema = z.strictObject({
  companyName: nameSchema,
  regNo: createRequiredTextSchema(MAX_REG_NO_LENGTH),
});
export type BusinessDetails = z.infer<typeof businessDetailsSchema>;

export const rejectionReasonSchema = createRequiredTextSchema(MAX_NOTE_LENGTH);
