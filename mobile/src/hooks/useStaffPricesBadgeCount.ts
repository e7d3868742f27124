import { useAppSelector } from '../store';
import { selectChangedCount } from '../store/priceSheet/draftSelectors';

/** Counts the products in the unpublished draft. */
export function useStaffPricesBadgeCount(): number {
  return useAppSelector(selectChangedCount);
}
