import { z } from 'zod';

import { unitSchema } from '../catalog/productSchema';
import { timestampSchema } from '../common/fieldSchemas';
import { localizedTextSchema } from '../common/locale';
import { tierSchema } from '../pricing/linePrice';
import { addressFieldsSchema } from '../users/addressSchema';

export const ORDER_STATUSES = [
  'placed',
  'scheduled',
  'confirmed',
  'packed',
  'out_for_delivery',
  'delivered',
  'cancelled',
] as const;
export const orderStatusSchema = z.enum(ORDER_STATUSES);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const paymentMethodSchema = z.enum(['ewallet', 'bank_transfer', 'cod']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const paymentStatusSchema = z.enum(['unpaid', 'pending', 'paid', 'failed', 'refunded']);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

export const orderLineSchema = z.object({
  productId: z.string(),
  nameSnapshot: localizedTextSchema,
  imageUrl: z.string().nullable(),
  unit: unitSchema,
  /** The ordered quantity. */
  qty: z.number(),
  /** Null unless staff entered a lower quantity; `lineTotalSen` then follows it. */
  packedQty: z.number().nullable(),
  tier: tierSchema,
  unitPriceSen: z.number(),
  retailPriceSen: z.number(),
  lineTotalSen: z.number(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const cancellationSchema = z.object({
  cause: z.enum(['buyer', 'staff', 'paymentExpired', 'paymentFailed', 'accountDeleted']),
  /** What staff typed for the buyer; empty for every other cause. */
  reason: z.string(),
  /** The goods were already packed, and staff returned them to stock. */
  isRestocked: z.boolean(),
});
export type Cancellation = z.infer<typeof cancellationSchema>;

export const PAYMENT_ISSUES = ['reported', 'underpaid', 'refundDue'] as const;
export type PaymentIssue = (typeof PAYMENT_ISSUES)[number];

/** `orders/{id}`. Account deletion sets `userId`, `buyer` and `addressSnapshot` to null and empties free text. */
export const orderSchema = z.object({
  id: z.string(),
  /** Equal to `id`, which makes it unique. */
  reference: z.string(),
  requestId: z.string(),
  userId: z.string().nullable(),
  buyer: z
    .object({
      name: z.string(),
      phone: z.string(),
      companyName: z.string().nullable(),
      regNo: z.string().nullable(),
    })
    .nullable(),
  tier: tierSchema,
  addressSnapshot: addressFieldsSchema.nullable(),
  slotDate: z.string(),
  slotWindow: z.string(),
  scheduledFor: z.string().nullable(),
  note: z.string(),
  lines: z.array(orderLineSchema),
  status: orderStatusSchema,
  cancellation: cancellationSchema.nullable(),
  paymentMethod: paymentMethodSchema,
  paymentStatus: paymentStatusSchema,
  /** Null for cash on delivery. */
  paymentDueAt: timestampSchema.nullable(),
  /** When the buyer reported a payment; null again once money is recorded or staff dismiss the report. */
  paymentReportedAt: timestampSchema.nullable(),
  /** Why the order is in the staff payment queue. Derived, and stored so that it can be queried. */
  paymentIssue: z.enum(PAYMENT_ISSUES).nullable(),
  subtotalSen: z.number(),
  deliveryFeeSen: z.number(),
  totalSen: z.number(),
  paidSen: z.number(),
  refundedSen: z.number(),
  createdAt: timestampSchema,
});
export type Order = z.infer<typeof orderSchema>;

/** `orders/{orderId}/statusEvents/{status}`. `byUserId` is null for a job, a callback or a deleted user. */
export const statusEventSchema = z.object({
  orderId: z.string(),
  status: orderStatusSchema,
  at: timestampSchema,
  byUserId: z.string().nullable(),
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

/** `orders/{orderId}/payments/{id}`: money received or returned. `id` is a hash of `kind` and `transactionId`. */
export const paymentRecordSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  kind: z.enum(['payment', 'refund']),
  source: z.enum(['callback', 'staff', 'cash']),
  transactionId: z.string(),
  /** Tells a staff member's retry from a second entry of the same transaction. */
  requestId: z.string().nullable(),
  amountSen: z.number(),
  at: timestampSchema,
  /** The staff member who recorded it; null for a callback. */
  byUserId: z.string().nullable(),
});
export type PaymentRecord = z.infer<typeof paymentRecordSchema>;
