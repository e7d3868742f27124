import { canCancelOrder, getBalanceDueSen, type Order } from '@petik/domain';

import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { InvoiceButton } from '../spending/InvoiceButton';
import { Button, Row } from '../ui';
import { ReorderButton } from './ReorderButton';

export function OrderActions({ order }: { order: Order }) {
  const { t, formatMoney } = useTranslation();
  const navigation = useAppNavigation();
  const openPayment = () => navigation.navigate('Payment', { orderId: order.id });

  if (order.paymentStatus === 'pending') {
    return order.paymentReportedAt === null ? (
      <Button
        label={t('orders.payment.payNow')}
        amount={formatMoney(getBalanceDueSen(order))}
        onPress={openPayment}
      />
    ) : (
      <Button variant="secondary" label={t('orders.payment.details')} onPress={openPayment} />
    );
  }

  const isNewOrder = canCancelOrder(order, 'buyer');
  const isCancelledWhilePaying =
    order.status === 'cancelled' && order.paymentMethod !== 'cod' && order.paidSen === 0;
  return (
    <Row>
      <InvoiceButton order={order} />
      {isCancelledWhilePaying && (
        <Button variant="secondary" label={t('checkout.pay.title')} onPress={openPayment} />
      )}
      <ReorderButton
        isFlexible
        variant={isNewOrder ? 'secondary' : 'primary'}
        order={order}
        label={t('orders.reorder.action')}
      />
    </Row>
  );
}
