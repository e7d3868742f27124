import { canReportPayment, getPaymentPageUrl, type Order } from '@petik/domain';
import ExternalLink from 'lucide-react-native/icons/external-link';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { useServices } from '../../services/ServicesContext';
import { selectIsOffline, useAppSelector } from '../../store';
import { ReorderButton } from '../orders/ReorderButton';
import { useDeviceAction } from '../orders/useDeviceAction';
import { Button, showToast } from '../ui';
import type { ButtonProps } from '../ui/Button';
import type { PaymentResult } from './paymentResult';

function ReportButton({
  order,
  ...buttonProps
}: { order: Order } & Pick<ButtonProps, 'label' | 'variant' | 'size'>) {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  // `notReportable` needs no message: the live order then shows the payment.
  const report = useMutation(
    () => callFunction('reportPayment', { orderId: order.id }),
    ({ kind }) => {
      if (kind === 'ok') showToast({ tone: 'success', message: t('checkout.pay.reportSent') });
      if (kind === 'orderNotFound') showToast({ tone: 'error', message: t('orders.notFound.title') });
    },
  );

  if (!canReportPayment(order)) return null;
  return <Button {...buttonProps} isLoading={report.isSubmitting} onPress={() => void report.submit()} />;
}

type Props = { order: Order; result: PaymentResult | null; paymentPageUrl: string | null };

export function PaymentActions({ order, result, paymentPageUrl }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openWebPage } = useServices();
  const runDeviceAction = useDeviceAction();
  const isOffline = useAppSelector(selectIsOffline);

  if (result === 'failed' || result === 'expired' || result === 'cancelled') {
    return (
      <>
        <ReorderButton order={order} label={t('checkout.pay.orderAgain')} />
        {order.paidSen < order.totalSen && (
          <ReportButton order={order} variant="link" size="small" label={t('checkout.pay.reportLate')} />
        )}
      </>
    );
  }
  if (result === null && paymentPageUrl !== null && order.paymentReportedAt === null) {
    return (
      <>
        <Button
          icon={ExternalLink}
          label={t('checkout.pay.openPage')}
          isDisabled={isOffline}
          onPress={() => runDeviceAction(() => openWebPage(getPaymentPageUrl(paymentPageUrl, order)))}
        />
        <ReportButton order={order} variant="link" size="small" label={t('checkout.pay.report')} />
      </>
    );
  }
  if (result === null && canReportPayment(order))
    return <ReportButton order={order} label={t('checkout.pay.report')} />;
  return (
    <Button
      label={t('checkout.pay.viewOrder')}
      onPress={() => navigation.popTo('OrderDetail', { orderId: order.id })}
    />
  );
}
