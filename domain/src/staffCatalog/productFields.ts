import { z } from 'zod';

import { type Product, unitSchema } from '../catalog/productSchema';
import {
  createOptionalTextSchema,
  documentIdSchema,
  lineQtySchema,
  nameSchema,
  priceSenSchema,
  stockQtySchema,
} from '../common/fieldSchemas';
import { MAX_NAME_LENGTH, MAX_PHOTO_COUNT, MAX_VOLUME_BREAK_COUNT } from '../common/limits';
import { localeSchema, type LocalizedText } from '../common/locale';

export const MAX_DESCRIPTION_LENGTH = 1_000;
export const MAX_ALIAS_COUNT = 20;

function omitBlankTexts(text: LocalizedText): LocalizedText {
  return Object.fromEntries(Object.entries(text).filter(([, value]) => value));
}

function createLocalizedTextSchema(maxLength: number) {
  return z.partialRecord(localeSchema, createOptionalTextSchema(maxLength)).transform(omitBlankTexts);
}

/** A name in at least one language. */
export const localizedNamesSchema = createLocalizedTextSchema(MAX_NAME_LENGTH).refine(
  (names) => Object.keys(names).length > 0,
  'required',
);

export const imageUrlSchema = z.string().regex(/^productImage\/[0-9a-f]{64}$/, 'invalidId');

/** The fields of a product that staff enter. */
export const productFieldsSchema = z.strictObject({
  categoryId: z.string().min(1, 'required').pipe(documentIdSchema),
  supplierId: z.string().min(1, 'required').pipe(documentIdSchema),
  names: localizedNamesSchema,
  descriptions: createLocalizedTextSchema(MAX_DESCRIPTION_LENGTH),
  aliases: z.array(nameSchema).max(MAX_ALIAS_COUNT, 'tooMany'),
  unit: unitSchema,
  qtyStep: lineQtySchema,
  retailPriceSen: priceSenSchema,
  wholesalePriceSen: priceSenSchema.nullable(),
  wholesaleMinQty: lineQtySchema.nullable(),
  volumeBreaks: z
    .array(z.strictObject({ minQty: lineQtySchema, priceSen: priceSenSchema }))
    .max(MAX_VOLUME_BREAK_COUNT, 'tooMany'),
  stockQty: stockQtySchema,
  lowStockQty: stockQtySchema.nullable(),
  imageUrls: z.array(imageUrlSchema).max(MAX_PHOTO_COUNT, 'tooMany'),
});

export const PRODUCT_FIELDS = productFieldsSchema.keyof().options;
export type ProductField = (typeof PRODUCT_FIELDS)[number];
export type ProductFields = Pick<Product, ProductField>;
