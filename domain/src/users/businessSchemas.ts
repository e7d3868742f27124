import { z } from 'zod';

import { timestampSchema } from '../common/fieldSchemas';

export const businessStatusSchema = z.enum(['pending', 'approved', 'rejected']);
export type BusinessStatus = z.infer<typeof businessStatusSchema>;

/** `businessProfiles/{userId}` */
export const businessProfileSchema = z.object({
  userId: z.string(),
  companyName: z.string(),
  regNo: z.string(),
  status: businessStatusSchema,
  /** Why staff rejected the application or withdrew the approval. */
  rejectionReason: z.string().nullable(),
  appliedAt: timestampSchema,
  reviewedAt: timestampSchema.nullable(),
});
export type BusinessProfile = z.infer<typeof businessProfileSchema>;

/** `businessProfiles/{userId}/contractPrices/{productId}` */
export const contractPriceSchema = z.object({ productId: z.string(), priceSen: z.number() });
export type ContractPrice = z.infer<typeof contractPriceSchema>;
