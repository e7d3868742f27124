import { CodeEntry } from '../../components/auth/CodeEntry';
import { Button } from '../../components/ui';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function EnterCodeScreen({ route, navigation }: ScreenProps<'EnterCode'>) {
  const { t } = useTranslation();

  return (
    <CodeEntry
      initialDelivery={route.params}
      submitLabel={t('auth.signIn.submit')}
      onBack={navigation.goBack}
      secondaryAction={
        <Button
          variant="secondary"
          label={t('auth.signIn.usePassword')}
          onPress={() => navigation.popTo('SignIn', { method: 'password' })}
        />
      }
    />
  );
}
