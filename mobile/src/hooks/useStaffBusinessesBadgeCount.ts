import { createBusinessesQuery } from '../store/businessQueries';
import { useLiveCollection } from './useLiveQuery';

/** Returns the number of applications that await review. */
export function useStaffBusinessesBadgeCount(): number {
  return useLiveCollection(createBusinessesQuery('pending')).data?.length ?? 0;
}
