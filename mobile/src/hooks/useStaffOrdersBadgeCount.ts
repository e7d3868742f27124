import { PAYMENT_QUEUE_QUERY } from '../store/staffOrderQueries';
import { useLiveCollection } from './useLiveQuery';

/** Counts the payments that buyers have reported, which staff must confirm within minutes. */
export function useStaffOrdersBadgeCount(): number {
  const { data: orders = [] } = useLiveCollection(PAYMENT_QUEUE_QUERY);
  return orders.filter(({ paymentIssue }) => paymentIssue === 'reported').length;
}
