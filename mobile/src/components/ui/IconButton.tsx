import { createThemedStyles, opacities, radii, shadows, sizes, spacing, type ColorName } from '../../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconComponent } from './Icon';
import { CONTROL_HIT_SLOP, Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `floating` lies over a picture; `field` matches the height and corners of a field beside it. */
  variant?: 'filled' | 'floating' | 'field' | 'plain';
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
  count?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color,
  isFilled,
  isDisabled,
  count = 0,
}: IconButtonProps) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count}` : label}
      onPress={onPress}
      disabled={isDisabled}
      hitSlop={CONTROL_HIT_SLOP}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon icon={icon} size="lg" color={color} isFilled={isFilled} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.field },
  floating: { backgroundColor: colors.panel, boxShadow: shadows.floating },
  field: {
    width: sizes.field,
    height: sizes.field,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  plain: {},
  disabled: { opacity: opacities.disabled },
  count: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
}));
