import { MAX_STATUS_MOVE_COUNT, type Order, type OrderStatus, type SupplyProblems } from '@petik/domain';
import { useState } from 'react';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { useServices } from '../../services/ServicesContext';
import { Banner, Button, Checkbox, Column, OptionRow, Sheet } from '../ui';
import { type BulkMoveReport, BulkMoveResults } from './BulkMoveResults';
import { describeRefusal, getMoveLabel } from './orderTexts';
import { type BulkMovePlan, type OrderOutcome, planBulkMoves } from './planBulkMoves';

export interface BulkMoveTask {
  /** The orders and their supply as staff saw them when they opened the sheet. */
  orders: Order[];
  supplyProblems: SupplyProblems;
}

interface BulkMoveSheetProps {
  task: BulkMoveTask | null;
  onClose: () => void;
  onMoved?: () => void;
}

interface BulkMoveFormProps extends BulkMoveSheetProps {
  task: BulkMoveTask;
  onOpenRefused: (outcome: OrderOutcome) => void;
}

function BulkMoveForm({ task, onClose, onMoved, onOpenRefused }: BulkMoveFormProps) {
  const { t, formatMoney } = useTranslation();
  const { callFunction } = useServices();
  const [chosenStatus, setChosenStatus] = useState<OrderStatus | null>(null);
  const [isCashCollected, setIsCashCollected] = useState(false);
  const [report, setReport] = useState<BulkMoveReport | null>(null);

  const { submit, isSubmitting } = useMutation(
    ({ readyOrders, toStatus }: BulkMovePlan, hasCash: boolean) =>
      callFunction('advanceOrders', {
        moves: readyOrders.map(({ id, status }) => ({
          orderId: id,
          fromStatus: status,
          toStatus,
          isCashCollected: hasCash,
        })),
      }),
    ({ results }, { readyOrders, skippedOutcomes, toStatus }) => {
      const outcomes = readyOrders.map((order, index) => ({
        order,
        result: results[index] ?? { kind: 'failed' as const },
      }));
      setReport({ toStatus, outcomes: [...skippedOutcomes, ...outcomes] });
      onMoved?.();
    },
  );
  if (report) return <BulkMoveResults report={report} onOpenRefused={onOpenRefused} onDone={onClose} />;

  const plans = planBulkMoves(task.orders, task.supplyProblems);
  const plan = plans.find(
    ({ toStatus, readyOrders }) => readyOrders.length > 0 && (chosenStatus ?? toStatus) === toStatus,
  );
  const isCashAsked = plan?.toStatus === 'delivered' && plan.cashDueSen > 0;
  const isOverLimit = plan !== undefined && plan.readyOrders.length > MAX_STATUS_MOVE_COUNT;

  function describePlan({ readyOrders, skippedOutcomes: [firstSkipped] }: BulkMovePlan): string | undefined {
    if (task.orders.length > 1)
      return t('staffOrders.bulk.readyCount', { ready: readyOrders.length, total: task.orders.length });
    return firstSkipped && firstSkipped.result.kind !== 'ok'
      ? describeRefusal(firstSkipped.result, t)
      : undefined;
  }

  return (
    <>
      <Column role="radiogroup" gap="sm">
        {plans.map((option) => (
          <OptionRow
            key={option.toStatus}
            title={t(`common.orderStatus.${option.toStatus}`)}
            subtitle={describePlan(option)}
            isSelected={option === plan}
            isDisabled={option.readyOrders.length === 0 || isSubmitting}
            onPress={() => setChosenStatus(option.toStatus)}
          />
        ))}
      </Column>
      {isCashAsked && (
        <Checkbox
          label={t('staffOrders.bulk.cashCollected', { amount: formatMoney(plan.cashDueSen) })}
          subtitle={t('staffOrders.cash.hint')}
          isChecked={isCashCollected}
          onChange={setIsCashCollected}
        />
      )}
      {isOverLimit && (
        <Banner tone="danger" message={t('staffOrders.bulk.tooMany', { limit: MAX_STATUS_MOVE_COUNT })} />
      )}
      {plan && (
        <Button
          label={plan.toStatus === 'confirmed' ? t('common.actions.confirm') : getMoveLabel(plan.toStatus, t)}
          amount={t('staffOrders.orderCount', { count: plan.readyOrders.length })}
          isLoading={isSubmitting}
          isDisabled={isOverLimit}
          onPress={() => submit(plan, isCashAsked && isCashCollected)}
        />
      )}
    </>
  );
}

/** Moves one or many orders to any later status, then shows the result for each. */
export function BulkMoveSheet({ task, onClose, onMoved }: BulkMoveSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openRefusedOrder({ order, result }: OrderOutcome) {
    onClose();
    navigation.navigate(result.kind === 'short' ? 'StaffPackOrder' : 'StaffOrderDetail', {
      orderId: order.id,
    });
  }

  return (
    <Sheet isOpen={task !== null} onClose={onClose} title={t('staffOrders.bulk.title')}>
      {task && (
        <BulkMoveForm task={task} onClose={onClose} onMoved={onMoved} onOpenRefused={openRefusedOrder} />
      )}
    </Sheet>
  );
}
