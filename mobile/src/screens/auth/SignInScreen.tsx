import { emailSchema } from '@petik/domain';
import { useRef } from 'react';
import { z } from 'zod';

import { AuthFailureBanner } from '../../components/auth/AuthFailureBanner';
import { CURRENT_PASSWORD_FIELD_PROPS, EMAIL_FIELD_PROPS } from '../../components/auth/credentialFieldProps';
import { useSignInRequests } from '../../components/auth/useSignInRequests';
import { WelcomeHero } from '../../components/auth/WelcomeHero';
import {
  Button,
  Column,
  FormTextField,
  Row,
  Screen,
  Text,
  type TextInputHandle,
  useForm,
} from '../../components/ui';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const codeSignInSchema = z.object({ email: emailSchema, password: z.string() });
const passwordSignInSchema = codeSignInSchema.extend({ password: z.string().min(1, 'required') });

export function SignInScreen({ route, navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const usesPassword = route.params?.method === 'password';
  const passwordRef = useRef<TextInputHandle>(null);
  const { requestCode, signInWithPassword, failure, clearFailure } = useSignInRequests();
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: usesPassword ? passwordSignInSchema : codeSignInSchema,
    onSubmit: ({ email, password }) =>
      usesPassword
        ? signInWithPassword(email, password)
        : requestCode(email, (delivery) => navigation.navigate('EnterCode', delivery)),
  });
  const { email } = form.values;

  function switchMethod() {
    clearFailure();
    form.resetForm({ values: { email, password: '' } });
    navigation.setParams({ method: usesPassword ? 'code' : 'password' });
  }

  const footer = (
    <>
      <Button
        label={t(usesPassword ? 'auth.signIn.submit' : 'auth.signIn.sendCode')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button
        variant="secondary"
        label={t(usesPassword ? 'auth.signIn.useCode' : 'auth.signIn.usePassword')}
        isDisabled={form.isSubmitting}
        onPress={switchMethod}
      />
    </>
  );

  return (
    <Screen surface="panel" header={null} footer={footer}>
      <WelcomeHero />
      <Column gap="md">
        <Row justify="space-between" isWrapping>
          <Text role="heading" variant="title">
            {t('auth.signIn.title')}
          </Text>
          <Button
            variant="tonal"
            size="small"
            label={t('auth.signIn.createAccount')}
            onPress={() => navigation.navigate('CreateAccount', { email })}
          />
        </Row>
        <AuthFailureBanner failure={failure} onRetry={form.submitForm} />
        <FormTextField
          {...EMAIL_FIELD_PROPS}
          form={form}
          name="email"
          label={t('auth.email')}
          placeholder="name@example.com"
          returnKeyType={usesPassword ? 'next' : 'send'}
          submitBehavior="submit"
          onChangeText={clearFailure}
          onSubmitEditing={() => (usesPassword ? passwordRef.current?.focus() : form.submitForm())}
        />
        {usesPassword && (
          <Column style={{ marginTop: -spacing.sm }}>
            <Row justify="space-between">
              <Text variant="label" color="textSecondary">
                {t('auth.password')}
              </Text>
              <Button
                variant="link"
                size="small"
                label={t('auth.signIn.forgotPassword')}
                onPress={() => navigation.navigate('ResetPassword', { email })}
              />
            </Row>
            <FormTextField
              {...CURRENT_PASSWORD_FIELD_PROPS}
              ref={passwordRef}
              form={form}
              name="password"
              label={t('auth.password')}
              isLabelHidden
              onChangeText={clearFailure}
              onSubmitEditing={form.submitForm}
            />
          </Column>
        )}
      </Column>
    </Screen>
  );
}
