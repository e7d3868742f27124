import { getRefundDueSen, type Order } from '@petik/domain';
import type { FormikHelpers } from 'formik';
import { useState } from 'react';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { Banner, Button, showToast, useForm } from '../ui';
import {
  createMoneyValues,
  type MoneyEntry,
  MoneyFields,
  moneyFormSchema,
  type MoneyValues,
} from './MoneyFields';
import { describeRefusal } from './orderTexts';

export function RefundForm({ order, onDone }: { order: Order; onDone: () => void }) {
  const { t, formatMoney } = useTranslation();
  const { callFunction, createId } = useServices();
  const [requestId] = useState(createId);

  const { submit, isSubmitting } = useMutation(
    (entry: MoneyEntry, _helpers: FormikHelpers<MoneyValues>) =>
      callFunction('recordRefund', {
        ...entry,
        requestId,
        orderId: order.id,
        expectedRefundedSen: order.refundedSen,
      }),
    (result, _entry, helpers) => {
      if (result.kind === 'duplicateTransaction') {
        helpers.setFieldError('transactionId', t('staffOrders.payment.duplicate'));
      } else if (result.kind === 'aboveRefundDue') {
        helpers.setFieldError(
          'amountSen',
          t('staffOrders.refund.aboveDue', { amount: formatMoney(result.refundDueSen) }),
        );
      } else {
        if (result.kind === 'ok') showToast({ tone: 'success', message: t('staffOrders.refund.recorded') });
        else showToast({ tone: 'error', message: describeRefusal(result, t) });
        onDone();
      }
    },
  );
  const form = useForm({
    initialValues: createMoneyValues(getRefundDueSen(order)),
    schema: moneyFormSchema,
    onSubmit: submit,
  });

  return (
    <>
      <Banner message={t('staffOrders.refund.instruction')} />
      <MoneyFields form={form} amountLabel={t('staffOrders.refund.amount')} />
      <Button label={t('staffOrders.refund.record')} isLoading={isSubmitting} onPress={form.submitForm} />
    </>
  );
}
