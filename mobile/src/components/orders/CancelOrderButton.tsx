import { canCancelOrder, getRefundDueSen, type Order } from '@petik/domain';
import { useState } from 'react';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { Button, ConfirmSheet, showToast } from '../ui';

/** Shows no button once the buyer may no longer cancel. */
export function CancelOrderButton({ order }: { order: Order }) {
  const { t, formatMoney } = useTranslation();
  const { callFunction } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const refundSen = getRefundDueSen({ ...order, status: 'cancelled' });

  const cancellation = useMutation(
    () => callFunction('cancelOrder', { orderId: order.id }),
    (result) => {
      setIsConfirming(false);
      if (result.kind === 'orderNotFound') showToast({ tone: 'error', message: t('orders.notFound.title') });
      else if (result.kind === 'statusChanged' && result.status !== 'cancelled')
        showToast({ tone: 'error', message: t('orders.cancel.tooLate') });
      else showToast({ tone: 'success', message: t('orders.cancel.done') });
    },
  );

  return (
    <>
      {canCancelOrder(order, 'buyer') && (
        <Button
          variant="danger"
          size="small"
          label={t('orders.cancel.action')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('orders.cancel.title')}
        message={
          refundSen > 0
            ? t('orders.cancel.refundMessage', { amount: formatMoney(refundSen) })
            : t('orders.cancel.message')
        }
        confirmLabel={t('orders.cancel.confirm')}
        cancelLabel={t('orders.cancel.keep')}
        isDestructive
        isLoading={cancellation.isSubmitting}
        onConfirm={() => void cancellation.submit()}
      />
    </>
  );
}
