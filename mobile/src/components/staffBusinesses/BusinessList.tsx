import type { BusinessProfile, BusinessStatus } from '@petik/domain';
import { FlashList } from '@shopify/flash-list';
import Store from 'lucide-react-native/icons/store';

import { useLiveCollection } from '../../hooks/useLiveQuery';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { createBusinessesQuery } from '../../store/businessQueries';
import { TONE_BY_BUSINESS_STATUS } from '../profile/BusinessSummary';
import { EmptyState, ErrorState, ListRow, PanelSlice, SkeletonList } from '../ui';

/** The longest wait comes first in the queue, and the latest decision first among the rejected. */
const COMPARATOR_BY_STATUS: Record<
  BusinessStatus,
  (left: BusinessProfile, right: BusinessProfile) => number
> = {
  pending: (left, right) => left.appliedAt - right.appliedAt,
  approved: (left, right) => left.companyName.localeCompare(right.companyName),
  rejected: (left, right) => (right.reviewedAt ?? 0) - (left.reviewedAt ?? 0),
};

function matchesQuery({ companyName, regNo }: BusinessProfile, query: string): boolean {
  return `${companyName} ${regNo}`.toLowerCase().includes(query.trim().toLowerCase());
}

function BusinessRow({ business }: { business: BusinessProfile }) {
  const { t, formatDate } = useTranslation();
  const navigation = useAppNavigation();
  const { userId, companyName, regNo, status, appliedAt, reviewedAt } = business;
  const dateText = t(reviewedAt === null ? 'staffBusinesses.appliedOn' : 'staffBusinesses.reviewedOn', {
    date: formatDate(reviewedAt ?? appliedAt, 'dayMonthYear'),
  });

  return (
    <ListRow
      icon={Store}
      tone={TONE_BY_BUSINESS_STATUS[status]}
      title={companyName}
      subtitle={`${regNo}\n${dateText}`}
      onPress={() => navigation.navigate('StaffBusinessDetail', { userId })}
    />
  );
}

interface BusinessListProps {
  status: BusinessStatus;
  query: string;
  onClearQuery: () => void;
}

export function BusinessList({ status, query, onClearQuery }: BusinessListProps) {
  const { t } = useTranslation();
  const result = useLiveCollection(createBusinessesQuery(status));

  if (result.status === 'loading') return <SkeletonList rowCount={5} hasThumbnails />;
  if (result.status !== 'ready') return <ErrorState onRetry={result.retry} />;
  if (result.data.length === 0) {
    return (
      <EmptyState
        art={['sweet-corn', 'red-chilli']}
        title={t(`staffBusinesses.emptyTitle.${status}`)}
        message={t(`staffBusinesses.emptyMessage.${status}`)}
      />
    );
  }

  const businesses = result.data
    .filter((business) => matchesQuery(business, query))
    .sort(COMPARATOR_BY_STATUS[status]);
  if (businesses.length === 0) {
    return (
      <EmptyState
        title={t('staffBusinesses.noMatchTitle')}
        message={t('staffBusinesses.noMatchMessage')}
        action={{ label: t('common.actions.clear'), onPress: onClearQuery }}
      />
    );
  }

  return (
    <FlashList
      data={businesses}
      keyExtractor={({ userId }) => userId}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item, index }) => (
        <PanelSlice isFirst={index === 0} isLast={index === businesses.length - 1}>
          <BusinessRow business={item} />
        </PanelSlice>
      )}
    />
  );
}
