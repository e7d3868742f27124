import { FlashList } from '@shopify/flash-list';
import Tags from 'lucide-react-native/icons/tags';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { EmptyState, ErrorState, ListRow, PanelSlice, Screen, SkeletonList } from '../../components/ui';
import { usePagedLiveCollection } from '../../hooks/useLiveQuery';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { PUBLICATIONS_QUERY } from '../../store/priceSheet/publicationQueries';

const PAGE_SIZE = 30;

export function PriceHistoryScreen({ navigation }: ScreenProps<'PriceHistory'>) {
  const { t, formatDateTime } = useTranslation();
  const {
    status,
    data: publications,
    retry,
    loadMore,
  } = usePagedLiveCollection(PUBLICATIONS_QUERY, PAGE_SIZE);

  return (
    <Screen
      title={t('priceSheet.history.title')}
      onBack={navigation.goBack}
      body="fixed"
      banner={<OfflineBanner />}
    >
      {status === 'loading' && <SkeletonList rowCount={6} hasThumbnails />}
      {(status === 'offline' || status === 'error') && <ErrorState onRetry={retry} />}
      {publications?.length === 0 && (
        <EmptyState
          title={t('priceSheet.history.emptyTitle')}
          message={t('priceSheet.history.emptyMessage')}
          action={{ label: t('priceSheet.review.openSheet'), onPress: navigation.goBack }}
        />
      )}
      {publications && publications.length > 0 && (
        <FlashList
          data={publications}
          keyExtractor={({ id }) => id}
          onEndReached={loadMore}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({
            item: { id, publishedAt, publishedByName, priceChangeCount, stockChangeCount },
            index,
          }) => (
            <PanelSlice isFirst={index === 0} isLast={index === publications.length - 1}>
              <ListRow
                icon={Tags}
                tone="success"
                title={formatDateTime(publishedAt)}
                subtitle={[
                  publishedByName,
                  priceChangeCount > 0 && t('priceSheet.history.priceCount', { count: priceChangeCount }),
                  stockChangeCount > 0 && t('priceSheet.history.stockCount', { count: stockChangeCount }),
                ]
                  .filter(Boolean)
                  .join(' · ')}
                onPress={() => navigation.navigate('PricePublication', { publicationId: id })}
              />
            </PanelSlice>
          )}
        />
      )}
    </Screen>
  );
}
