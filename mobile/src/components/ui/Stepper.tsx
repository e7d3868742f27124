import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View, type ViewProps } from 'react-native';
import { useTranslation } from '../../i18n';
import { createThemedStyles, opacities, radii, sizes } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { CONTROL_HIT_SLOP, Touchable } from './Touchable';

const BUTTON_WIDTH = 36;
const BUTTON_HIT_SLOP = (sizes.touchTarget - BUTTON_WIDTH) / 2;

/** A longer value, such as `120 bunches`, takes a smaller type that can wrap on a narrow card. */
const MAX_SHORT_VALUE_LENGTH = 7;
const textVariants = {
  small: { short: 'bodyBold', long: 'captionBold' },
  large: { short: 'largeBold', long: 'bodyBold' },
} as const;

export interface StepperProps {
  /** What is counted, for the accessible names of the buttons. */
  name: string;
  valueText: string;
  onDecrease: () => void;
  onIncrease: () => void;
  onPressValue?: () => void;
  /** A bound dims its button, which stays pressable so that the caller can say why it stops. */
  isAtMinimum?: boolean;
  isAtMaximum?: boolean;
  variant?: 'field' | 'primary';
  size?: 'small' | 'large';
  style?: ViewProps['style'];
}

export function Stepper({
  name,
  valueText,
  onDecrease,
  onIncrease,
  onPressValue,
  isAtMinimum,
  isAtMaximum,
  variant = 'field',
  size = 'small',
  style,
}: StepperProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const color = variant === 'primary' ? 'onPrimary' : 'text';
  const value = (
    <Text
      variant={textVariants[size][valueText.length > MAX_SHORT_VALUE_LENGTH ? 'long' : 'short']}
      color={color}
      align="center"
      numberOfLines={2}
      adjustsFontSizeToFit
    >
      {valueText}
    </Text>
  );

  return (
    <View style={[styles.stepper, styles[variant], styles[size], style]}>
      <Touchable
        aria-label={t('common.stepper.decrease', { name })}
        onPress={onDecrease}
        hitSlop={BUTTON_HIT_SLOP}
        style={[styles.button, isAtMinimum && styles.dimmed]}
      >
        <Icon icon={Minus} color={color} />
      </Touchable>
      {onPressValue ? (
        <Touchable
          aria-label={t('common.stepper.edit', { name, value: valueText })}
          onPress={onPressValue}
          hitSlop={{ top: CONTROL_HIT_SLOP, bottom: CONTROL_HIT_SLOP }}
          style={styles.value}
        >
          {value}
        </Touchable>
      ) : (
        <View style={styles.value}>{value}</View>
      )}
      <Touchable
        aria-label={t('common.stepper.increase', { name })}
        onPress={onIncrease}
        hitSlop={BUTTON_HIT_SLOP}
        style={[styles.button, isAtMaximum && styles.dimmed]}
      >
        <Icon icon={Plus} color={color} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { flexDirection: 'row', borderRadius: radii.pill },
  field: { backgroundColor: colors.field },
  primary: { backgroundColor: colors.primary },
  small: { minHeight: sizes.control },
  large: { minHeight: sizes.button, paddingHorizontal: BUTTON_HIT_SLOP },
  button: { width: BUTTON_WIDTH, alignItems: 'center', justifyContent: 'center' },
  dimmed: { opacity: opacities.disabled },
  value: { flexGrow: 1, flexShrink: 1, minWidth: sizes.touchTarget, justifyContent: 'center' },
}));
