import { PasswordSetup } from '../../components/auth/PasswordSetup';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function CreateAccountScreen({ route }: ScreenProps<'CreateAccount'>) {
  const { t } = useTranslation();

  return (
    <PasswordSetup
      title={t('auth.createAccount.title')}
      message={t('auth.createAccount.message')}
      submitLabel={t('common.actions.continue')}
      initialEmail={route.params?.email ?? ''}
      isPasswordOptional
    />
  );
}
