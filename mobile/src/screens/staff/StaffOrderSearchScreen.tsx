import { useState } from 'react';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { type OrderTask, OrderTaskSheet } from '../../components/staffOrders/OrderTaskSheet';
import { QueueSearchResults } from '../../components/staffOrders/QueueSearchResults';
import { QueueSkeleton } from '../../components/staffOrders/QueueSkeleton';
import { useActiveOrders } from '../../components/staffOrders/useActiveOrders';
import { EmptyState, ErrorState, Screen, SearchField } from '../../components/ui';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function StaffOrderSearchScreen({ navigation }: ScreenProps<'StaffOrderSearch'>) {
  const { t } = useTranslation();
  const { status, retry, orders, today, supplyProblems } = useActiveOrders();
  const [searchText, setSearchText] = useState('');
  const [task, setTask] = useState<OrderTask | null>(null);

  function renderBody() {
    if (searchText.trim() === '') {
      return (
        <EmptyState
          art={['carrot', 'garlic']}
          title={t('staffOrders.queue.searchTitle')}
          message={t('staffOrders.queue.noMatchMessage')}
        />
      );
    }
    if (status === 'loading') return <QueueSkeleton />;
    if (status === 'failed') return <ErrorState onRetry={retry} />;
    return (
      <QueueSearchResults
        searchText={searchText}
        loadedOrders={orders}
        today={today}
        supplyProblems={supplyProblems}
        onOpenTask={setTask}
      />
    );
  }

  return (
    <Screen
      title={t('staffOrders.queue.search')}
      onBack={navigation.goBack}
      body="fixed"
      banner={<OfflineBanner />}
      headerContent={
        <SearchField
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('staffOrders.queue.searchPlaceholder')}
        />
      }
    >
      {renderBody()}
      <OrderTaskSheet task={task} onClose={() => setTask(null)} />
    </Screen>
  );
}
