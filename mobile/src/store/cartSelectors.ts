import {
  calculateOrderTotals,
  evaluateCartLine,
  evaluateUncheckedCartLine,
  summarizeCart,
  type CartLine,
  type Product,
} from '@petik/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { getBuyerTerms, selectChosenServiceArea } from './buyerSlice';
import { selectCartLines } from './cartSlice';
import { selectCatalogStatus } from './catalogSelectors';
import { selectProductsById } from './catalogSlice';
import type { RootState } from './createStore';

/** An unchanged line keeps its identity, so that its row does not render again. */
const evaluateLine = weakMapMemoize(
  (
    line: CartLine,
    product: Product | undefined,
    isApprovedBusiness: boolean,
    contractPriceSen: number | undefined,
  ) => evaluateCartLine({ line, product, isApprovedBusiness, contractPriceSen }),
);

export const selectCartSummary = createSelector(
  [selectCartLines, selectProductsById, (state: RootState) => state.buyer, selectCatalogStatus],
  (lines, productById, buyer, catalogStatus) => {
    // Without a catalog, a product's absence does not mean that it is hidden.
    if (catalogStatus !== 'ready') return summarizeCart(lines.map(evaluateUncheckedCartLine));

    return summarizeCart(
      lines.map((line) => {
        const { isApprovedBusiness, contractPriceSen } = getBuyerTerms(buyer, line.productId);
        return evaluateLine(line, productById[line.productId], isApprovedBusiness, contractPriceSen);
      }),
    );
  },
);

/** At today's prices. The delivery fee counts once it is known. */
export const selectCartTotalSen = createSelector(
  [selectCartSummary, selectChosenServiceArea],
  (summary, serviceArea) => calculateOrderTotals(summary.lines, serviceArea?.deliveryFeeSen ?? 0).totalSen,
);
