import type { PublicationLine } from '@petik/domain';
import { FlashList } from '@shopify/flash-list';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { ProductThumbnail } from '../../components/catalog/ProductThumbnail';
import { ValueChanges } from '../../components/priceSheet/ValueChanges';
import {
  Column,
  EmptyState,
  ErrorState,
  PanelSlice,
  Row,
  Screen,
  SkeletonList,
  Text,
} from '../../components/ui';
import { useLiveDocument, usePagedLiveCollection } from '../../hooks/useLiveQuery';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { selectProductById, useAppSelector } from '../../store';
import {
  createPublicationPagesQuery,
  createPublicationQuery,
} from '../../store/priceSheet/publicationQueries';

const PAGES_PER_LOAD = 2;

function PublishedLineCard({ line }: { line: PublicationLine }) {
  const { localizeText } = useTranslation();
  const imageUrl = useAppSelector((state) => selectProductById(state, line.productId)?.imageUrls[0]);

  return (
    <PanelSlice isFirst isLast gap="md">
      <Row>
        <ProductThumbnail imageUrl={imageUrl} size="small" />
        <Column isFlexible>
          <Text variant="largeBold">{localizeText(line.names)}</Text>
        </Column>
      </Row>
      <ValueChanges line={line} />
    </PanelSlice>
  );
}

export function PricePublicationScreen({ route, navigation }: ScreenProps<'PricePublication'>) {
  const { t, formatDateTime } = useTranslation();
  const { publicationId } = route.params;
  const { data: publication } = useLiveDocument(createPublicationQuery(publicationId));
  const {
    status,
    data: pages,
    retry,
    loadMore,
  } = usePagedLiveCollection(createPublicationPagesQuery(publicationId), PAGES_PER_LOAD);

  return (
    <Screen
      title={publication ? formatDateTime(publication.publishedAt) : t('priceSheet.history.title')}
      subtitle={
        publication
          ? `${publication.publishedByName} · ${t('priceSheet.history.productCount', { count: publication.productCount })}`
          : undefined
      }
      onBack={navigation.goBack}
      body="fixed"
      banner={<OfflineBanner />}
    >
      {status === 'loading' && <SkeletonList rowCount={6} hasThumbnails />}
      {(status === 'offline' || status === 'error') && <ErrorState onRetry={retry} />}
      {pages?.length === 0 && (
        <EmptyState
          title={t('common.failure.notFound')}
          action={{ label: t('common.actions.back'), onPress: navigation.goBack }}
        />
      )}
      {pages && pages.length > 0 && (
        <FlashList
          tabIndex={0}
          data={pages.flatMap(({ lines }) => lines)}
          keyExtractor={({ productId }) => productId}
          onEndReached={loadMore}
          renderItem={({ item: line }) => <PublishedLineCard line={line} />}
        />
      )}
    </Screen>
  );
}
