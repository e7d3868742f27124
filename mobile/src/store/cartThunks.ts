import {
  addItemsToCart,
  changeCartLineQty,
  createCartLine,
  MAX_ORDER_LINE_COUNT,
  type CartAddition,
  type CartItem,
  type EvaluatedCartLine,
} from '@petik/domain';

import { getBuyerTerms } from './buyerSlice';
import {
  cartLinesChanged,
  cartLinesRemoved,
  selectCartLine,
  selectCartLineCount,
  selectCartLines,
} from './cartSlice';
import { selectProductById, selectProductsById } from './catalogSlice';
import type { AppThunk } from './createStore';

/** Sets a line's quantity, which the caller has validated. A `qty` of 0 removes the line. */
export const setCartQty =
  (productId: string, qty: number): AppThunk<'ok' | 'unavailable' | 'cartFull'> =>
  (dispatch, getState) => {
    if (qty === 0) {
      dispatch(cartLinesRemoved([productId]));
      return 'ok';
    }

    const state = getState();
    const product = selectProductById(state, productId);
    const line = selectCartLine(state, productId);
    if (!product) return 'unavailable';
    if (!line && selectCartLineCount(state) >= MAX_ORDER_LINE_COUNT) return 'cartFull';

    const pricing = { product, qty, ...getBuyerTerms(state.buyer, productId) };
    dispatch(cartLinesChanged([line ? changeCartLineQty({ ...pricing, line }) : createCartLine(pricing)]));
    return 'ok';
  };

/** Adds to the quantities already in the cart, in one action, and returns what happened to each product. */
export const addToCart =
  (items: CartItem[]): AppThunk<CartAddition[]> =>
  (dispatch, getState) => {
    const state = getState();
    const previousLines = selectCartLines(state);
    const { lines, additions } = addItemsToCart({
      lines: previousLines,
      items,
      productById: selectProductsById(state),
      getBuyerTerms: (productId) => getBuyerTerms(state.buyer, productId),
    });
    dispatch(cartLinesChanged(lines.filter((line, index) => line !== previousLines[index])));
    return additions;
  };

/** Accepts exactly the prices in `lines`, which are those that the buyer was shown. */
export function acceptCartPrices(lines: EvaluatedCartLine[]) {
  return cartLinesChanged(lines.map(({ line, unitPriceSen }) => ({ ...line, priceSenAtAdd: unitPriceSen })));
}
