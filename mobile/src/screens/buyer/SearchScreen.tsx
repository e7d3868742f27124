import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LoadFailure } from '../../components/app/LoadFailure';
import { OfflineBanner } from '../../components/app/OfflineBanner';
import {
  ProductGrid,
  ProductGridSkeleton,
  type ProductGridHandle,
} from '../../components/catalog/ProductGrid';
import { FilterSheet } from '../../components/catalog/search/FilterSheet';
import { RecentSearches } from '../../components/catalog/search/RecentSearches';
import {
  countActiveFilters,
  listSuppliers,
  NO_FILTERS,
  type SearchFilters,
} from '../../components/catalog/search/searchFilters';
import { SearchHeader } from '../../components/catalog/search/SearchHeader';
import { useRecentSearches } from '../../components/catalog/search/useRecentSearches';
import { useSearchResults } from '../../components/catalog/search/useSearchResults';
import { ViewCartButton } from '../../components/catalog/search/ViewCartButton';
import { useProductListing } from '../../components/catalog/useProductListing';
import { EmptyState, Screen } from '../../components/ui';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { selectCartLineCount, selectCatalogStatus, useAppSelector } from '../../store';

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>) {
  const { opensFilterSheet = false, categoryId = null } = route.params ?? {};
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const status = useAppSelector(selectCatalogStatus);
  const { listing, refreshListing } = useProductListing();
  const { recordSearch } = useRecentSearches();
  const [queryText, setQueryText] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({ ...NO_FILTERS, categoryId });
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(opensFilterSheet);
  const gridRef = useRef<ProductGridHandle>(null);
  const hasCartLines = useAppSelector((state) => selectCartLineCount(state) > 0);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasFooter = hasCartLines && !isKeyboardVisible;
  const query = queryText.trim();
  const resultIds = useSearchResults(listing, query, filters);

  function changeSearch(newQueryText: string, newFilters: SearchFilters) {
    refreshListing();
    setQueryText(newQueryText);
    setFilters(newFilters);
    gridRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function recordSuccessfulSearch() {
    if (query !== '' && resultIds?.length) recordSearch(query);
  }

  const onLeave = useEffectEvent(recordSuccessfulSearch);
  useEffect(() => navigation.addListener('blur', () => onLeave()), [navigation]);
  useEffect(() => navigation.addListener('beforeRemove', () => onLeave()), [navigation]);

  function renderResults() {
    if (status === 'offline' || status === 'error') return <LoadFailure status={status} />;
    if (status === 'loading' || resultIds === null) return <ProductGridSkeleton />;
    if (resultIds.length === 0) {
      return (
        <EmptyState
          art={['long-brinjal', 'yellow-capsicum']}
          title={t('catalog.search.emptyTitle')}
          message={t('catalog.search.emptyMessage')}
          action={{ label: t('catalog.search.clearFilters'), onPress: () => changeSearch('', NO_FILTERS) }}
        />
      );
    }

    const section = {
      id: 'results',
      title: t(
        query === '' && countActiveFilters(filters) === 0
          ? 'catalog.search.allProducts'
          : 'catalog.search.results',
      ),
      detail: t('catalog.home.productCount', { count: resultIds.length }),
      productIds: resultIds,
    };
    return (
      <ProductGrid
        ref={gridRef}
        sections={[section]}
        header={
          query === '' ? (
            <RecentSearches onSelect={(recentQuery) => changeSearch(recentQuery, filters)} />
          ) : undefined
        }
        keepsPosition={false}
        bottomInset={hasFooter ? 0 : insets.bottom}
      />
    );
  }

  return (
    <Screen
      body="fixed"
      isEdgeToEdge
      headerContent={
        <SearchHeader
          queryText={queryText}
          onChangeQueryText={(newQueryText) => changeSearch(newQueryText, filters)}
          onSubmit={recordSuccessfulSearch}
          autoFocus={!opensFilterSheet}
          filters={filters}
          onChangeFilters={(newFilters) => changeSearch(queryText, newFilters)}
          onOpenFilterSheet={() => setIsFilterSheetOpen(true)}
        />
      }
      banner={status === 'ready' && <OfflineBanner hasPrices />}
      footer={hasFooter && <ViewCartButton />}
    >
      {renderResults()}
      <FilterSheet
        isOpen={isFilterSheetOpen}
        onClose={() => setIsFilterSheetOpen(false)}
        filters={filters}
        onChange={(newFilters) => changeSearch(queryText, newFilters)}
        suppliers={listSuppliers(listing)}
        resultCount={resultIds?.length ?? 0}
      />
    </Screen>
  );
}
