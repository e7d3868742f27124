import { searchProductIds } from '@petik/domain';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { ContractPriceRow } from '../../components/staffBusinesses/ContractPriceRow';
import { ContractPriceSheet } from '../../components/staffBusinesses/ContractPriceSheet';
import { EmptyState, ErrorState, PanelSlice, Screen, SearchField, SkeletonList } from '../../components/ui';
import { useLiveCollection, useLiveDocument } from '../../hooks/useLiveQuery';
import { useSearchIndex } from '../../hooks/useSearchIndex';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { selectProductIds, selectProductsById, useAppSelector } from '../../store';
import { createBusinessQuery, createContractPricesQuery } from '../../store/businessQueries';

/** Returns the unarchived products with wholesale terms that match `query`, or null while the index builds. */
function useWholesaleProducts(query: string) {
  const searchIndex = useSearchIndex();
  const allProductIds = useAppSelector(selectProductIds);
  const productById = useAppSelector(selectProductsById);
  const productIds =
    query.trim() === '' ? allProductIds : searchIndex && searchProductIds(searchIndex, query);

  return (
    productIds
      ?.flatMap((id) => productById[id] ?? [])
      .filter((product) => product.active && product.wholesalePriceSen !== null) ?? null
  );
}

/** Stays open after a save, so that staff can price several products in a row. */
export function StaffContractProductsScreen({ route, navigation }: ScreenProps<'StaffContractProducts'>) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const [query, setQuery] = useState('');
  const [editedProductId, setEditedProductId] = useState<string | null>(null);
  const products = useWholesaleProducts(query);
  const business = useLiveDocument(createBusinessQuery(userId));
  const contractPrices = useLiveCollection(createContractPricesQuery(userId));
  const findPriceSen = (id: string | null) =>
    contractPrices.data?.find(({ productId }) => productId === id)?.priceSen;

  function renderBody() {
    if (contractPrices.status === 'loading' || !products) return <SkeletonList rowCount={8} hasThumbnails />;
    if (contractPrices.status !== 'ready') return <ErrorState onRetry={contractPrices.retry} />;
    if (products.length === 0) {
      return (
        <EmptyState
          title={t('staffBusinesses.contract.noProductsTitle')}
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
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('staffBusinesses.contract.searchProducts')}
        />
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
