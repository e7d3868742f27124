import { addDays, buildPickList, getPickDate, holdsReservation } from '@petik/domain';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { useDeviceAction } from '../../components/orders/useDeviceAction';
import { PickListBody } from '../../components/staffOrders/PickListBody';
import { formatPickList, listPickListSections } from '../../components/staffOrders/pickListSections';
import { useActiveOrders } from '../../components/staffOrders/useActiveOrders';
import {
  Banner,
  Chip,
  ChipRow,
  EmptyState,
  ErrorState,
  IconButton,
  Screen,
  SkeletonList,
} from '../../components/ui';
import { useServerNow } from '../../hooks/useServerNow';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { selectProductsById, useAppSelector } from '../../store';

export function StaffPickListScreen({ route, navigation }: ScreenProps<'StaffPickList'>) {
  const translation = useTranslation();
  const { t, formatRelativeDate } = translation;
  const { shareText } = useServices();
  const runDeviceAction = useDeviceAction();
  const nowMs = useServerNow();
  const productById = useAppSelector(selectProductsById);
  const { status, retry, orders, today } = useActiveOrders();
  const [date, setDate] = useState(route.params.date);

  const orderDates = orders
    .filter((order) => holdsReservation(order.status))
    .map((order) => getPickDate(order, today));
  const dates = [...new Set([today, addDays(today, 1), date, ...orderDates])].sort();
  const pickList = buildPickList({ openOrders: orders, productById, date, today });
  const sections = listPickListSections(pickList, translation);
  const shortCount = sections.flatMap(({ items }) => items).filter(({ shortQty }) => shortQty > 0).length;

  function renderBody() {
    if (status === 'loading') return <SkeletonList hasThumbnails />;
    if (status === 'failed') return <ErrorState onRetry={retry} />;
    if (sections.length === 0) {
      return (
        <EmptyState
          art={['siew-pak-choy', 'tomato']}
          title={t('staffOrders.pickList.emptyTitle')}
          message={t('staffOrders.pickList.emptyMessage')}
        />
      );
    }
    return <PickListBody key={date} sections={sections} />;
  }

  return (
    <Screen
      title={t('staffOrders.pickList.title')}
      subtitle={sections.length > 0 ? t('staffOrders.orderCount', { count: pickList.orderCount }) : undefined}
      onBack={navigation.goBack}
      body="fixed"
      banner={<OfflineBanner />}
      actions={
        <IconButton
          icon={Share}
          label={t('staffOrders.pickList.share')}
          isDisabled={sections.length === 0}
          onPress={() => runDeviceAction(() => shareText(formatPickList(sections, date, translation)))}
        />
      }
      headerContent={
        <>
          <ChipRow>
            {dates.map((chipDate) => (
              <Chip
                key={chipDate}
                label={formatRelativeDate(chipDate, nowMs)}
                isSelected={chipDate === date}
                onPress={() => setDate(chipDate)}
              />
            ))}
          </ChipRow>
          {shortCount > 0 && (
            <Banner tone="danger" message={t('staffOrders.pickList.shortCount', { count: shortCount })} />
          )}
          {pickList.awaitingPaymentCount > 0 && (
            <Banner
              message={t('staffOrders.pickList.awaitingPayment', { count: pickList.awaitingPaymentCount })}
            />
          )}
        </>
      }
    >
      {renderBody()}
    </Screen>
  );
}
