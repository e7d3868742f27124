import { getNextStaffAction } from '@petik/domain';
import { useState } from 'react';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { OrderLineRow } from '../../components/orders/OrderLineRow';
import { OrderTimeline } from '../../components/orders/OrderTimeline';
import { OrderTotals } from '../../components/orders/OrderTotals';
import { InvoiceButton } from '../../components/spending/InvoiceButton';
import { BulkMoveSheet, type BulkMoveTask } from '../../components/staffOrders/BulkMoveSheet';
import { BuyerPanel } from '../../components/staffOrders/BuyerPanel';
import { MoreActionsPanel } from '../../components/staffOrders/MoreActionsPanel';
import { OrderActionButton } from '../../components/staffOrders/OrderActionButton';
import { OrderPlaceholder } from '../../components/staffOrders/OrderPlaceholder';
import { type OrderTask, OrderTaskSheet } from '../../components/staffOrders/OrderTaskSheet';
import { StaffOrderBadges } from '../../components/staffOrders/StaffOrderBadges';
import { StaffOrderNotices } from '../../components/staffOrders/StaffOrderNotices';
import { StaffPaymentPanel } from '../../components/staffOrders/StaffPaymentPanel';
import { SupplyBadges } from '../../components/staffOrders/SupplyBadges';
import { useStaffOrder } from '../../components/staffOrders/useStaffOrder';
import { Divider, Panel, Screen, SectionHeading } from '../../components/ui';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function StaffOrderDetailScreen({ route, navigation }: ScreenProps<'StaffOrderDetail'>) {
  const { t } = useTranslation();
  const { status, retry, order, today, supplyProblems } = useStaffOrder(route.params.orderId);
  const [task, setTask] = useState<OrderTask | null>(null);
  const [bulkTask, setBulkTask] = useState<BulkMoveTask | null>(null);

  if (!order) {
    return (
      <Screen title={t('staffOrders.detail.title')} onBack={navigation.goBack} body="fixed">
        <OrderPlaceholder status={status} retry={retry} />
      </Screen>
    );
  }

  const supply = supplyProblems[order.id];
  const action = getNextStaffAction(order);
  return (
    <Screen
      title={order.reference}
      onBack={navigation.goBack}
      banner={<OfflineBanner />}
      footer={
        action && <OrderActionButton order={order} action={action} supply={supply} onOpenTask={setTask} />
      }
    >
      <BuyerPanel order={order}>
        <StaffOrderBadges order={order} supply={supply} today={today} />
        <StaffOrderNotices order={order} />
      </BuyerPanel>
      <Panel>
        <SectionHeading title={t('common.itemCount', { count: order.lines.length })} />
        {order.lines.map((line) => (
          <OrderLineRow key={line.productId} line={line}>
            <SupplyBadges supply={supply?.[line.productId]} unit={line.unit} />
          </OrderLineRow>
        ))}
        <Divider />
        <OrderTotals order={order} />
        <InvoiceButton order={order} size="small" />
      </Panel>
      <MoreActionsPanel
        order={order}
        onSkipAhead={() => setBulkTask({ orders: [order], supplyProblems })}
        onCancel={() => setTask({ kind: 'cancel', order })}
      />
      <StaffPaymentPanel order={order} onOpenTask={setTask} />
      <Panel>
        <SectionHeading title={t('staffOrders.detail.progress')} />
        <OrderTimeline order={order} />
      </Panel>
      <OrderTaskSheet task={task} onClose={() => setTask(null)} />
      <BulkMoveSheet task={bulkTask} onClose={() => setBulkTask(null)} />
    </Screen>
  );
}
