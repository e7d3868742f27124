import { emailSchema, MIN_PASSWORD_LENGTH, newPasswordSchema } from '@petik/domain';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { z } from 'zod';

import { useTranslation } from '../../i18n';
import { Button, FormTextField, Screen, type TextInputHandle, useForm } from '../ui';
import { AuthFailureBanner } from './AuthFailureBanner';
import { AuthHeading } from './AuthHeading';
import { CodeEntry } from './CodeEntry';
import { EMAIL_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from './credentialFieldProps';
import { useCodeStep } from './useCodeStep';
import { type CodeDelivery, useSignInRequests } from './useSignInRequests';

const requiredPasswordSchema = z.object({ email: emailSchema, newPassword: newPasswordSchema.nullable() });
const optionalPasswordSchema = requiredPasswordSchema.extend({
  newPassword: z.preprocess((password) => password || null, newPasswordSchema.nullable()),
});

interface PasswordSetupProps {
  title: string;
  message: string;
  submitLabel: string;
  initialEmail: string;
  isEmailFixed?: boolean;
  isPasswordOptional?: boolean;
  onSignedIn?: () => void;
}

/** Takes an email and a new password, then a code. Both steps share a route, so no route holds the password. */
export function PasswordSetup({
  title,
  message,
  submitLabel,
  initialEmail,
  isEmailFixed = false,
  isPasswordOptional = false,
  onSignedIn,
}: PasswordSetupProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const passwordRef = useRef<TextInputHandle>(null);
  const { requestCode, failure, clearFailure } = useSignInRequests();
  const { codeStep, openCodeStep, closeCodeStep } = useCodeStep<{
    delivery: CodeDelivery;
    newPassword: string | null;
  }>();
  const form = useForm({
    initialValues: { email: initialEmail, newPassword: '' },
    schema: isPasswordOptional ? optionalPasswordSchema : requiredPasswordSchema,
    onSubmit: ({ email, newPassword }) =>
      requestCode(email, (delivery) => openCodeStep({ delivery, newPassword })),
  });

  if (codeStep) {
    return (
      <CodeEntry
        initialDelivery={codeStep.delivery}
        newPassword={codeStep.newPassword}
        submitLabel={submitLabel}
        onBack={closeCodeStep}
        onSignedIn={onSignedIn}
      />
    );
  }

  return (
    <Screen
      surface="panel"
      onBack={navigation.goBack}
      footer={
        <Button label={t('auth.signIn.sendCode')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <AuthHeading title={title}>{message}</AuthHeading>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        form={form}
        name="email"
        label={t('auth.email')}
        readOnly={isEmailFixed}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={clearFailure}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        ref={passwordRef}
        form={form}
        name="newPassword"
        label={
          isPasswordOptional
            ? t('common.optionalLabel', { label: t('auth.password') })
            : t('auth.newPassword')
        }
        hint={t(isPasswordOptional ? 'auth.createAccount.passwordHint' : 'auth.passwordHint', {
          count: MIN_PASSWORD_LENGTH,
        })}
        onSubmitEditing={form.submitForm}
      />
      <AuthFailureBanner failure={failure} onRetry={form.submitForm} />
    </Screen>
  );
}
