import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { ContractPriceRow } from '../../components/staffBusinesses/ContractPriceRow';
import { ContractPriceSheet } from '../../components/staffBusinesses/ContractPriceSheet';
import { useListedProducts } from '../../components/staffCatalog/useListedProducts';
import { EmptyState, ErrorState, PanelSlice, Screen, SearchField, SkeletonList } from '../../components/ui';
import { useLiveCollection, useLiveDocument } from '../../hooks/useLiveQuery';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { createBusinessQuery, createContractPricesQuery } from '../../store/businessQueries';

/** Stays open after a save, so that staff can price several products in a row. */
export function StaffContractProductsScreen({ route, navigation }: ScreenProps<'StaffContractProducts'>) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const [query, setQuery] = useState('');
  const [editedProductId, setEditedProductId] = useState<string | null>(null);
  const products = useListedProducts(query).filter(
    ({ active, wholesalePriceSen }) => active && wholesalePriceSen !== null,
  );
  const business = useLiveDocument(createBusinessQuery(userId));
  const contractPrices = useLiveCollection(createContractPricesQuery(userId));
  const findPriceSen = (id: string | null) =>
    contractPrices.data?.find(({ productId }) => productId === id)?.priceSen;

  function renderBody() {
    if (contractPrices.status === 'loading') return <SkeletonList rowCount={8} hasThumbnails />;
    if (contractPrices.status !== 'ready') return <ErrorState onRetry={contractPrices.retry} />;
    if (products.length === 0) {
      return (
        <EmptyState
          title={t('staffCatalog.list.noMatchTitle')}
          message={t('staffBusinesses.contract.noProductsMessage')}
        />
      );
    }
    return (
      <FlashList
        key={query}
        data={products}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item, index }) => (
          <PanelSlice isFirst={index === 0} isLast={index === products.length - 1}>
            <ContractPriceRow
              product={item}
              priceSen={findPriceSen(item.id)}
              onPress={() => setEditedProductId(item.id)}
            />
          </PanelSlice>
        )}
      />
    );
  }

  return (
    <Screen
      title={t('staffBusinesses.contract.chooseProduct')}
      subtitle={business.data?.companyName}
      onBack={navigation.goBack}
      body="fixed"
      banner={<OfflineBanner />}
      headerContent={
        <SearchField value={query} onChangeText={setQuery} placeholder={t('staffCatalog.list.search')} />
      }
    >
      {renderBody()}
      <ContractPriceSheet
        userId={userId}
        productId={editedProductId}
        savedPriceSen={findPriceSen(editedProductId)}
        onClose={() => setEditedProductId(null)}
      />
    </Screen>
  );
}
