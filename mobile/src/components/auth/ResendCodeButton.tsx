import { useServerNow } from '../../hooks/useServerNow';
import { useTranslation } from '../../i18n';
import { sizes } from '../../theme';
import { Button, Column, Text } from '../ui';

interface ResendCodeButtonProps {
  resendAtMs: number;
  isLoading: boolean;
  onPress: () => void;
}

export function ResendCodeButton({ resendAtMs, isLoading, onPress }: ResendCodeButtonProps) {
  const { t, formatCountdown } = useTranslation();
  const remainingMs = resendAtMs - useServerNow(1000);

  return (
    <Column align="center" justify="center" style={{ minHeight: sizes.touchTarget }}>
      {remainingMs > 0 ? (
        <Text color="textSecondary">{t('auth.code.resendIn', { time: formatCountdown(remainingMs) })}</Text>
      ) : (
        <Button
          variant="tonal"
          size="small"
          label={t('auth.code.resend')}
          isLoading={isLoading}
          onPress={onPress}
        />
      )}
    </Column>
  );
}
