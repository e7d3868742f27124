import type { Order, StatusMoveRequest } from '@petik/domain';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { playImpactHaptic, showToast } from '../ui';
import { describeRefusal } from './orderTexts';

type Move = Omit<StatusMoveRequest, 'orderId' | 'fromStatus'>;

/** Moves one order from the status that staff saw. `onAnswered` runs once the server has accepted or refused. */
export function useStatusMove(onAnswered?: (isMoved: boolean) => void) {
  const { t } = useTranslation();
  const { callFunction } = useServices();

  return useMutation(
    (order: Order, move: Move) =>
      callFunction('advanceOrders', { moves: [{ orderId: order.id, fromStatus: order.status, ...move }] }),
    ({ results: [result = { kind: 'failed' as const }] }, { reference }, { toStatus }) => {
      if (result.kind === 'ok') {
        playImpactHaptic();
        showToast({
          tone: 'success',
          message: t('staffOrders.moved', { reference, status: t(`common.orderStatus.${toStatus}`) }),
        });
      } else {
        showToast({ tone: 'error', message: describeRefusal(result, t) });
      }
      onAnswered?.(result.kind === 'ok');
    },
  );
}
