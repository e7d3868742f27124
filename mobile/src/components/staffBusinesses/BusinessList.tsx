import type { BusinessProfile, BusinessStatus } from '@petik/domain';
import { FlashList } from '@shopify/flash-list';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Store from 'lucide-react-native/icons/store';

import { useLiveCollection } from '../../hooks/useLiveQuery';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { createBusinessesQuery } from '../../store/businessQueries';
import {
  Column,
  EmptyState,
  ErrorState,
  Icon,
  IconCircle,
  PanelSlice,
  Row,
  SkeletonList,
  Text,
  Touchable,
} from '../ui';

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

function BusinessCard({ business }: { business: BusinessProfile }) {
  const { t, formatDate } = useTranslation();
  const navigation = useAppNavigation();
  const { userId, companyName, regNo, appliedAt, reviewedAt } = business;
  const dateText = t(reviewedAt === null ? 'staffBusinesses.appliedOn' : 'staffBusinesses.reviewedOn', {
    date: formatDate(reviewedAt ?? appliedAt, 'dayMonthYear'),
  });

  return (
    <Touchable onPress={() => navigation.navigate('StaffBusinessDetail', { userId })}>
      <PanelSlice isFirst isLast>
        <Row gap="md">
          <IconCircle icon={Store} tone="accent" isLarge />
          <Column isFlexible gap="xxs">
            <Text variant="largeBold">{companyName}</Text>
            <Text>{regNo}</Text>
            <Text variant="caption" color="textSecondary">
              {dateText}
            </Text>
          </Column>
          <Icon icon={ChevronRight} color="textSecondary" />
        </Row>
      </PanelSlice>
    </Touchable>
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
        action={{ label: t('common.clearSearch'), onPress: onClearQuery }}
      />
    );
  }

  return (
    <FlashList
      data={businesses}
      keyExtractor={({ userId }) => userId}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => <BusinessCard business={item} />}
    />
  );
}
