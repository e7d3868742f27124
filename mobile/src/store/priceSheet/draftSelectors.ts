import { reviewDraftRow, type DraftRowReview } from '@petik/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { selectProductById, selectProductsById } from '../catalogSlice';
import type { RootState } from '../createStore';
import { priceDraftValue } from './draftValues';

const getRowReview = weakMapMemoize(reviewDraftRow);

export function selectDraftRow(state: RootState, productId: string) {
  return priceDraftValue.select(state)[productId];
}

export function selectRowReview(state: RootState, productId: string): DraftRowReview | undefined {
  const product = selectProductById(state, productId);
  const row = selectDraftRow(state, productId);
  return product && row && getRowReview(product, row);
}

/** In the order of entry. Rows of products that have since been archived are left out. */
export const selectRowReviews = createSelector(
  [priceDraftValue.select, selectProductsById],
  (draft, productById) =>
    Object.entries(draft).flatMap(([productId, row]) => {
      const product = productById[productId];
      return product?.active ? [getRowReview(product, row)] : [];
    }),
);

export function selectChangedCount(state: RootState): number {
  return selectRowReviews(state).length;
}

export function selectBlockedCount(state: RootState): number {
  return selectRowReviews(state).filter(({ problem }) => problem).length;
}

export function selectConflictingProductIds(state: RootState): string[] {
  return selectRowReviews(state)
    .filter(({ problem }) => problem?.kind === 'conflict')
    .map(({ change }) => change.productId);
}

/** Rows that need a decision come first. A confirmed large move stays among them, so it does not jump. */
export const selectReviewProductIds = createSelector([selectRowReviews], (reviews) => {
  const isFlagged = ({ problem, largeMoves }: DraftRowReview) => problem !== null || largeMoves.length > 0;
  const orderedReviews = [...reviews.filter(isFlagged), ...reviews.filter((review) => !isFlagged(review))];
  return orderedReviews.map(({ change }) => change.productId);
});
