import { z } from 'zod';

import { type Product, unitSchema } from '../catalog/productSchema';
import { lineQtySchema, priceSenSchema } from '../common/fieldSchemas';
import { localizedTextSchema } from '../common/locale';
import { calculateLinePrice } from './linePrice';
import type { BuyerTerms } from './priceTiers';

/** Stored on the device. It keeps `names` and `unit`, because a buyer cannot read a hidden product. */
export const cartLineSchema = z.object({
  productId: z.string(),
  qty: lineQtySchema,
  /** The unit price that the buyer last accepted. */
  priceSenAtAdd: priceSenSchema,
  names: localizedTextSchema,
  unit: unitSchema,
});
export type CartLine = z.infer<typeof cartLineSchema>;

/** Returns a line that accepts the current price. */
export function createCartLine(input: { product: Product; qty: number } & BuyerTerms): CartLine {
  const { product, qty } = input;
  const { unitPriceSen } = calculateLinePrice(input);
  return {
    productId: product.id,
    qty,
    priceSenAtAdd: unitPriceSen,
    names: product.names,
    unit: product.unit,
  };
}

/** Crossing a tier threshold is not a price change, and an edit never accepts a pending price change. */
export function changeCartLineQty(
  input: { line: CartLine; product: Product; qty: number } & BuyerTerms,
): CartLine {
  const { line, qty } = input;
  const hasPendingPriceChange =
    calculateLinePrice({ ...input, qty: line.qty }).unitPriceSen !== line.priceSenAtAdd;
  return hasPendingPriceChange ? { ...line, qty } : createCartLine(input);
}
