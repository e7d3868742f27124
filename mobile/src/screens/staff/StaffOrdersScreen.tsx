import { addDays, getPaymentAction, type Order } from '@petik/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { HeaderButton } from '../../components/app/HeaderButton';
import { OfflineBanner } from '../../components/app/OfflineBanner';
import { BulkMoveSheet, type BulkMoveTask } from '../../components/staffOrders/BulkMoveSheet';
import { type OrderTask, OrderTaskSheet } from '../../components/staffOrders/OrderTaskSheet';
import { QueueEmptyState } from '../../components/staffOrders/QueueEmptyState';
import { QueueFilters, type QueueView } from '../../components/staffOrders/QueueFilters';
import { QueueList } from '../../components/staffOrders/QueueList';
import { QueueSkeleton } from '../../components/staffOrders/QueueSkeleton';
import {
  filterDayOrders,
  listOrderRows,
  listSlotRows,
  sortPaymentQueue,
} from '../../components/staffOrders/queueView';
import { combineStatuses, useActiveOrders } from '../../components/staffOrders/useActiveOrders';
import { useOrderSelection } from '../../components/staffOrders/useOrderSelection';
import { Button, ErrorState, IconButton, Row, Screen } from '../../components/ui';
import { useLiveCollection } from '../../hooks/useLiveQuery';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store';
import { promptForPushOnce } from '../../store/pushThunks';
import { PAYMENT_QUEUE_QUERY } from '../../store/staffOrderQueries';

export function StaffOrdersScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const activeOrders = useActiveOrders();
  const paymentQueue = useLiveCollection(PAYMENT_QUEUE_QUERY);
  const [{ day, filter }, setView] = useState<QueueView>({ day: 'today', filter: 'all' });
  const [task, setTask] = useState<OrderTask | null>(null);
  const [bulkTask, setBulkTask] = useState<BulkMoveTask | null>(null);

  const { orders, today, supplyProblems } = activeOrders;
  const visibleOrders: Order[] =
    filter === 'payments'
      ? sortPaymentQueue(paymentQueue.data ?? [])
      : filterDayOrders(orders, { day, filter, today });
  const selection = useOrderSelection(visibleOrders.map(({ id }) => id));
  const selectedOrders = visibleOrders.filter(({ id }) => selection.selectedIds.has(id));

  function changeView(view: QueueView) {
    selection.clear();
    setView(view);
    // A reported transfer expires within 30 minutes, and is the only push that staff receive.
    if (view.filter === 'payments') dispatch(promptForPushOnce()).catch(crashReporter.record);
  }

  function retry() {
    activeOrders.retry();
    paymentQueue.retry();
  }

  function renderBody() {
    const status = combineStatuses([activeOrders, paymentQueue]);
    if (status === 'loading') return <QueueSkeleton />;
    if (status === 'failed') return <ErrorState onRetry={retry} />;
    if (visibleOrders.length === 0)
      return <QueueEmptyState filter={filter} onShowAll={() => changeView({ day, filter: 'all' })} />;

    const listProps = { today, supplyProblems, onOpenTask: setTask };
    if (filter === 'payments') {
      return (
        <QueueList
          rows={listOrderRows(visibleOrders)}
          title={t('staffOrders.queue.paymentsHeading')}
          getAction={getPaymentAction}
          {...listProps}
        />
      );
    }
    return (
      <QueueList
        key={`${day}/${filter}`}
        rows={listSlotRows(visibleOrders)}
        selection={filter === 'closed' ? undefined : selection}
        {...listProps}
      />
    );
  }

  return (
    <Screen
      title={t('common.tabs.staffOrders')}
      body="fixed"
      banner={<OfflineBanner />}
      actions={
        <>
          <IconButton
            icon={Search}
            label={t('staffOrders.queue.search')}
            onPress={() => navigation.navigate('StaffOrderSearch')}
          />
          <HeaderButton
            icon={ClipboardList}
            label={t('staffOrders.pickList.title')}
            onPress={() =>
              navigation.navigate('StaffPickList', { date: day === 'today' ? today : addDays(today, 1) })
            }
          />
        </>
      }
      headerContent={
        <QueueFilters
          view={{ day, filter }}
          onChange={changeView}
          orders={orders}
          paymentIssueCount={paymentQueue.data?.length ?? 0}
          today={today}
        />
      }
      footer={
        selectedOrders.length > 0 && (
          <Row>
            <Button variant="secondary" label={t('common.actions.cancel')} onPress={selection.clear} />
            <Button
              isFlexible
              label={t('staffOrders.bulk.update', { count: selectedOrders.length })}
              onPress={() => setBulkTask({ orders: selectedOrders, supplyProblems })}
            />
          </Row>
        )
      }
    >
      {renderBody()}
      <OrderTaskSheet task={task} onClose={() => setTask(null)} />
      <BulkMoveSheet task={bulkTask} onClose={() => setBulkTask(null)} onMoved={selection.clear} />
    </Screen>
  );
}
