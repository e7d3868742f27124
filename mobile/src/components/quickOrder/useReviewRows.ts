import { type PlannedRow, type Product, reviewListLine } from '@petik/domain';

import { selectProductsById, useAppSelector } from '../../store';
import { useCartAdditionPlan } from './useCartAdditionPlan';
import type { ListEntry } from './useListReview';

export type ReviewRow = { entry: ListEntry } & (
  | { state: 'skipped' }
  | { state: 'needsProduct' }
  | { state: 'needsQty'; product: Product }
  | { state: 'ready'; product: Product; plan: PlannedRow }
);

/** Sorts the entries into the review's sections, at the current prices and stock. */
export function useReviewRows(entries: ListEntry[]) {
  const productById = useAppSelector(selectProductsById);
  const reviews = entries.map((entry) => ({ entry, ...reviewListLine(entry.line, entry.edit, productById) }));
  const plan = useCartAdditionPlan(reviews.filter((review) => review.state === 'ready'));

  return {
    plan,
    rowsBySection: {
      unresolved: reviews.filter((review) => review.state === 'needsProduct' || review.state === 'needsQty'),
      ready: plan.rows,
      skipped: reviews.filter((review) => review.state === 'skipped'),
    },
  };
}
