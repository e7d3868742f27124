import { getBalanceDueSen, getRefundDueSen, type Order } from '@petik/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { useTranslation } from '../../i18n';
import { Banner } from '../ui';

/** Says where the buyer's money stands: reported, short, due back or returned. */
export function PaymentNotices({ order }: { order: Order }) {
  const { t, formatMoney } = useTranslation();
  const refundDueSen = getRefundDueSen(order);
  const balanceDueSen = getBalanceDueSen(order);

  return (
    <>
      {order.paymentReportedAt !== null && (
        <Banner
          icon={Hourglass}
          message={t(
            order.status === 'cancelled' ? 'orders.payment.reportedLate' : 'orders.payment.reported',
          )}
        />
      )}
      {order.paidSen > 0 && balanceDueSen > 0 && (
        <Banner
          tone="warning"
          title={t('orders.payment.balanceDue', { amount: formatMoney(balanceDueSen) })}
          message={t('checkout.pay.partlyPaid', { amount: formatMoney(order.paidSen) })}
        />
      )}
      {refundDueSen > 0 && (
        <Banner
          tone="accent"
          icon={Undo2}
          title={t('orders.payment.refundDue', { amount: formatMoney(refundDueSen) })}
          message={t('orders.payment.refundDueMessage')}
        />
      )}
      {order.refundedSen > 0 && (
        <Banner
          tone="success"
          message={t('orders.payment.refunded', { amount: formatMoney(order.refundedSen) })}
        />
      )}
    </>
  );
}
