import { parseTypedQty, parseTypedSen } from '@petik/domain';
import { z } from 'zod';

function createTypedNumberSchema(parseText: (text: string) => number | null) {
  return z.string().trim().min(1, 'required').transform(parseText).pipe(z.number('invalidNumber'));
}

/** Ringgit text in, sen out. */
export const typedSenSchema = createTypedNumberSchema(parseTypedSen);
export const typedQtySchema = createTypedNumberSchema(parseTypedQty);

/** Outputs null for blank text. */
export function createOptionalSchema(schema: z.ZodType<number, string>) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}
