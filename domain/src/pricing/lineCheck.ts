import type { Product } from '../catalog/productSchema';
import { getMaxOrderQty, getStockLevel, validateQty } from '../catalog/stock';
import { addQty } from '../common/quantity';
import { calculateLinePrice, type LinePrice } from './linePrice';
import type { BuyerTerms } from './priceTiers';

export type LineProblem =
  | { kind: 'unavailable' }
  | { kind: 'soldOut' }
  | { kind: 'insufficientStock'; maxQty: number }
  | { kind: 'invalidQty'; qtyStep: number }
  | { kind: 'priceChanged'; acceptedPriceSen: number; currentPriceSen: number };

export interface LineCheck {
  /** Null when the product is missing or hidden. */
  price: LinePrice | null;
  problems: LineProblem[];
}

function listQtyProblems(product: Product, qty: number): LineProblem[] {
  if (getStockLevel(product) === 'out') return [{ kind: 'soldOut' }];
  const maxQty = getMaxOrderQty(product);
  if (qty > maxQty) return [{ kind: 'insufficientStock', maxQty }];
  return validateQty(product, qty) ? [{ kind: 'invalidQty', qtyStep: product.qtyStep }] : [];
}

/** Prices one line and lists all that stops it from being ordered. The cart and `placeOrder` both call this. */
export function checkLine(
  input: { product: Product | undefined; qty: number; acceptedPriceSen: number } & BuyerTerms,
): LineCheck {
  const { product, qty, acceptedPriceSen } = input;
  if (!product?.isVisible) return { price: null, problems: [{ kind: 'unavailable' }] };

  const price = calculateLinePrice({ ...input, product });
  const problems = listQtyProblems(product, qty);
  if (price.unitPriceSen !== acceptedPriceSen) {
    problems.push({ kind: 'priceChanged', acceptedPriceSen, currentPriceSen: price.unitPriceSen });
  }
  return { price, problems };
}

/** Adds up the quantities of lines for one product. Other fields come from that product's first line. */
export function mergeLinesByProduct<Line extends { productId: string; qty: number }>(lines: Line[]): Line[] {
  const lineByProductId = new Map<string, Line>();
  for (const line of lines) {
    const firstLine = lineByProductId.get(line.productId);
    const mergedLine = firstLine ? { ...firstLine, qty: addQty(firstLine.qty, line.qty) } : line;
    lineByProductId.set(line.productId, mergedLine);
  }
  return [...lineByProductId.values()];
}
