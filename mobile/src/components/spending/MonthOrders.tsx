import type { MonthlySpending } from '@petik/domain';
import { StyleSheet } from 'react-native';

import { usePagedLiveCollection } from '../../hooks/useLiveQuery';
import { useTranslation } from '../../i18n';
import { selectUserId, useAppSelector } from '../../store';
import { createMonthOrdersQuery } from '../../store/spendingQueries';
import { spacing } from '../../theme';
import { OrderListRow } from '../orders/OrderListRow';
import { Banner, Button, Column, Panel, SectionHeading, SkeletonList } from '../ui';

const PAGE_SIZE = 10;

export function MonthOrders({ summary }: { summary: MonthlySpending }) {
  const { t, formatMonth } = useTranslation();
  const userId = useAppSelector(selectUserId);
  const orders = usePagedLiveCollection(createMonthOrdersQuery({ userId, month: summary.id }), PAGE_SIZE);
  const canShowMore =
    orders.isLoadingMore || (orders.hasMore && summary.orderCount > (orders.data?.length ?? 0));

  return (
    <Column>
      <Column style={styles.heading}>
        <SectionHeading title={t('spending.monthOrders', { month: formatMonth(summary.id) })} />
      </Column>
      {orders.status === 'loading' && <SkeletonList rowCount={3} />}
      {(orders.status === 'error' || orders.status === 'offline') && (
        <Panel>
          <Banner
            tone="warning"
            title={t('common.loadError.title')}
            message={t('common.loadError.message')}
            action={{ label: t('common.actions.retry'), onPress: orders.retry }}
          />
        </Panel>
      )}
      {orders.data?.map((order) => (
        <OrderListRow key={order.id} order={order} />
      ))}
      {canShowMore && (
        <Button
          variant="link"
          label={t('spending.showMoreOrders')}
          isLoading={orders.isLoadingMore}
          onPress={orders.loadMore}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
