import { getMalaysiaDate, getMonthOfDate } from '@petik/domain';
import { useState } from 'react';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { MonthBarList } from '../../components/spending/MonthBarList';
import { MonthFigures } from '../../components/spending/MonthFigures';
import { MonthOrders } from '../../components/spending/MonthOrders';
import { SpendingSkeleton } from '../../components/spending/SpendingSkeleton';
import { StatementButton } from '../../components/spending/StatementButton';
import { TopItems } from '../../components/spending/TopItems';
import { Button, EmptyState, ErrorState, Screen } from '../../components/ui';
import { usePagedLiveCollection } from '../../hooks/useLiveQuery';
import { useServerNow } from '../../hooks/useServerNow';
import { useTranslation } from '../../i18n';
import { useOpenTab } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { selectUserId, useAppSelector } from '../../store';
import { createMonthlySpendingQuery } from '../../store/spendingQueries';

/** Six months, and one more that stays hidden and proves that earlier months exist. */
const PAGE_SIZE = 7;

export function SpendingScreen({ navigation }: ScreenProps<'Spending'>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const userId = useAppSelector(selectUserId);
  const currentMonth = getMonthOfDate(getMalaysiaDate(useServerNow()));
  const [chosenMonth, setChosenMonth] = useState<string | null>(null);
  const months = usePagedLiveCollection(createMonthlySpendingQuery(userId), PAGE_SIZE);
  const summaries = (months.hasMore ? months.data?.slice(0, -1) : months.data) ?? [];
  // A scheduled order can put next month at the top of the list.
  const selectedSummary =
    summaries.find(({ id }) => id === chosenMonth) ??
    summaries.find(({ id }) => id <= currentMonth) ??
    summaries[0];

  return (
    <Screen
      title={t('spending.title')}
      onBack={navigation.goBack}
      actions={selectedSummary && <StatementButton month={selectedSummary.id} />}
      banner={<OfflineBanner />}
    >
      {months.status === 'loading' && <SpendingSkeleton />}
      {(months.status === 'error' || months.status === 'offline') && <ErrorState onRetry={months.retry} />}
      {months.status === 'ready' && !selectedSummary && (
        <EmptyState
          art={['broccoli', 'tomato']}
          title={t('spending.empty.title')}
          message={t('spending.empty.message')}
          action={{ label: t('cart.empty.browse'), onPress: () => openTab('Home') }}
        />
      )}
      {selectedSummary && (
        <>
          <MonthFigures summary={selectedSummary} />
          <MonthBarList summaries={summaries} selectedMonth={selectedSummary.id} onSelect={setChosenMonth}>
            {(months.hasMore || months.isLoadingMore) && (
              <Button
                variant="secondary"
                size="small"
                label={t('spending.showEarlierMonths')}
                isLoading={months.isLoadingMore}
                onPress={months.loadMore}
              />
            )}
          </MonthBarList>
          <TopItems summary={selectedSummary} />
          <MonthOrders summary={selectedSummary} />
        </>
      )}
    </Screen>
  );
}
