import { z } from 'zod';

import type { Product } from '../catalog/productSchema';
import { documentIdSchema, priceSenSchema, stockQtySchema } from '../common/fieldSchemas';
import { MAX_STOCK_QTY } from '../common/limits';
import { addQty } from '../common/quantity';
import { listLargePriceMoves } from '../pricing/largePriceMoves';
import type { PriceTermsProblem } from '../pricing/priceTermsRules';
import { applyProductEdit, type ProductEdit } from '../staffCatalog/productEdit';

/** In column order. */
export const PRICE_SHEET_FIELDS = ['retailPriceSen', 'wholesalePriceSen', 'stockQty'] as const;
export type PriceSheetField = (typeof PRICE_SHEET_FIELDS)[number];

export const priceSheetValuesSchema = z
  .strictObject({
    retailPriceSen: priceSenSchema,
    wholesalePriceSen: priceSenSchema,
    stockQty: stockQtySchema,
  })
  .partial();
export type PriceSheetValues = z.infer<typeof priceSheetValuesSchema>;

export const priceSheetChangeSchema = z
  .strictObject({
    productId: documentIdSchema,
    values: priceSheetValuesSchema,
    /** What staff saw when they entered each of `values`. */
    replacedValues: z
      .strictObject({
        retailPriceSen: z.number(),
        wholesalePriceSen: z.number().nullable(),
        stockQty: z.number(),
      })
      .partial(),
    /** Added to whatever the stock is at publication, so a delivery never conflicts. */
    deliveredQty: stockQtySchema.positive('notPositive').nullable(),
    isLargeMoveConfirmed: z.boolean(),
  })
  .refine(
    ({ values, replacedValues }) => Object.keys(values).every((field) => field in replacedValues),
    'replacedValueRequired',
  )
  .refine(
    ({ values, deliveredQty }) => values.stockQty === undefined || deliveredQty === null,
    'countAndDelivery',
  );
export type PriceSheetChange = z.infer<typeof priceSheetChangeSchema>;

export type PriceSheetChangeProblem =
  | { kind: 'conflict'; fields: PriceSheetField[] }
  | { kind: 'invalidTerms'; problem: PriceTermsProblem }
  | { kind: 'stockTooLarge' }
  | { kind: 'unconfirmedLargeMove' };

export function createPriceSheetEdit(product: Product, change: PriceSheetChange): ProductEdit {
  const { values, replacedValues, deliveredQty } = change;
  if (deliveredQty === null) return { values, replacedValues };
  return {
    values: { ...values, stockQty: addQty(product.stockQty, deliveredQty) },
    replacedValues: { ...replacedValues, stockQty: product.stockQty },
  };
}

/** The review screen and `publishPriceSheet` both call this. */
export function applyPriceSheetChange(
  product: Product,
  change: PriceSheetChange,
  nowMs: number,
): { kind: 'ok'; product: Product } | PriceSheetChangeProblem {
  const result = applyProductEdit(product, createPriceSheetEdit(product, change), nowMs);
  switch (result.kind) {
    case 'conflict':
      return {
        kind: 'conflict',
        fields: PRICE_SHEET_FIELDS.filter((field) => result.fields.includes(field)),
      };
    case 'invalidTerms':
      return result;
    case 'unitLocked':
      throw new Error(`A price sheet change altered the unit of productId "${product.id}"`);
    case 'ok':
      if (result.product.stockQty > MAX_STOCK_QTY) return { kind: 'stockTooLarge' };
      if (!change.isLargeMoveConfirmed && listLargePriceMoves(product, result.product).length > 0) {
        return { kind: 'unconfirmedLargeMove' };
      }
      return result;
  }
}
