import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { ProductFilterChips } from '../../components/staffCatalog/ProductFilterChips';
import { matchesProductFilter, type ProductFilter } from '../../components/staffCatalog/productFilters';
import { StaffProductRow } from '../../components/staffCatalog/StaffProductRow';
import { useListedProducts } from '../../components/staffCatalog/useListedProducts';
import { LoadPlaceholder } from '../../components/staffShop/LoadPlaceholder';
import { SetupReminder } from '../../components/staffShop/SetupReminder';
import { useCatalogLoadState } from '../../components/staffShop/useShopData';
import { Button, EmptyState, PanelSlice, Screen, SearchField } from '../../components/ui';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { selectProducts, useAppSelector } from '../../store';

const ALL_FILTER: ProductFilter = { kind: 'all' };

export function StaffProductsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const loadState = useCatalogLoadState();
  const products = useAppSelector(selectProducts);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ProductFilter>(ALL_FILTER);
  // A search of all products also finds archived ones.
  const isUnfiltered = filter.kind === 'all' && query.trim() !== '';
  const listedProducts = useListedProducts(query).filter(
    (product) => isUnfiltered || matchesProductFilter(product, filter),
  );
  const hasProducts = products.length > 0;
  const addAction = {
    label: t('staffCatalog.list.add'),
    icon: Plus,
    onPress: () => navigation.navigate('StaffProductForm'),
  };

  function clearFilters() {
    setQuery('');
    setFilter(ALL_FILTER);
  }

  function renderBody() {
    if (loadState.status !== 'ready') return <LoadPlaceholder loadState={loadState} />;
    if (!hasProducts) {
      return (
        <EmptyState
          title={t('staffCatalog.list.emptyTitle')}
          message={t('staffCatalog.list.emptyMessage')}
          art={['carrot', 'tomato']}
          action={addAction}
        />
      );
    }
    if (listedProducts.length === 0) {
      const action = { label: t('staffCatalog.list.showAll'), onPress: clearFilters };
      return <EmptyState title={t('staffCatalog.list.noMatchTitle')} action={action} />;
    }
    return (
      <FlashList
        // A new key returns the list to its top.
        key={JSON.stringify([filter, query])}
        data={listedProducts}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item: product, index }) => (
          <PanelSlice isFirst={index === 0} isLast={index === listedProducts.length - 1}>
            <StaffProductRow
              product={product}
              onPress={() => navigation.navigate('StaffProductForm', { productId: product.id })}
            />
          </PanelSlice>
        )}
      />
    );
  }

  return (
    <Screen
      title={t('common.tabs.staffProducts')}
      actions={
        hasProducts && (
          <Button {...addAction} label={t('common.actions.add')} aria-label={addAction.label} size="small" />
        )
      }
      headerContent={
        hasProducts && (
          <>
            <SearchField value={query} onChangeText={setQuery} placeholder={t('staffCatalog.list.search')} />
            <ProductFilterChips products={products} filter={filter} onChange={setFilter} />
          </>
        )
      }
      banner={loadState.status === 'ready' ? <OfflineBanner hasPrices /> : null}
      body="fixed"
    >
      <SetupReminder />
      {renderBody()}
    </Screen>
  );
}
