import { z } from 'zod';

import { timestampSchema } from '../common/fieldSchemas';
import type { Product } from './productSchema';

export const vettingStatusSchema = z.enum(['pending', 'approved', 'suspended']);
export type VettingStatus = z.infer<typeof vettingStatusSchema>;

/** `suppliers/{id}` */
export const supplierSchema = z.object({
  id: z.string(),
  name: z.string(),
  origin: z.string(),
  vettingStatus: vettingStatusSchema,
  vettedAt: timestampSchema.nullable(),
});
export type Supplier = z.infer<typeof supplierSchema>;

/** Returns the product fields that the server copies or derives from the supplier. */
export function deriveSupplierFields(
  product: Pick<Product, 'active'>,
  supplier: Supplier,
): Pick<Product, 'isVisible' | 'supplierName' | 'supplierOrigin'> {
  return {
    isVisible: product.active && supplier.vettingStatus === 'approved',
    supplierName: supplier.name,
    supplierOrigin: supplier.origin,
  };
}
