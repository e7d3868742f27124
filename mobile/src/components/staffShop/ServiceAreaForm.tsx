import { formatSenAsDecimal, type ServiceArea, serviceAreaFieldsSchema } from '@petik/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import Truck from 'lucide-react-native/icons/truck';
import { z } from 'zod';

import { useTranslation } from '../../i18n';
import { FormPriceField } from '../staffCatalog/NumberFields';
import { typedSenSchema } from '../staffCatalog/typedFieldSchemas';
import { Button, FormTextField, SheetDiscardGuard, SwitchRow, useForm } from '../ui';

export type ServiceAreaTerms = Omit<ServiceArea, 'postcode'>;

function createFormSchema(hasTownField: boolean) {
  return z
    .object({
      town: hasTownField ? serviceAreaFieldsSchema.shape.town : z.string(),
      deliveryFee: typedSenSchema.pipe(serviceAreaFieldsSchema.shape.deliveryFeeSen),
      active: z.boolean(),
      codAllowed: z.boolean(),
    })
    .transform(({ deliveryFee, ...terms }): ServiceAreaTerms => ({ ...terms, deliveryFeeSen: deliveryFee }));
}

interface ServiceAreaFormProps {
  /** Undefined for new postcodes. */
  initialTerms?: ServiceAreaTerms;
  hasTownField: boolean;
  submitLabel: string;
  onSubmit: (terms: ServiceAreaTerms) => Promise<void>;
}

export function ServiceAreaForm({ initialTerms, hasTownField, submitLabel, onSubmit }: ServiceAreaFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: {
      town: initialTerms?.town ?? '',
      deliveryFee: initialTerms ? formatSenAsDecimal(initialTerms.deliveryFeeSen) : '',
      active: initialTerms?.active ?? true,
      codAllowed: initialTerms?.codAllowed ?? false,
    },
    schema: createFormSchema(hasTownField),
    onSubmit,
  });

  return (
    <>
      {hasTownField && (
        <FormTextField form={form} name="town" label={t('staffShop.areas.town')} autoCapitalize="words" />
      )}
      <FormPriceField
        form={form}
        name="deliveryFee"
        label={t('staffShop.areas.fee')}
        hint={t('staffShop.areas.feeHint')}
      />
      <SwitchRow
        icon={Truck}
        title={t('staffShop.areas.active')}
        value={form.values.active}
        onChange={(active) => void form.setFieldValue('active', active)}
      />
      <SwitchRow
        icon={Banknote}
        title={t('common.paymentMethod.cod')}
        value={form.values.codAllowed}
        onChange={(codAllowed) => void form.setFieldValue('codAllowed', codAllowed)}
      />
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
      <SheetDiscardGuard hasUnsavedEdits={form.dirty} />
    </>
  );
}
