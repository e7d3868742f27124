import type { OrderStatus } from '@petik/domain';
import { FlashList } from '@shopify/flash-list';

import { usePagedLiveCollection } from '../../hooks/useLiveQuery';
import { useServerNow } from '../../hooks/useServerNow';
import { useTranslation } from '../../i18n';
import { useOpenTab } from '../../navigation/hooks';
import { selectUserId, useAppSelector } from '../../store';
import { createBuyerOrdersQuery } from '../../store/orderQueries';
import { sizes } from '../../theme';
import { EmptyState, ErrorState, Panel, Skeleton, SkeletonGroup } from '../ui';
import { OrderListRow } from './OrderListRow';

export const ORDER_PAGE_SIZE = 20;

function OrderSkeletons({ count }: { count: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Panel key={index}>
          <Skeleton width="55%" />
          <Skeleton width="35%" />
          <Skeleton height={sizes.control} radius="thumbnail" />
          <Skeleton width="25%" />
        </Panel>
      ))}
    </SkeletonGroup>
  );
}

/** Without `statuses`, lists every order. */
export function OrderList({ statuses, onShowAll }: { statuses?: OrderStatus[]; onShowAll(): void }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const nowMs = useServerNow();
  const userId = useAppSelector(selectUserId);
  const orders = usePagedLiveCollection(createBuyerOrdersQuery(userId, statuses), ORDER_PAGE_SIZE);

  if (orders.status === 'loading') return <OrderSkeletons count={3} />;
  if (orders.status !== 'ready') return <ErrorState onRetry={orders.retry} />;
  if (orders.data.length === 0) {
    return statuses ? (
      <EmptyState
        art={['cucumber', 'garlic']}
        title={t('orders.empty.filteredTitle')}
        message={t('orders.empty.filteredMessage')}
        action={{ label: t('orders.empty.showAll'), onPress: onShowAll }}
      />
    ) : (
      <EmptyState
        art={['carrot', 'tomato']}
        title={t('orders.empty.title')}
        message={t('orders.empty.message')}
        action={{ label: t('cart.empty.browse'), onPress: () => openTab('Home') }}
      />
    );
  }

  return (
    <FlashList
      data={orders.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <OrderListRow order={item} nowMs={nowMs} />}
      // A new order belongs in view at the top, not above the scroll position.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={orders.loadMore}
      ListFooterComponent={orders.isLoadingMore ? <OrderSkeletons count={1} /> : null}
    />
  );
}
