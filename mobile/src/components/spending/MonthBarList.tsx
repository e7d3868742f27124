import type { MonthlySpending } from '@petik/domain';
import type { ReactNode } from 'react';

import { useTranslation } from '../../i18n';
import { Column, Panel, playSelectionHaptic, SectionHeading, Text } from '../ui';
import { MonthBar } from './MonthBar';

interface MonthBarListProps {
  summaries: MonthlySpending[];
  selectedMonth: string;
  onSelect: (month: string) => void;
  /** Shown under the bars. */
  children?: ReactNode;
}

export function MonthBarList({ summaries, selectedMonth, onSelect, children }: MonthBarListProps) {
  const { t } = useTranslation();
  const maxTotalSen = Math.max(...summaries.map(({ totalSen }) => totalSen));

  return (
    <Panel gap="sm">
      <SectionHeading title={t('spending.byMonth')} />
      <Column role="radiogroup" aria-label={t('spending.byMonth')}>
        {summaries.map((summary) => (
          <MonthBar
            key={summary.id}
            summary={summary}
            maxTotalSen={maxTotalSen}
            isSelected={summary.id === selectedMonth}
            onPress={() => {
              playSelectionHaptic();
              onSelect(summary.id);
            }}
          />
        ))}
      </Column>
      {children}
      <Text variant="caption" color="textSecondary">
        {t('spending.countingRule')}
      </Text>
    </Panel>
  );
}
