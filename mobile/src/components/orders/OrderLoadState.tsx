import type { LiveResult } from '../../hooks/useLiveQuery';
import { useTranslation } from '../../i18n';
import { useOpenTab } from '../../navigation/hooks';
import { sizes } from '../../theme';
import { Column, EmptyState, ErrorState, Panel, Row, Skeleton, SkeletonGroup } from '../ui';

const TIMELINE_WIDTHS = ['30%', '40%', '32%', '48%', '36%'] as const;

/** Fills a screen that has no order to show. `ready` means that the order does not exist. */
export function OrderLoadState({ status, retry }: Pick<LiveResult<unknown>, 'status' | 'retry'>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();

  if (status === 'error' || status === 'offline') return <ErrorState onRetry={retry} />;
  if (status === 'ready') {
    return (
      <EmptyState
        title={t('orders.notFound.title')}
        message={t('orders.notFound.message')}
        action={{ label: t('orders.empty.showAll'), onPress: () => openTab('Orders') }}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Panel gap="xl">
        <Row gap="md">
          <Skeleton width={sizes.button} height={sizes.button} />
          <Column isFlexible gap="sm">
            <Skeleton width="50%" />
            <Skeleton width="70%" />
          </Column>
        </Row>
        {TIMELINE_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} />
        ))}
      </Panel>
      <Panel>
        <Skeleton height={sizes.field} radius="thumbnail" />
        <Skeleton height={sizes.field} radius="thumbnail" />
      </Panel>
    </SkeletonGroup>
  );
}
