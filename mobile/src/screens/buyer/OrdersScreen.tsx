import { OPEN_ORDER_STATUSES, ORDER_STATUSES, type OrderStatus } from '@petik/domain';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { OrderList } from '../../components/orders/OrderList';
import { Button, Chip, ChipRow, Screen } from '../../components/ui';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';

const FILTERS = ['all', 'open', ...ORDER_STATUSES] as const;
type OrderFilter = (typeof FILTERS)[number];

function listStatuses(filter: OrderFilter): OrderStatus[] | undefined {
  if (filter === 'all') return undefined;
  return filter === 'open' ? OPEN_ORDER_STATUSES : [filter];
}

export function OrdersScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [chosenFilter, setChosenFilter] = useState<OrderFilter>('all');

  function getFilterLabel(filter: OrderFilter): string {
    if (filter === 'all') return t('common.all');
    return filter === 'open' ? t('orders.inProgress') : t(`common.orderStatus.${filter}`);
  }

  return (
    <Screen
      title={t('orders.title')}
      body="fixed"
      actions={
        <Button
          variant="tonal"
          size="small"
          icon={ChartColumn}
          label={t('spending.title')}
          onPress={() => navigation.navigate('Spending')}
        />
      }
      headerContent={
        <ChipRow>
          {FILTERS.map((filter) => (
            <Chip
              key={filter}
              label={getFilterLabel(filter)}
              isSelected={filter === chosenFilter}
              onPress={() => setChosenFilter(filter)}
            />
          ))}
        </ChipRow>
      }
      banner={<OfflineBanner />}
    >
      <OrderList
        key={chosenFilter}
        statuses={listStatuses(chosenFilter)}
        onShowAll={() => setChosenFilter('all')}
      />
    </Screen>
  );
}
