import { OfflineBanner } from '../../components/app/OfflineBanner';
import { ApplicationPanel } from '../../components/staffBusinesses/ApplicationPanel';
import { ContractPricesPanel } from '../../components/staffBusinesses/ContractPricesPanel';
import { DecisionButtons } from '../../components/staffBusinesses/DecisionButtons';
import { EmptyState, ErrorState, Screen, SkeletonList } from '../../components/ui';
import { useLiveDocument } from '../../hooks/useLiveQuery';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { createBusinessQuery } from '../../store/businessQueries';

export function StaffBusinessDetailScreen({ route, navigation }: ScreenProps<'StaffBusinessDetail'>) {
  const { t } = useTranslation();
  const { status, data: business, retry } = useLiveDocument(createBusinessQuery(route.params.userId));

  return (
    <Screen
      title={t('staffBusinesses.detailTitle')}
      onBack={navigation.goBack}
      banner={<OfflineBanner />}
      footer={business && <DecisionButtons business={business} />}
    >
      {status === 'loading' && <SkeletonList rowCount={4} hasThumbnails />}
      {(status === 'error' || status === 'offline') && <ErrorState onRetry={retry} />}
      {business === null && (
        <EmptyState
          title={t('staffBusinesses.missingTitle')}
          message={t('staffBusinesses.missingMessage')}
          action={{ label: t('staffBusinesses.title'), onPress: navigation.goBack }}
        />
      )}
      {business && (
        <>
          <ApplicationPanel business={business} />
          <ContractPricesPanel business={business} />
        </>
      )}
    </Screen>
  );
}
