import { StyleSheet, type ViewProps } from 'react-native';
import { radii, spacing, tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  style?: ViewProps['style'];
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps) {
  const { colors } = useTheme();
  const { background, text } = tones[tone];

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size="sm" color={text} />}
      <Text variant="badge" color={text} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
