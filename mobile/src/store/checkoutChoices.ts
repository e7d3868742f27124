import { type DeliverySlot, type PaymentMethod, paymentMethodSchema } from '@petik/domain';
import { z } from 'zod';

import { definePersistedValue } from './persistedValues';

export interface CheckoutChoices {
  slot: DeliverySlot | null;
  paymentMethod: PaymentMethod | null;
}

const slotSchema = z.object({
  slotDate: z.string(),
  slotWindow: z.string(),
  scheduledFor: z.string().nullable(),
});

/** What the buyer last chose in Checkout for the next order, and when. */
export const checkoutChoicesValue = definePersistedValue({
  key: 'checkoutChoices',
  schema: z
    .object({
      slot: slotSchema.nullable(),
      paymentMethod: paymentMethodSchema.nullable(),
      chosenAt: z.number(),
    })
    .nullable(),
  defaultValue: null,
});
