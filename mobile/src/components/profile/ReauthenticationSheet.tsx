import { z } from 'zod';

import { useTranslation } from '../../i18n';
import { AuthFailureBanner } from '../auth/AuthFailureBanner';
import { CURRENT_PASSWORD_FIELD_PROPS } from '../auth/credentialFieldProps';
import { type CodeDelivery, useSignInRequests } from '../auth/useSignInRequests';
import { Button, Column, FormTextField, Sheet, Text, useForm } from '../ui';

const passwordFormSchema = z.object({ password: z.string().min(1, 'required') });

interface ReauthenticationFormProps {
  email: string;
  submitLabel: string;
  onSignedIn: () => void;
  onCodeDelivery: (delivery: CodeDelivery) => void;
}

function ReauthenticationForm({ email, submitLabel, onSignedIn, onCodeDelivery }: ReauthenticationFormProps) {
  const { t } = useTranslation();
  const passwordRequest = useSignInRequests();
  const codeRequest = useSignInRequests();
  const form = useForm({
    initialValues: { password: '' },
    schema: passwordFormSchema,
    async onSubmit({ password }) {
      codeRequest.clearFailure();
      if (await passwordRequest.signInWithPassword(email, password)) onSignedIn();
    },
  });

  function requestCode() {
    passwordRequest.clearFailure();
    void codeRequest.requestCode(email, onCodeDelivery);
  }

  return (
    <Column gap="md">
      <Text color="textSecondary">{t('profile.deletion.confirmMessage', { email })}</Text>
      <FormTextField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        form={form}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={form.submitForm}
      />
      <AuthFailureBanner failure={passwordRequest.failure} onRetry={form.submitForm} />
      <AuthFailureBanner failure={codeRequest.failure} onRetry={requestCode} />
      <Column gap="sm">
        <Button
          variant="danger"
          label={submitLabel}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
        <Button
          variant="secondary"
          label={t('auth.signIn.useCode')}
          isLoading={codeRequest.isPending}
          onPress={requestCode}
        />
      </Column>
    </Column>
  );
}

/** Signs the user in again with the password, or starts doing so with a code. */
export function ReauthenticationSheet({
  isOpen,
  onClose,
  ...formProps
}: ReauthenticationFormProps & { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('profile.deletion.confirmTitle')}>
      <ReauthenticationForm {...formProps} />
    </Sheet>
  );
}
