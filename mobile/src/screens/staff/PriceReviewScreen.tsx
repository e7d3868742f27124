import { FlashList } from '@shopify/flash-list';
import { shallowEqual } from 'react-redux';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { CellEditor } from '../../components/priceSheet/CellEditor';
import { PublishFooter } from '../../components/priceSheet/PublishFooter';
import { ReviewCard } from '../../components/priceSheet/ReviewCard';
import { useCellNavigation } from '../../components/priceSheet/useCellNavigation';
import { Column, EmptyState, Screen } from '../../components/ui';
import { useTranslation } from '../../i18n';
import { useOpenTab } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store';
import { selectReviewProductIds } from '../../store/priceSheet/draftSelectors';

export function PriceReviewScreen({ navigation }: ScreenProps<'PriceReview'>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const reviewProductIds = useAppSelector(selectReviewProductIds, shallowEqual);
  const { listRef, productIds, activeCell, editCell, moveToNextCell, stopEditing, centerActiveRow } =
    useCellNavigation(reviewProductIds);
  const openSheet = () => openTab('StaffPrices');

  if (productIds.length === 0) {
    return (
      <Screen title={t('priceSheet.review.title')} onBack={navigation.goBack} body="fixed">
        <EmptyState
          title={t('priceSheet.review.emptyTitle')}
          message={t('priceSheet.review.emptyMessage')}
          action={{ label: t('priceSheet.review.openSheet'), onPress: openSheet }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('priceSheet.review.title')}
      subtitle={t('priceSheet.review.subtitle')}
      onBack={navigation.goBack}
      body="fixed"
      banner={<OfflineBanner />}
      footer={
        activeCell ? (
          <CellEditor cell={activeCell} onMove={moveToNextCell} onDone={stopEditing} />
        ) : (
          <PublishFooter
            onPublished={openSheet}
            onRejected={() => listRef.current?.scrollToTop({ animated: true })}
          />
        )
      }
    >
      <Column isFlexible onLayout={centerActiveRow}>
        <FlashList
          ref={listRef}
          data={productIds}
          keyExtractor={(productId) => productId}
          renderItem={({ item: productId }) => <ReviewCard productId={productId} onEditCell={editCell} />}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </Column>
    </Screen>
  );
}
