import {
  lineQtySchema,
  priceSenSchema,
  type PriceTermsProblem,
  type ProductFields,
  productFieldsSchema,
  stockQtySchema,
  validatePriceTerms,
} from '@petik/domain';
import { z } from 'zod';

import type { ProductFormValues } from './productFormValues';
import { createOptionalSchema, typedQtySchema, typedSenSchema } from './typedFieldSchemas';

const ALIAS_SEPARATOR_PATTERN = /[,，、;\n]/;

function splitAliases(text: string): string[] {
  return [...new Set(text.split(ALIAS_SEPARATOR_PATTERN).map((alias) => alias.trim()))].filter(Boolean);
}

const typedPriceSchema = typedSenSchema.pipe(priceSenSchema);
const typedLineQtySchema = typedQtySchema.pipe(lineQtySchema);
const typedStockQtySchema = typedQtySchema.pipe(stockQtySchema);

/** The fields that the buyer preview needs. */
export const priceTermsFormSchema = z
  .object({
    unit: productFieldsSchema.shape.unit,
    retailPrice: typedPriceSchema,
    qtyStep: typedLineQtySchema,
    wholesalePrice: createOptionalSchema(typedPriceSchema),
    wholesaleMinQty: createOptionalSchema(typedLineQtySchema),
    volumeBreaks: z.array(z.object({ price: typedPriceSchema, minQty: typedLineQtySchema })),
  })
  .transform(({ retailPrice, wholesalePrice, volumeBreaks, ...otherFields }) => ({
    ...otherFields,
    retailPriceSen: retailPrice,
    wholesalePriceSen: wholesalePrice,
    volumeBreaks: volumeBreaks.map(({ price, minQty }) => ({ minQty, priceSen: price })),
  }))
  .superRefine((terms, context) => {
    const problem = validatePriceTerms(terms);
    if (problem) context.addIssue({ code: 'custom', message: problem, path: [FIELD_BY_PROBLEM[problem]] });
  });

const FIELD_BY_PROBLEM: Record<PriceTermsProblem, keyof ProductFormValues> = {
  fractionalStep: 'qtyStep',
  incompleteWholesaleTerms: 'wholesalePrice',
  wholesaleAboveRetail: 'wholesalePrice',
  thresholdOffStep: 'wholesaleMinQty',
  tooManyVolumeBreaks: 'volumeBreaks',
  volumeBreakQtyNotRising: 'volumeBreaks',
  volumeBreakPriceNotFalling: 'volumeBreaks',
  volumeBreakPriceNotPositive: 'volumeBreaks',
};

export const PRICE_TERMS_PROBLEMS = Object.keys(FIELD_BY_PROBLEM) as PriceTermsProblem[];

/** Reports a missing name on the English field, which is the first of the three. */
export const namesFormSchema = z
  .record(z.string(), z.string())
  .refine((names) => Object.values(names).some((name) => name.trim()), {
    message: 'nameRequired',
    path: ['en'],
  })
  .pipe(productFieldsSchema.shape.names);

const detailsFormSchema = z.object({
  names: namesFormSchema,
  categoryId: productFieldsSchema.shape.categoryId,
  supplierId: productFieldsSchema.shape.supplierId,
  stockQty: typedStockQtySchema,
  lowStockQty: createOptionalSchema(typedStockQtySchema),
  descriptions: productFieldsSchema.shape.descriptions,
  aliases: z.string().transform(splitAliases).pipe(productFieldsSchema.shape.aliases),
  imageUrls: productFieldsSchema.shape.imageUrls,
});

/** Collects the issues of both parts, so that one submission shows every invalid field. */
export const productFormSchema = z.custom<ProductFormValues>().transform((values, context): ProductFields => {
  const details = detailsFormSchema.safeParse(values);
  const terms = priceTermsFormSchema.safeParse(values);
  if (details.success && terms.success) return { ...details.data, ...terms.data };

  for (const issue of [...(details.error?.issues ?? []), ...(terms.error?.issues ?? [])]) {
    // The aliases share one text field, so the issue of an entry belongs to that field.
    context.addIssue({ ...issue, path: issue.path[0] === 'aliases' ? ['aliases'] : issue.path });
  }
  return z.NEVER;
});
