import { z } from 'zod';

import {
  amountSenSchema,
  dateSchema,
  documentIdSchema,
  lineQtySchema,
  noteSchema,
  priceSenSchema,
  timeRangeSchema,
} from '../common/fieldSchemas';
import { MAX_ORDER_LINE_COUNT } from '../common/limits';
import type { LineProblem } from '../pricing/lineCheck';
import type { SlotProblem } from '../shop/deliverySlots';
import { addressFieldsSchema } from '../users/addressSchema';
import { paymentMethodSchema } from './orderSchema';

export const placeOrderRequestSchema = z.strictObject({
  requestId: documentIdSchema,
  lines: z
    .array(
      z.strictObject({ productId: documentIdSchema, qty: lineQtySchema, acceptedPriceSen: priceSenSchema }),
    )
    .min(1, 'required')
    .max(MAX_ORDER_LINE_COUNT, 'tooManyLines'),
  /** The fields themselves: address IDs are reused, so a retried ID could name a different address. */
  address: addressFieldsSchema,
  acceptedDeliveryFeeSen: amountSenSchema,
  slotDate: dateSchema,
  slotWindow: timeRangeSchema,
  scheduledFor: dateSchema.nullable(),
  note: noteSchema,
  paymentMethod: paymentMethodSchema,
});
export type PlaceOrderRequest = z.infer<typeof placeOrderRequestSchema>;

export interface ChangedLine {
  productId: string;
  problems: LineProblem[];
}

export type CheckoutProblem =
  | { kind: 'areaNotServed' }
  | { kind: 'deliveryFeeChanged'; currentDeliveryFeeSen: number }
  | { kind: 'slotUnavailable'; slotProblem: SlotProblem }
  | { kind: 'paymentMethodUnavailable' }
  | { kind: 'tooManyUnpaidOrders'; maxOrderCount: number };

/** Every problem at once. At least one of the two lists has an entry. */
export interface OrderRejection {
  kind: 'rejected';
  changedLines: ChangedLine[];
  checkoutProblems: CheckoutProblem[];
}
