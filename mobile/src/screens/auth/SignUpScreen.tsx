import { businessDetailsSchema, type CallableRequest, contactDetailsSchema } from '@petik/domain';
import { z } from 'zod';

import { AuthHeading } from '../../components/auth/AuthHeading';
import { AccountPicture } from '../../components/profile/AccountPicture';
import { BusinessFields } from '../../components/profile/BusinessFields';
import { ContactFields } from '../../components/profile/ContactFields';
import { Button, Column, OptionRow, Screen, showToast, Text, useForm } from '../../components/ui';
import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { selectAuthUser, signOut, useAppDispatch, useAppSelector } from '../../store';

const BUYER_ROLES = ['consumer', 'business'] as const;

const signUpSchema = z.discriminatedUnion('role', [
  z.object({ role: z.literal('consumer'), ...contactDetailsSchema.shape }),
  z.object({ role: z.literal('business'), ...contactDetailsSchema.shape, ...businessDetailsSchema.shape }),
]);

/** Shown until the profile exists, so an interrupted sign-up resumes here. */
export function SignUpScreen() {
  const { t, locale } = useTranslation();
  const { callFunction } = useServices();
  const dispatch = useAppDispatch();
  const email = useAppSelector(selectAuthUser)?.email ?? '';
  const createProfile = useMutation(
    (request: CallableRequest<'createProfile'>) => callFunction('createProfile', request),
    (result) => {
      if (result.kind !== 'emailNotVerified') return;
      showToast({ tone: 'error', message: t('auth.failure.emailNotVerified') });
      void dispatch(signOut());
    },
  );
  const form = useForm({
    initialValues: { role: 'consumer', name: '', phone: '', companyName: '', regNo: '' },
    schema: signUpSchema,
    onSubmit: (values) =>
      createProfile.submit({
        name: values.name,
        phone: values.phone,
        locale,
        business:
          values.role === 'business' ? { companyName: values.companyName, regNo: values.regNo } : null,
      }),
  });

  return (
    <Screen
      surface="panel"
      footer={
        <Button
          label={t('auth.signUp.submit')}
          isLoading={createProfile.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <AuthHeading title={t('auth.signUp.title')}>{t('auth.signUp.message')}</AuthHeading>
      <Column gap="sm" role="radiogroup" aria-label={t('auth.signUp.accountType')}>
        {BUYER_ROLES.map((role) => (
          <OptionRow
            key={role}
            leading={<AccountPicture accountRole={role} />}
            title={t(`auth.signUp.${role}`)}
            subtitle={t(`auth.signUp.${role}Detail`)}
            isSelected={form.values.role === role}
            onPress={() => void form.setFieldValue('role', role)}
          />
        ))}
      </Column>
      <ContactFields form={form} />
      {form.values.role === 'business' && <BusinessFields form={form} />}
      <Column align="center" justify="flex-end" style={{ flexGrow: 1 }}>
        <Text variant="caption" color="textSecondary" align="center">
          {t('auth.signUp.signedInAs', { email })}
        </Text>
        <Button
          variant="link"
          size="small"
          label={t('auth.signUp.useAnotherEmail')}
          onPress={() => void dispatch(signOut())}
        />
      </Column>
    </Screen>
  );
}
