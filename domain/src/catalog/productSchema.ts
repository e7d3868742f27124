import { z } from 'zod';

import { timestampSchema } from '../common/fieldSchemas';
import { localizedTextSchema } from '../common/locale';

export const UNITS = ['kg', 'g500', 'bunch', 'piece', 'box'] as const;
export const unitSchema = z.enum(UNITS);
export type Unit = z.infer<typeof unitSchema>;

export const volumeBreakSchema = z.object({ minQty: z.number(), priceSen: z.number() });
export type VolumeBreak = z.infer<typeof volumeBreakSchema>;

export const priceTermsSchema = z.object({
  retailPriceSen: z.number(),
  /** Null, together with `wholesaleMinQty`, when everyone pays retail. */
  wholesalePriceSen: z.number().nullable(),
  wholesaleMinQty: z.number().nullable(),
  volumeBreaks: z.array(volumeBreakSchema),
});
export type PriceTerms = z.infer<typeof priceTermsSchema>;

/** `products/{id}` */
export const productSchema = z.object({
  id: z.string(),
  categoryId: z.string(),
  supplierId: z.string(),
  names: localizedTextSchema,
  descriptions: localizedTextSchema,
  aliases: z.array(z.string()),
  /** Pinyin and traditional forms of the Chinese names and aliases, written by the server. */
  generatedAliases: z.array(z.string()),
  unit: unitSchema,
  ...priceTermsSchema.shape,
  qtyStep: z.number().positive(),
  stockQty: z.number(),
  reservedQty: z.number(),
  /** Null selects the default of 10 steps. */
  lowStockQty: z.number().nullable(),
  /** Relative to the Functions origin. */
  imageUrls: z.array(z.string()),
  active: z.boolean(),
  /** `active`, and the supplier is approved. Stored, as are the supplier fields, because rules cannot join. */
  isVisible: z.boolean(),
  supplierName: z.string(),
  supplierOrigin: z.string(),
  /** Set by the first order; `unit` is fixed from then on. */
  hasOrders: z.boolean(),
  /** When staff last raised `stockQty`. */
  restockedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});
export type Product = z.infer<typeof productSchema>;

/** `products/{productId}/priceHistory/{date}`: the last terms of each Malaysian date on which they changed. */
export const priceHistoryEntrySchema = z.object({ date: z.string(), ...priceTermsSchema.shape });
export type PriceHistoryEntry = z.infer<typeof priceHistoryEntrySchema>;

export function getPriceTerms(terms: PriceTerms): PriceTerms {
  const { retailPriceSen, wholesalePriceSen, wholesaleMinQty, volumeBreaks } = terms;
  return { retailPriceSen, wholesalePriceSen, wholesaleMinQty, volumeBreaks };
}
