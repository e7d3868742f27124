import {
  getBalanceDueSen,
  isPackingMove,
  type Order,
  type OrderStatus,
  type StaffAction,
} from '@petik/domain';

import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { Button } from '../ui';
import type { ButtonProps } from '../ui/Button';
import type { OrderTask } from './OrderTaskSheet';
import { getMoveLabel } from './orderTexts';
import { countShortLines, type OrderSupply } from './supplyCounts';
import { useStatusMove } from './useStatusMove';

interface OrderActionButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  order: Order;
  action: StaffAction;
  supply: OrderSupply;
  onOpenTask: (task: OrderTask) => void;
}

/** One tap moves the order, unless the move needs packed quantities or an answer about cash first. */
export function OrderActionButton({
  order,
  action,
  supply,
  onOpenTask,
  ...buttonProps
}: OrderActionButtonProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { submit, isSubmitting } = useStatusMove();

  function startMove(toStatus: OrderStatus) {
    if (isPackingMove({ fromStatus: order.status, toStatus }) && countShortLines(supply) > 0) {
      navigation.navigate('StaffPackOrder', { orderId: order.id });
    } else if (toStatus === 'delivered' && getBalanceDueSen(order) > 0) {
      onOpenTask({ kind: 'collectCash', order });
    } else {
      void submit(order, { toStatus });
    }
  }

  function getActionProps(): Pick<ButtonProps, 'label' | 'variant' | 'onPress'> {
    if (action.kind === 'advance')
      return { label: getMoveLabel(action.toStatus, t), onPress: () => startMove(action.toStatus) };
    const onPress = () => onOpenTask({ kind: action.kind, order });
    if (action.kind === 'recordRefund')
      return { label: t('staffOrders.refund.record'), variant: 'tonal', onPress };
    if (order.paymentIssue === 'reported') return { label: t('staffOrders.payment.confirm'), onPress };
    return { label: t('staffOrders.payment.record'), variant: 'tonal', onPress };
  }

  const actionProps = getActionProps();
  return (
    <Button
      {...buttonProps}
      {...actionProps}
      aria-label={`${actionProps.label}, ${order.reference}`}
      isLoading={isSubmitting}
    />
  );
}
