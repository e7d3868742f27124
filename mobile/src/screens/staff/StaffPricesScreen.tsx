import { searchProductIds } from '@petik/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { LoadFailure } from '../../components/app/LoadFailure';
import { OfflineBanner } from '../../components/app/OfflineBanner';
import { CellEditor } from '../../components/priceSheet/CellEditor';
import { PriceSheetActions } from '../../components/priceSheet/PriceSheetActions';
import { PriceSheetFilters } from '../../components/priceSheet/PriceSheetFilters';
import { PriceTable } from '../../components/priceSheet/PriceTable';
import { PriceTableSkeleton } from '../../components/priceSheet/PriceTableSkeleton';
import { useCellNavigation } from '../../components/priceSheet/useCellNavigation';
import { Button, EmptyState, Screen } from '../../components/ui';
import { useSearchIndex } from '../../hooks/useSearchIndex';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { selectCatalogStatus, useAppSelector } from '../../store';
import { selectChangedCount } from '../../store/priceSheet/draftSelectors';
import {
  NO_SHEET_FILTERS,
  selectSheetProducts,
  selectVisibleProductIds,
} from '../../store/priceSheet/sheetSelectors';

export function StaffPricesScreen() {
  const { t, locale } = useTranslation();
  const navigation = useAppNavigation();
  const status = useAppSelector(selectCatalogStatus);
  const hasProducts = useAppSelector((state) => selectSheetProducts(state, locale).length > 0);
  if (status === 'ready' && hasProducts) return <PriceSheet />;

  return (
    <Screen title={t('priceSheet.title')} body="fixed">
      {status === 'loading' && <PriceTableSkeleton />}
      {(status === 'offline' || status === 'error') && <LoadFailure status={status} />}
      {status === 'ready' && (
        <EmptyState
          title={t('staffCatalog.list.emptyTitle')}
          message={t('priceSheet.emptyMessage')}
          art={['carrot', 'tomato']}
          action={{
            label: t('staffCatalog.list.add'),
            icon: Plus,
            onPress: () => navigation.navigate('StaffProductForm'),
          }}
        />
      )}
    </Screen>
  );
}

function PriceSheet() {
  const { t, locale } = useTranslation();
  const navigation = useAppNavigation();
  const searchIndex = useSearchIndex();
  const [filters, setFilters] = useState(NO_SHEET_FILTERS);
  const matchingProductIds =
    searchIndex && filters.query.trim() ? searchProductIds(searchIndex, filters.query) : null;
  const visibleProductIds = useAppSelector(
    (state) => selectVisibleProductIds(state, { ...filters, locale, matchingProductIds }),
    shallowEqual,
  );
  const changedCount = useAppSelector(selectChangedCount);
  const { moveToNextCell, stopEditing, ...tableProps } = useCellNavigation(visibleProductIds);
  const { activeCell, productIds } = tableProps;

  const reviewButton = changedCount > 0 && (
    <Button
      label={t('priceSheet.reviewChanges', { count: changedCount })}
      onPress={() => navigation.navigate('PriceReview')}
    />
  );

  return (
    <Screen
      title={t('priceSheet.title')}
      body="fixed"
      actions={activeCell ? undefined : <PriceSheetActions />}
      headerContent={
        <PriceSheetFilters filters={filters} onChange={setFilters} isHidden={activeCell !== null} />
      }
      banner={activeCell ? null : <OfflineBanner hasPrices />}
      footer={
        activeCell ? (
          <CellEditor cell={activeCell} onMove={moveToNextCell} onDone={stopEditing} />
        ) : (
          reviewButton
        )
      }
    >
      {productIds.length > 0 ? (
        // A new key starts each filter's list at the top.
        <PriceTable key={JSON.stringify(filters)} {...tableProps} />
      ) : (
        <EmptyState
          title={t('staffCatalog.list.noMatchTitle')}
          action={{ label: t('staffCatalog.list.showAll'), onPress: () => setFilters(NO_SHEET_FILTERS) }}
        />
      )}
    </Screen>
  );
}
