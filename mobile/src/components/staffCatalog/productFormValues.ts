import {
  formatSenAsDecimal,
  lineQtySchema,
  type Locale,
  type LocalizedText,
  priceSenSchema,
  type PriceTermsProblem,
  type ProductFields,
  productFieldsSchema,
  stockQtySchema,
  type Unit,
  validatePriceTerms,
  type VolumeBreak,
} from '@petik/domain';
import { z } from 'zod';

import type { Form } from '../ui';
import { createOptionalSchema, typedQtySchema, typedSenSchema } from './typedFieldSchemas';

const ALIAS_SEPARATOR_PATTERN = /[,，、;\n]/;

/** The typed text of each field. Prices are in ringgit. */
export type ProductFormValues = {
  names: Record<Locale, string>;
  categoryId: string;
  supplierId: string;
  unit: Unit;
  retailPrice: string;
  stockQty: string;
  qtyStep: string;
  lowStockQty: string;
  wholesalePrice: string;
  wholesaleMinQty: string;
  volumeBreaks: { price: string; minQty: string }[];
  descriptions: Record<Locale, string>;
  aliases: string;
  imageUrls: string[];
};

export type ProductForm = Form<ProductFormValues>;

export function fillLocalizedText(text: LocalizedText = {}): Record<Locale, string> {
  return { en: '', zh: '', ms: '', ...text };
}

export function formatVolumeBreaks(volumeBreaks: VolumeBreak[]): ProductFormValues['volumeBreaks'] {
  return volumeBreaks.map(({ priceSen, minQty }) => ({
    price: formatSenAsDecimal(priceSen),
    minQty: String(minQty),
  }));
}

export function createProductFormValues(product: Partial<ProductFields>): ProductFormValues {
  const formatPrice = (priceSen?: number | null) => (priceSen ? formatSenAsDecimal(priceSen) : '');
  return {
    names: fillLocalizedText(product.names),
    categoryId: product.categoryId ?? '',
    supplierId: product.supplierId ?? '',
    unit: product.unit ?? 'kg',
    retailPrice: formatPrice(product.retailPriceSen),
    stockQty: String(product.stockQty ?? ''),
    qtyStep: String(product.qtyStep ?? 1),
    lowStockQty: String(product.lowStockQty ?? ''),
    wholesalePrice: formatPrice(product.wholesalePriceSen),
    wholesaleMinQty: String(product.wholesaleMinQty ?? ''),
    volumeBreaks: formatVolumeBreaks(product.volumeBreaks ?? []),
    descriptions: fillLocalizedText(product.descriptions),
    aliases: product.aliases?.join(', ') ?? '',
    imageUrls: product.imageUrls ?? [],
  };
}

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
