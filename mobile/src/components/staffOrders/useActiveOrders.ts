import { findSupplyProblems, getMalaysiaDate, type Order, type SupplyProblems } from '@petik/domain';

import { useLiveCollection } from '../../hooks/useLiveQuery';
import { useServerNow } from '../../hooks/useServerNow';
import { selectProductsById, useAppSelector } from '../../store';
import { createOverdueOrdersQuery, createUpcomingOrdersQuery } from '../../store/staffOrderQueries';

export interface ActiveOrders {
  status: 'loading' | 'failed' | 'ready';
  retry: () => void;
  today: string;
  /** Every order for today or later, and the earlier ones that are still open. Empty until both have loaded. */
  orders: Order[];
  supplyProblems: SupplyProblems;
}

export function combineStatuses(results: { status: string }[]): ActiveOrders['status'] {
  if (results.every(({ status }) => status === 'ready')) return 'ready';
  return results.every(({ status }) => status === 'ready' || status === 'loading') ? 'loading' : 'failed';
}

export function useActiveOrders(): ActiveOrders {
  const today = getMalaysiaDate(useServerNow());
  const productById = useAppSelector(selectProductsById);
  const overdue = useLiveCollection(createOverdueOrdersQuery(today));
  const upcoming = useLiveCollection(createUpcomingOrdersQuery(today));
  const orders = overdue.data && upcoming.data ? [...overdue.data, ...upcoming.data] : [];

  return {
    status: combineStatuses([overdue, upcoming]),
    retry() {
      overdue.retry();
      upcoming.retry();
    },
    today,
    orders,
    supplyProblems: findSupplyProblems(orders, productById),
  };
}
