import { type Order, QUEUE_DAYS, QUEUE_STAGES, type QueueDay } from '@petik/domain';

import { useTranslation } from '../../i18n';
import { Chip, ChipRow, SegmentedControl } from '../ui';
import { filterDayOrders, type QueueFilter } from './queueView';

const DAY_LABEL_KEYS = {
  today: 'common.today',
  tomorrow: 'common.tomorrow',
  later: 'staffOrders.queue.later',
} as const;

export interface QueueView {
  day: QueueDay;
  filter: QueueFilter;
}

interface QueueFiltersProps {
  view: QueueView;
  onChange: (view: QueueView) => void;
  orders: Order[];
  paymentIssueCount: number;
  today: string;
}

export function QueueFilters({ view, onChange, orders, paymentIssueCount, today }: QueueFiltersProps) {
  const { t } = useTranslation();
  const getChipProps = (filter: QueueFilter) => ({
    isSelected: view.filter === filter,
    onPress: () => onChange({ ...view, filter }),
  });

  return (
    <>
      <SegmentedControl
        value={view.day}
        onChange={(day) => onChange({ day, filter: view.filter === 'payments' ? 'all' : view.filter })}
        options={QUEUE_DAYS.map((day) => ({
          value: day,
          label: t(DAY_LABEL_KEYS[day]),
          count: filterDayOrders(orders, { day, filter: 'all', today }).length || undefined,
        }))}
      />
      <ChipRow>
        <Chip label={t('common.all')} {...getChipProps('all')} />
        <Chip
          label={t('staffOrders.queue.checkPayment')}
          count={paymentIssueCount || undefined}
          {...getChipProps('payments')}
        />
        {QUEUE_STAGES.map((stage) => (
          <Chip
            key={stage}
            label={t(`staffOrders.stage.${stage}`)}
            count={filterDayOrders(orders, { day: view.day, filter: stage, today }).length || undefined}
            {...getChipProps(stage)}
          />
        ))}
      </ChipRow>
    </>
  );
}
