import type { Product } from '../catalog/productSchema';
import { getMaxOrderQty } from '../catalog/stock';
import { MAX_ORDER_LINE_COUNT } from '../common/limits';
import { addQty, roundUpToStep, subtractQty } from '../common/quantity';
import { type CartLine, changeCartLineQty, createCartLine } from './cartLine';
import { mergeLinesByProduct } from './lineCheck';
import type { BuyerTerms } from './priceTiers';

export interface CartItem {
  productId: string;
  qty: number;
}

export interface CartAddition {
  productId: string;
  requestedQty: number;
  addedQty: number;
  /** `reduced` includes an `addedQty` of 0, when the cart already holds all the available stock. */
  outcome: 'added' | 'reduced' | 'soldOut' | 'unavailable' | 'cartFull';
}

export interface CartContext {
  productById: Record<string, Product>;
  getBuyerTerms(productId: string): BuyerTerms;
}

/** Merges `items` into `lines` at today's prices, rounded up to `qtyStep` and limited to the available stock. */
export function addItemsToCart(input: { lines: CartLine[]; items: CartItem[] } & CartContext): {
  lines: CartLine[];
  additions: CartAddition[];
} {
  const lineByProductId = new Map(input.lines.map((line) => [line.productId, line]));

  function addItem({ productId, qty: itemQty }: CartItem): Pick<CartAddition, 'addedQty' | 'outcome'> {
    const product = input.productById[productId];
    if (!product?.isVisible) return { addedQty: 0, outcome: 'unavailable' };
    const maxQty = getMaxOrderQty(product);
    if (maxQty === 0) return { addedQty: 0, outcome: 'soldOut' };
    const line = lineByProductId.get(productId);
    if (!line && lineByProductId.size >= MAX_ORDER_LINE_COUNT) return { addedQty: 0, outcome: 'cartFull' };

    const currentQty = line?.qty ?? 0;
    const requestedTotalQty = roundUpToStep(addQty(currentQty, itemQty), product.qtyStep);
    const qty = Math.min(requestedTotalQty, maxQty);
    if (qty <= currentQty) return { addedQty: 0, outcome: 'reduced' };

    const pricing = { product, qty, ...input.getBuyerTerms(productId) };
    lineByProductId.set(productId, line ? changeCartLineQty({ ...pricing, line }) : createCartLine(pricing));
    return { addedQty: subtractQty(qty, currentQty), outcome: qty < requestedTotalQty ? 'reduced' : 'added' };
  }

  const additions = mergeLinesByProduct(input.items).map((item) => ({
    productId: item.productId,
    requestedQty: item.qty,
    ...addItem(item),
  }));
  return { lines: [...lineByProductId.values()], additions };
}
