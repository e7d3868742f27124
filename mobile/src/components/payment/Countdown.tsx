import Timer from 'lucide-react-native/icons/timer';

import { useTranslation } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon, Row, Text } from '../ui';

export function Countdown({ remainingMs }: { remainingMs: number }) {
  const styles = useStyles();
  const { t, formatCountdown } = useTranslation();

  return (
    <Row accessible role="timer" gap="xs" style={styles.pill}>
      <Icon icon={Timer} size="sm" color="warningText" />
      <Text variant="label" color="warningText">
        {t('checkout.pay.timeLeft', { time: formatCountdown(remainingMs) })}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.warningBackground,
  },
}));
