import { type Supplier, supplierFieldsSchema } from '@petik/domain';
import { useRef, useState } from 'react';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import {
  Button,
  Checkbox,
  FormTextField,
  Sheet,
  SheetDiscardGuard,
  type TextInputHandle,
  useForm,
} from '../ui';

interface SupplierFormProps {
  /** Undefined for a new supplier. */
  supplier?: Supplier;
  /** Whether a new supplier starts with "Approve now" ticked. */
  isApprovalPreset?: boolean;
  onClose: () => void;
}

function SupplierForm({ supplier, isApprovalPreset = false, onClose }: SupplierFormProps) {
  const { t } = useTranslation();
  const { callFunction, createId } = useServices();
  const originRef = useRef<TextInputHandle>(null);
  const [supplierId] = useState(() => supplier?.id ?? createId());
  const [shouldApprove, setShouldApprove] = useState(isApprovalPreset);
  // Both calls are idempotent, so Retry repeats the pair.
  const { submit, isSubmitting } = useMutation(async (fields: Pick<Supplier, 'name' | 'origin'>) => {
    const result = await callFunction('saveSupplier', { supplierId, fields });
    if (result.kind !== 'ok' || !shouldApprove) return result;
    return callFunction('setSupplierStatus', { supplierId, vettingStatus: 'approved' });
  }, onClose);
  const form = useForm({
    initialValues: { name: supplier?.name ?? '', origin: supplier?.origin ?? '' },
    schema: supplierFieldsSchema,
    onSubmit: (fields) => submit(fields),
  });

  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label={t('staffShop.suppliers.name')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => originRef.current?.focus()}
      />
      <FormTextField
        ref={originRef}
        form={form}
        name="origin"
        label={t('common.optionalLabel', { label: t('staffShop.suppliers.origin') })}
        hint={t('staffShop.suppliers.originHint')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      {!supplier && (
        <Checkbox
          label={t('staffShop.suppliers.approveNow')}
          subtitle={t('staffShop.suppliers.approveNowHint')}
          isChecked={shouldApprove}
          onChange={setShouldApprove}
        />
      )}
      <Button label={t('common.actions.save')} isLoading={isSubmitting} onPress={form.submitForm} />
      <SheetDiscardGuard hasUnsavedEdits={form.dirty} />
    </>
  );
}

export function SupplierSheet({ isOpen, ...formProps }: SupplierFormProps & { isOpen: boolean }) {
  const { t } = useTranslation();
  const title = t(formProps.supplier ? 'staffShop.suppliers.edit' : 'staffShop.suppliers.add');

  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={title}>
      <SupplierForm {...formProps} />
    </Sheet>
  );
}
