import { type Order, parseOrderReference, sortByDelivery, type SupplyProblems } from '@petik/domain';

import { useLiveDocument } from '../../hooks/useLiveQuery';
import { useTranslation } from '../../i18n';
import { createOrderQuery } from '../../store/orderQueries';
import { EmptyState, ErrorState, SkeletonList } from '../ui';
import type { OrderTask } from './OrderTaskSheet';
import { QueueList } from './QueueList';
import { listOrderRows, matchesSearchText } from './queueView';

interface QueueSearchResultsProps {
  searchText: string;
  loadedOrders: Order[];
  today: string;
  supplyProblems: SupplyProblems;
  onOpenTask: (task: OrderTask) => void;
}

/** Matches the loaded orders as staff type. Without a match, a whole reference reads that one order from the history. */
export function QueueSearchResults({ searchText, loadedOrders, ...listProps }: QueueSearchResultsProps) {
  const { t } = useTranslation();
  const matchById = new Map(
    loadedOrders.filter((order) => matchesSearchText(order, searchText)).map((order) => [order.id, order]),
  );
  const reference = matchById.size === 0 ? parseOrderReference(searchText) : null;
  const lookup = useLiveDocument(reference === null ? null : createOrderQuery(reference));

  if (reference !== null && lookup.status === 'loading') return <SkeletonList rowCount={1} hasThumbnails />;
  if (reference !== null && lookup.status !== 'ready') return <ErrorState onRetry={lookup.retry} />;

  const orders = lookup.data ? [lookup.data] : sortByDelivery([...matchById.values()]);
  if (orders.length === 0) {
    return (
      <EmptyState
        title={t('staffOrders.queue.noMatchTitle')}
        message={t('staffOrders.queue.noMatchMessage')}
      />
    );
  }
  return <QueueList rows={listOrderRows(orders)} {...listProps} />;
}
