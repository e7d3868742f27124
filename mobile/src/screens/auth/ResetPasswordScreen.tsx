import { PasswordSetup } from '../../components/auth/PasswordSetup';
import { showToast } from '../../components/ui';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();

  return (
    <PasswordSetup
      title={t('auth.setPassword.resetTitle')}
      message={t('auth.setPassword.message')}
      submitLabel={t('auth.setPassword.submit')}
      initialEmail={route.params?.email ?? ''}
      onSignedIn={() => showToast({ tone: 'success', message: t('auth.setPassword.saved') })}
    />
  );
}
