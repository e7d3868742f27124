import { type ContactDetails, contactDetailsSchema, formatPhoneNumber } from '@petik/domain';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useAppDispatch } from '../../store';
import { updateProfile } from '../../store/profileThunks';
import { Button, Column, Sheet, SheetDiscardGuard, showToast, useForm } from '../ui';
import { ContactFields } from './ContactFields';

interface ContactFormProps {
  contact: ContactDetails;
  onClose: () => void;
}

function ContactForm({ contact, onClose }: ContactFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { submit, isSubmitting } = useMutation(
    (details: ContactDetails) => dispatch(updateProfile(details)),
    () => {
      onClose();
      showToast({ tone: 'success', message: t('common.saved') });
    },
  );
  const form = useForm({
    initialValues: { name: contact.name, phone: formatPhoneNumber(contact.phone) },
    schema: contactDetailsSchema,
    onSubmit: (details) => submit(details),
  });

  return (
    <Column gap="lg">
      <ContactFields form={form} />
      <Button label={t('common.actions.save')} isLoading={isSubmitting} onPress={form.submitForm} />
      <SheetDiscardGuard hasUnsavedEdits={form.dirty} />
    </Column>
  );
}

export function EditContactSheet({ isOpen, ...formProps }: ContactFormProps & { isOpen: boolean }) {
  const { t } = useTranslation();

  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={t('profile.editDetails')}>
      <ContactForm {...formProps} />
    </Sheet>
  );
}
