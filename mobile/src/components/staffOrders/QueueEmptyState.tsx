import { useTranslation } from '../../i18n';
import { SetupReminder } from '../staffShop/SetupReminder';
import { EmptyState } from '../ui';
import type { QueueFilter } from './queueView';

export function QueueEmptyState({ filter, onShowAll }: { filter: QueueFilter; onShowAll: () => void }) {
  const { t } = useTranslation();
  const action = { label: t('staffOrders.queue.showAll'), onPress: onShowAll };

  if (filter === 'payments') {
    return (
      <EmptyState
        art={['broccoli', 'lime']}
        title={t('staffOrders.queue.emptyPaymentsTitle')}
        message={t('staffOrders.queue.emptyPaymentsMessage')}
        action={action}
      />
    );
  }
  if (filter !== 'all') {
    return (
      <EmptyState
        title={t('staffOrders.queue.emptyTitle')}
        message={t('staffOrders.queue.emptyFilterMessage')}
        action={action}
      />
    );
  }
  return (
    <>
      <SetupReminder />
      <EmptyState
        art={['kangkung', 'tomato']}
        title={t('staffOrders.queue.emptyTitle')}
        message={t('staffOrders.queue.emptyMessage')}
      />
    </>
  );
}
