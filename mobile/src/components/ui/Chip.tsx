import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles, opacities, radii, sizes, spacing } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { CONTROL_HIT_SLOP, Touchable } from './Touchable';

const PICTURE_SIZE = 30;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button, or a checkbox with `isMultiSelect`. Without it the chip is a button. */
  isSelected?: boolean;
  isMultiSelect?: boolean;
  isDisabled?: boolean;
  count?: number;
  icon?: IconComponent;
  picture?: ImageProps['source'];
}

export function Chip({
  label,
  onPress,
  isSelected,
  isMultiSelect,
  isDisabled,
  count,
  icon,
  picture,
}: ChipProps) {
  const styles = useStyles();
  const selectionRole = isMultiSelect ? 'checkbox' : 'radio';
  const color = isSelected ? 'panel' : 'text';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      onPress={onPress}
      disabled={isDisabled}
      hitSlop={CONTROL_HIT_SLOP}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      {picture !== undefined && (
        <Image source={picture} accessibilityLabel="" aria-hidden style={styles.picture} />
      )}
      {icon && <Icon icon={icon} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {count === undefined ? label : `${label} ${count}`}
      </Text>
    </Touchable>
  );
}

/** One scrolling line of chips that extends through the padding of its panel or header. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.text },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, marginLeft: -spacing.sm },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -CONTROL_HIT_SLOP },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: CONTROL_HIT_SLOP },
}));
