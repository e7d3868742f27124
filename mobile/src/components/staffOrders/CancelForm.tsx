import {
  applyCancellation,
  cancellationReasonSchema,
  getRefundDueSen,
  isPackedStatus,
  type Order,
} from '@petik/domain';
import { z } from 'zod';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import {
  Banner,
  Button,
  Checkbox,
  Column,
  FormTextField,
  SheetDiscardGuard,
  showToast,
  useForm,
} from '../ui';
import { describeRefusal } from './orderTexts';

const cancelFormSchema = z.object({ reason: cancellationReasonSchema, shouldRestock: z.boolean() });

export function CancelForm({ order, onDone }: { order: Order; onDone: () => void }) {
  const { t, formatMoney } = useTranslation();
  const { callFunction } = useServices();
  const refundDueSen = getRefundDueSen(applyCancellation(order, { cause: 'staff' }));

  const { submit, isSubmitting } = useMutation(
    (values: z.output<typeof cancelFormSchema>) =>
      callFunction('cancelOrderAsStaff', { ...values, orderId: order.id, fromStatus: order.status }),
    (result) => {
      if (result.kind === 'ok') showToast({ tone: 'success', message: t('staffOrders.cancel.done') });
      else showToast({ tone: 'error', message: describeRefusal(result, t) });
      onDone();
    },
  );
  const form = useForm({
    initialValues: { reason: '', shouldRestock: false },
    schema: cancelFormSchema,
    onSubmit: submit,
  });

  return (
    <>
      {refundDueSen > 0 && (
        <Banner
          tone="warning"
          message={t('staffOrders.cancel.refundNotice', { amount: formatMoney(refundDueSen) })}
        />
      )}
      <FormTextField
        form={form}
        name="reason"
        label={t('staffOrders.cancel.reason')}
        hint={t('staffOrders.cancel.reasonHint')}
        multiline
      />
      {isPackedStatus(order.status) && (
        <Checkbox
          label={t('staffOrders.cancel.restock')}
          subtitle={t('staffOrders.cancel.restockHint')}
          isChecked={form.values.shouldRestock}
          onChange={(shouldRestock) => form.setFieldValue('shouldRestock', shouldRestock)}
        />
      )}
      <Column gap="sm">
        <Button
          label={t('staffOrders.cancel.confirm')}
          variant="danger"
          isLoading={isSubmitting}
          onPress={form.submitForm}
        />
        <Button
          label={t('staffOrders.cancel.keep')}
          variant="secondary"
          isDisabled={isSubmitting}
          onPress={onDone}
        />
      </Column>
      <SheetDiscardGuard hasUnsavedEdits={form.dirty} />
    </>
  );
}
