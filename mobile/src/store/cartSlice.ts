import { MAX_ORDER_LINE_COUNT, type CartLine } from '@petik/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionStarted } from './sessionEvents';

type CartState = {
  lines: CartLine[];
  /** The lines for which the server rejected the last order. Each stays highlighted until the buyer acts on it. */
  rejectedProductIds: string[];
};

const initialState: CartState = { lines: [], rejectedProductIds: [] };

const findLineIndex = (state: CartState, productId: string) =>
  state.lines.findIndex((line) => line.productId === productId);

function clearRejection(state: CartState, productId: string) {
  if (!state.rejectedProductIds.includes(productId)) return;
  state.rejectedProductIds = state.rejectedProductIds.filter((rejectedId) => rejectedId !== productId);
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    /** Replaces each product's line in place, or appends it. */
    cartLinesChanged(state, { payload: lines }: PayloadAction<CartLine[]>) {
      for (const line of lines) {
        const index = findLineIndex(state, line.productId);
        state.lines[index === -1 ? state.lines.length : index] = line;
        clearRejection(state, line.productId);
      }
    },
    cartLinesRemoved(state, { payload: productIds }: PayloadAction<string[]>) {
      state.lines = state.lines.filter(({ productId }) => !productIds.includes(productId));
      for (const productId of productIds) clearRejection(state, productId);
    },
    cartRemovalUndone(state, { payload: removals }: PayloadAction<{ line: CartLine; index: number }[]>) {
      for (const { line, index } of removals) {
        const canRestore =
          findLineIndex(state, line.productId) === -1 && state.lines.length < MAX_ORDER_LINE_COUNT;
        if (canRestore) state.lines.splice(index, 0, line);
      }
    },
    checkoutStarted(state) {
      state.rejectedProductIds = [];
    },
    orderRejected(state, { payload: productIds }: PayloadAction<string[]>) {
      state.rejectedProductIds = productIds;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, (_, { payload }) => ({
      ...initialState,
      lines: payload.storedData.cartLines ?? [],
    })),
  selectors: {
    selectCartLines: (state) => state.lines,
    selectCartLineCount: (state) => state.lines.length,
    selectCartLine: (state, productId: string) => state.lines[findLineIndex(state, productId)],
    /** 0 when the product is not in the cart. */
    selectCartQty: (state, productId: string) => state.lines[findLineIndex(state, productId)]?.qty ?? 0,
    selectRejectedProductIds: (state) => state.rejectedProductIds,
  },
});

export const { cartLinesChanged, cartLinesRemoved, cartRemovalUndone, checkoutStarted, orderRejected } =
  cartSlice.actions;
export const {
  selectCartLines,
  selectCartLineCount,
  selectCartLine,
  selectCartQty,
  selectRejectedProductIds,
} = cartSlice.selectors;
