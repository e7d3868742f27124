import { listForwardStatuses, type Order } from '@petik/domain';
import { useState } from 'react';

import { OrderPlaceholder } from '../../components/staffOrders/OrderPlaceholder';
import { PackOrderForm } from '../../components/staffOrders/PackOrderForm';
import { useStaffOrder } from '../../components/staffOrders/useStaffOrder';
import { EmptyState, Screen } from '../../components/ui';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function StaffPackOrderScreen({ route, navigation }: ScreenProps<'StaffPackOrder'>) {
  const { t } = useTranslation();
  const { status, retry, order, supplyProblems } = useStaffOrder(route.params.orderId);
  // The form outlives a change of status, so typed quantities stay and the server explains any refusal.
  const [packableOrder, setPackableOrder] = useState<Order | null>(null);
  if (order && order !== packableOrder && listForwardStatuses(order).includes('packed'))
    setPackableOrder(order);

  if (packableOrder) return <PackOrderForm order={packableOrder} supply={supplyProblems[packableOrder.id]} />;
  return (
    <Screen title={t('staffOrders.pack.title')} onBack={navigation.goBack} body="fixed">
      {order ? (
        <EmptyState
          title={t('staffOrders.pack.closedTitle')}
          message={t('staffOrders.pack.closedMessage')}
          action={{ label: t('common.actions.back'), onPress: navigation.goBack }}
        />
      ) : (
        <OrderPlaceholder status={status} retry={retry} />
      )}
    </Screen>
  );
}
