import { type BusinessProfile, findContractPriceIssue } from '@petik/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useLiveCollection } from '../../hooks/useLiveQuery';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { selectCatalogStatus, selectProductsById, useAppSelector } from '../../store';
import { createContractPricesQuery } from '../../store/businessQueries';
import { LoadFailure } from '../app/LoadFailure';
import { Banner, Button, ErrorState, Panel, SectionHeading, SkeletonList, Text } from '../ui';
import { ContractPriceRow } from './ContractPriceRow';
import { ContractPriceSheet } from './ContractPriceSheet';

/** Lists flagged prices first. Renders nothing for an unapproved business that has no contract prices. */
export function ContractPricesPanel({ business: { userId, status } }: { business: BusinessProfile }) {
  const { t, localizeText } = useTranslation();
  const navigation = useAppNavigation();
  const catalogStatus = useAppSelector(selectCatalogStatus);
  const productById = useAppSelector(selectProductsById);
  const contractPrices = useLiveCollection(createContractPricesQuery(userId));
  const [editedProductId, setEditedProductId] = useState<string | null>(null);

  const isApproved = status === 'approved';
  if (!isApproved && !contractPrices.data?.length) return null;
  if (contractPrices.status === 'loading' || catalogStatus === 'loading')
    return <SkeletonList rowCount={2} hasThumbnails />;
  if (contractPrices.status !== 'ready') return <ErrorState onRetry={contractPrices.retry} />;
  if (catalogStatus !== 'ready') return <LoadFailure status={catalogStatus} />;

  const rows = contractPrices.data
    .flatMap(({ productId, priceSen }) => {
      const product = productById[productId];
      if (!product) return [];
      return {
        product,
        priceSen,
        name: localizeText(product.names),
        isFlagged: findContractPriceIssue(product, priceSen) !== null,
      };
    })
    .sort(
      (left, right) =>
        Number(right.isFlagged) - Number(left.isFlagged) || left.name.localeCompare(right.name),
    );
  const flagCount = rows.filter(({ isFlagged }) => isFlagged).length;

  return (
    <Panel>
      <SectionHeading title={t('staffBusinesses.contract.title')} />
      {!isApproved && <Banner message={t('staffBusinesses.contract.inactive')} />}
      {flagCount > 0 && (
        <Banner tone="warning" message={t('staffBusinesses.contract.flagCount', { count: flagCount })} />
      )}
      {rows.length === 0 && <Text color="textSecondary">{t('staffBusinesses.contract.empty')}</Text>}
      {rows.map(({ product, priceSen }) => (
        <ContractPriceRow
          key={product.id}
          product={product}
          priceSen={priceSen}
          onPress={() => setEditedProductId(product.id)}
        />
      ))}
      <Button
        variant="tonal"
        size="small"
        icon={Plus}
        label={t('staffBusinesses.contract.add')}
        onPress={() => navigation.navigate('StaffContractProducts', { userId })}
      />
      <ContractPriceSheet
        userId={userId}
        productId={editedProductId}
        savedPriceSen={rows.find(({ product }) => product.id === editedProductId)?.priceSen}
        onClose={() => setEditedProductId(null)}
      />
    </Panel>
  );
}
