import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { LoadFailure } from '../../components/app/LoadFailure';
import { OfflineBanner } from '../../components/app/OfflineBanner';
import { RetailPriceBanner } from '../../components/catalog/home/RetailPriceBanner';
import { HomeHeader } from '../../components/catalog/home/HomeHeader';
import { useHomeSections } from '../../components/catalog/home/useHomeSections';
import {
  ProductGrid,
  ProductGridSkeleton,
  type ProductGridHandle,
} from '../../components/catalog/ProductGrid';
import { useProductListing } from '../../components/catalog/useProductListing';
import { EmptyState, Screen } from '../../components/ui';
import { useTranslation } from '../../i18n';
import { selectCatalogStatus, selectProductIds, useAppSelector } from '../../store';

export function HomeScreen() {
  const { t } = useTranslation();
  const status = useAppSelector(selectCatalogStatus);
  const hasProducts = useAppSelector((state) => selectProductIds(state).length > 0);
  const { listing, refreshListing } = useProductListing();
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const { categories, selectedCategoryId, sections } = useHomeSections(listing, categoryId);
  const gridRef = useRef<ProductGridHandle>(null);
  useScrollToTop(gridRef);

  function selectCategory(newCategoryId: string | null) {
    refreshListing();
    setCategoryId(newCategoryId);
  }

  return (
    <Screen
      body="fixed"
      headerContent={
        <HomeHeader
          categories={categories}
          selectedCategoryId={selectedCategoryId}
          onSelectCategory={selectCategory}
        />
      }
      banner={status === 'ready' && <OfflineBanner hasPrices />}
    >
      {status === 'loading' && <ProductGridSkeleton />}
      {(status === 'offline' || status === 'error') && <LoadFailure status={status} />}
      {status === 'ready' && hasProducts && (
        <ProductGrid
          key={selectedCategoryId}
          ref={gridRef}
          sections={sections}
          header={<RetailPriceBanner />}
        />
      )}
      {status === 'ready' && !hasProducts && (
        <>
          <RetailPriceBanner />
          <EmptyState
            art={['kangkung', 'tomato']}
            title={t('catalog.home.emptyTitle')}
            message={t('catalog.home.emptyMessage')}
          />
        </>
      )}
    </Screen>
  );
}
