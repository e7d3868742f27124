import type { MonthlySpending } from '@petik/domain';
import { View } from 'react-native';

import { useTranslation } from '../../i18n';
import { createThemedStyles, opacities, radii, sizes, spacing } from '../../theme';
import { Row, Text, Touchable } from '../ui';

interface MonthBarProps {
  summary: MonthlySpending;
  /** The total that fills the bar. */
  maxTotalSen: number;
  isSelected: boolean;
  onPress: () => void;
}

export function MonthBar({ summary, maxTotalSen, isSelected, onPress }: MonthBarProps) {
  const styles = useStyles();
  const { formatMoney, formatMonth } = useTranslation();
  const totalText = formatMoney(summary.totalSen);
  const percent = (100 * summary.totalSen) / Math.max(maxTotalSen, 1);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatMonth(summary.id)}, ${totalText}`}
      onPress={onPress}
      style={styles.row}
    >
      <Row justify="space-between">
        <Text
          variant={isSelected ? 'bodyBold' : 'body'}
          color={isSelected ? 'successText' : 'text'}
          style={styles.label}
        >
          {formatMonth(summary.id)}
        </Text>
        <Text variant="bodyBold" color={isSelected ? 'successText' : 'text'}>
          {totalText}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }, !isSelected && styles.unselectedBar]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
  track: { borderRadius: radii.pill, backgroundColor: colors.field },
  bar: {
    height: spacing.sm,
    minWidth: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  unselectedBar: { opacity: opacities.disabled },
}));
