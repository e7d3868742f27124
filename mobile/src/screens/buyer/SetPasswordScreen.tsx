import { PasswordSetup } from '../../components/auth/PasswordSetup';
import { showToast } from '../../components/ui';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { selectAuthUser, useAppSelector } from '../../store';

export function SetPasswordScreen({ navigation }: ScreenProps<'SetPassword'>) {
  const { t } = useTranslation();
  const email = useAppSelector(selectAuthUser)?.email ?? '';

  function finishSetup() {
    showToast({ tone: 'success', message: t('auth.setPassword.saved') });
    navigation.popToTop();
  }

  return (
    <PasswordSetup
      title={t('auth.setPassword.title')}
      message={t('auth.setPassword.message')}
      submitLabel={t('auth.setPassword.submit')}
      initialEmail={email}
      isEmailFixed
      onSignedIn={finishSetup}
    />
  );
}
