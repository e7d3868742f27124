import type { Order } from '@petik/domain';
import Timer from 'lucide-react-native/icons/timer';

import { useTranslation } from '../../i18n';
import { Banner } from '../ui';

export function StaffOrderNotices({ order }: { order: Order }) {
  const { t, formatTime, formatDateTime } = useTranslation();
  const { cancellation, paymentReportedAt, paymentDueAt } = order;
  const causeText = cancellation && t(`staffOrders.cancel.cause.${cancellation.cause}`);

  return (
    <>
      {causeText && (
        <Banner
          title={cancellation.reason ? causeText : undefined}
          message={cancellation.reason || causeText}
        />
      )}
      {paymentReportedAt !== null && (
        <Banner
          tone="warning"
          message={t('staffOrders.payment.reportedAt', { time: formatDateTime(paymentReportedAt) })}
        />
      )}
      {order.paymentStatus === 'pending' && paymentDueAt !== null && (
        <Banner icon={Timer} message={t('staffOrders.payment.dueAt', { time: formatTime(paymentDueAt) })} />
      )}
    </>
  );
}
