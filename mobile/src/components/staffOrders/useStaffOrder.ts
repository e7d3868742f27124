import { useLiveDocument } from '../../hooks/useLiveQuery';
import { createOrderQuery } from '../../store/orderQueries';
import { combineStatuses, useActiveOrders } from './useActiveOrders';

/** `order` stays null until the other orders have loaded too, because they decide whether it is short. */
export function useStaffOrder(orderId: string) {
  const activeOrders = useActiveOrders();
  const lookup = useLiveDocument(createOrderQuery(orderId));
  const status = combineStatuses([activeOrders, lookup]);

  return {
    status,
    retry() {
      activeOrders.retry();
      lookup.retry();
    },
    order: status === 'ready' ? (lookup.data ?? null) : null,
    today: activeOrders.today,
    supplyProblems: activeOrders.supplyProblems,
  };
}
