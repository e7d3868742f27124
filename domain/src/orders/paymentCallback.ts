import { z } from 'zod';

import { amountSenSchema, createRequiredTextSchema, documentIdSchema } from '../common/fieldSchemas';

/** Holds the hexadecimal HMAC-SHA256 of the raw request body. */
export const PAYMENT_SIGNATURE_HEADER = 'x-petik-signature';

export const MAX_PAYMENT_SEN = 10_000_000_000;
export const MAX_TRANSACTION_ID_LENGTH = 128;

export const paymentAmountSenSchema = amountSenSchema
  .positive('notPositive')
  .max(MAX_PAYMENT_SEN, 'tooLarge');
export const transactionIdSchema = createRequiredTextSchema(MAX_TRANSACTION_ID_LENGTH);

/** The JSON body that a payment gateway posts to `paymentCallback`. Other fields are ignored. */
export const paymentCallbackSchema = z.object({
  reference: documentIdSchema,
  transactionId: transactionIdSchema,
  status: z.enum(['paid', 'failed']),
  amountSen: paymentAmountSenSchema,
});
export type PaymentCallback = z.infer<typeof paymentCallbackSchema>;
