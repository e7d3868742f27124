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

/** `orders/{id}`. Account deletion sets `userId`, `buyer` and `addressSnapshot` to null and empties `note`. */
export const orderSchema = z.object({
  id: z.string(),
  reference: z.string(),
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
  paymentMethod: paymentMethodSchema,
  paymentStatus: paymentStatusSchema,
  /** Null for cash on delivery. */
  paymentDueAt: timestampSchema.nullable(),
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
