import type { Product } from '../catalog/productSchema';
import { getMaxOrderQty } from '../catalog/stock';
import { MAX_ORDER_LINE_COUNT } from '../common/limits';
import { addQty, roundUpToStep, subtractQty } from '../common/quantity';
import { type CartLine, changeCartLineQty, createCartLine } from '../pricing/cartLine';
import type { BuyerTerms } from '../pricing/priceTiers';
import type { OrderLine } from './orderSchema';

export interface ReorderPlan {
  /** The whole cart after the reorder. */
  cartLines: CartLine[];
  addedLineCount: number;
  /** `stockInCart`: the cart already holds all the available stock. */
  skippedLines: { line: OrderLine; reason: 'unavailable' | 'soldOut' | 'stockInCart' | 'cartFull' }[];
  reducedLines: { line: OrderLine; addedQty: number }[];
}

/** Adds an order's ordered quantities to the cart at today's prices, within today's stock and steps. */
export function planReorder(input: {
  orderLines: OrderLine[];
  cartLines: CartLine[];
  getProduct: (productId: string) => Product | undefined;
  getBuyerTerms: (productId: string) => BuyerTerms;
}): ReorderPlan {
  const cartLineByProductId = new Map(input.cartLines.map((cartLine) => [cartLine.productId, cartLine]));
  const skippedLines: ReorderPlan['skippedLines'] = [];
  const reducedLines: ReorderPlan['reducedLines'] = [];

  for (const line of input.orderLines) {
    const product = input.getProduct(line.productId);
    const cartLine = cartLineByProductId.get(line.productId);
    if (!product?.isVisible) {
      skippedLines.push({ line, reason: 'unavailable' });
      continue;
    }

    const cartQty = cartLine?.qty ?? 0;
    const qty = Math.min(roundUpToStep(addQty(cartQty, line.qty), product.qtyStep), getMaxOrderQty(product));
    if (qty <= cartQty) {
      skippedLines.push({ line, reason: qty === 0 ? 'soldOut' : 'stockInCart' });
    } else if (!cartLine && cartLineByProductId.size >= MAX_ORDER_LINE_COUNT) {
      skippedLines.push({ line, reason: 'cartFull' });
    } else {
      const pricing = { product, qty, ...input.getBuyerTerms(product.id) };
      const newCartLine = cartLine
        ? changeCartLineQty({ line: cartLine, ...pricing })
        : createCartLine(pricing);
      cartLineByProductId.set(product.id, newCartLine);
      const addedQty = subtractQty(qty, cartQty);
      if (addedQty < line.qty) reducedLines.push({ line, addedQty });
    }
  }

  return {
    cartLines: [...cartLineByProductId.values()],
    addedLineCount: input.orderLines.length - skippedLines.length,
    skippedLines,
    reducedLines,
  };
}
