import { formatSenAsDecimal, paymentAmountSenSchema, transactionIdSchema } from '@petik/domain';
import { z } from 'zod';

import { useTranslation } from '../../i18n';
import { FormPriceField } from '../staffCatalog/NumberFields';
import { typedSenSchema } from '../staffCatalog/typedFieldSchemas';
import { type Form, FormTextField, SheetDiscardGuard } from '../ui';

export type MoneyValues = { amountSen: string; transactionId: string };

export const moneyFormSchema = z.object({
  amountSen: typedSenSchema.pipe(paymentAmountSenSchema),
  transactionId: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(transactionIdSchema.nullable()),
});
export type MoneyEntry = z.output<typeof moneyFormSchema>;

export function createMoneyValues(amountSen: number): MoneyValues {
  return { amountSen: amountSen > 0 ? formatSenAsDecimal(amountSen) : '', transactionId: '' };
}

export function MoneyFields({ form, amountLabel }: { form: Form<MoneyValues>; amountLabel: string }) {
  const { t } = useTranslation();

  return (
    <>
      <FormPriceField form={form} name="amountSen" label={amountLabel} />
      <FormTextField
        form={form}
        name="transactionId"
        label={t('common.optionalLabel', { label: t('staffOrders.payment.transactionId') })}
        hint={t('staffOrders.payment.transactionIdHint')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SheetDiscardGuard hasUnsavedEdits={form.dirty} />
    </>
  );
}
