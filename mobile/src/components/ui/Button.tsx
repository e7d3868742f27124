import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import { opacities, radii, sizes, spacing, useTheme, type ColorName } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { CONTROL_HIT_SLOP, Touchable } from './Touchable';

const variants = {
  primary: { background: 'primary', text: 'onPrimary' },
  secondary: { background: 'field', text: 'text' },
  tonal: { background: 'successBackground', text: 'successText' },
  danger: { background: 'dangerBackground', text: 'dangerText' },
  link: { background: null, text: 'successText' },
  dangerLink: { background: null, text: 'dangerText' },
} as const satisfies Record<string, { background: ColorName | null; text: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: 'large' | 'small';
  icon?: IconComponent;
  /** A formatted amount at the trailing edge. */
  amount?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
  'aria-label'?: string;
  style?: ViewProps['style'];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  amount,
  isLoading = false,
  isDisabled = false,
  isFlexible,
  'aria-label': ariaLabel,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, text } = variants[variant];
  const textVariant = size === 'large' ? 'largeBold' : 'bodyBold';

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={ariaLabel}
      hitSlop={CONTROL_HIT_SLOP}
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.link,
        amount !== undefined && styles.withAmount,
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Row style={styles.shrinking}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[text]} />
        ) : (
          icon && <Icon icon={icon} color={text} />
        )}
        <Text
          variant={textVariant}
          color={text}
          align={amount === undefined ? 'center' : 'left'}
          style={styles.shrinking}
        >
          {label}
        </Text>
      </Row>
      {amount !== undefined && (
        <Text variant={textVariant} color={text}>
          {amount}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.lg + spacing.xs },
  small: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  link: { minWidth: sizes.control, paddingHorizontal: 0 },
  withAmount: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'space-between' },
  flexible: { flex: 1 },
  shrinking: { flexShrink: 1 },
  disabled: { opacity: opacities.disabled },
});
