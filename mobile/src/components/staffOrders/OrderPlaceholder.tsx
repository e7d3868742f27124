import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { EmptyState, ErrorState, SkeletonList } from '../ui';
import type { ActiveOrders } from './useActiveOrders';

/** Fills a screen that has no order to show. `ready` means that the order does not exist. */
export function OrderPlaceholder({ status, retry }: Pick<ActiveOrders, 'status' | 'retry'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (status === 'loading') return <SkeletonList hasThumbnails />;
  if (status === 'failed') return <ErrorState onRetry={retry} />;
  return (
    <EmptyState
      title={t('staffOrders.detail.notFoundTitle')}
      message={t('staffOrders.detail.notFoundMessage')}
      action={{ label: t('common.actions.back'), onPress: navigation.goBack }}
    />
  );
}
