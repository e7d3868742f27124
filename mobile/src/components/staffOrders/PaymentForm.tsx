import { getExpectedPaymentSen, isPaymentOverdue, type Order } from '@petik/domain';
import type { FormikHelpers } from 'formik';
import { useState } from 'react';

import { useMutation } from '../../hooks/useMutation';
import { useServerNow } from '../../hooks/useServerNow';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { Banner, Button, Column, showToast, useForm } from '../ui';
import {
  createMoneyValues,
  type MoneyEntry,
  MoneyFields,
  moneyFormSchema,
  type MoneyValues,
} from './MoneyFields';
import { describeRefusal } from './orderTexts';

export function PaymentForm({ order, onDone }: { order: Order; onDone: () => void }) {
  const { t, formatMoney } = useTranslation();
  const { callFunction, createId } = useServices();
  const [requestId] = useState(createId);
  const nowMs = useServerNow();
  const { id: orderId, paymentReportedAt } = order;

  function describeRecordedPayment({
    refundDueSen,
    balanceDueSen,
  }: {
    refundDueSen: number;
    balanceDueSen: number;
  }) {
    if (refundDueSen > 0)
      return t('staffOrders.payment.recordedWithRefund', { amount: formatMoney(refundDueSen) });
    if (balanceDueSen > 0)
      return t('staffOrders.payment.recordedWithBalance', { amount: formatMoney(balanceDueSen) });
    return t('staffOrders.payment.recorded');
  }

  const payment = useMutation(
    (entry: MoneyEntry, _helpers: FormikHelpers<MoneyValues>) =>
      callFunction('recordPayment', { ...entry, requestId, orderId, expectedPaidSen: order.paidSen }),
    (result, _entry, helpers) => {
      if (result.kind === 'duplicateTransaction') {
        helpers.setFieldError('transactionId', t('staffOrders.payment.duplicate'));
        return;
      }
      if (result.kind === 'ok') showToast({ tone: 'success', message: describeRecordedPayment(result) });
      else showToast({ tone: 'error', message: describeRefusal(result, t) });
      onDone();
    },
  );
  const dismissal = useMutation(
    (expectedReportedAt: number) => callFunction('dismissPaymentReport', { orderId, expectedReportedAt }),
    (result) => {
      if (result.kind === 'ok') showToast({ tone: 'info', message: t('staffOrders.payment.dismissed') });
      else showToast({ tone: 'error', message: describeRefusal(result, t) });
      onDone();
    },
  );
  const form = useForm({
    initialValues: createMoneyValues(getExpectedPaymentSen(order)),
    schema: moneyFormSchema,
    onSubmit: payment.submit,
  });

  return (
    <>
      {order.status === 'cancelled' || isPaymentOverdue(order, nowMs) ? (
        <Banner tone="warning" message={t('staffOrders.payment.late')} />
      ) : (
        order.paymentMethod !== 'cod' && (
          <Banner message={t('staffOrders.payment.check', { reference: order.reference })} />
        )
      )}
      <MoneyFields form={form} amountLabel={t('staffOrders.payment.amount')} />
      <Column gap="sm">
        <Button
          label={t('staffOrders.payment.record')}
          isLoading={payment.isSubmitting}
          isDisabled={dismissal.isSubmitting}
          onPress={form.submitForm}
        />
        {paymentReportedAt !== null && (
          <Button
            label={t('staffOrders.payment.notFound')}
            variant="secondary"
            isLoading={dismissal.isSubmitting}
            isDisabled={payment.isSubmitting}
            onPress={() => dismissal.submit(paymentReportedAt)}
          />
        )}
      </Column>
    </>
  );
}
