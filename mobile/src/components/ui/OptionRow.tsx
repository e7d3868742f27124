import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, opacities, radii, sizes, spacing } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const RADIO_DIAMETER = 22;

interface OptionProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function OptionRow({
  title,
  subtitle,
  icon,
  isSelected,
  isDisabled,
  onPress,
  leading,
  trailing,
}: OptionProps & { leading?: ReactNode; trailing?: ReactNode }) {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, styles.row, isSelected && styles.selected]}
    >
      {leading ?? (icon && <Icon icon={icon} size="lg" color={isDisabled ? 'textSecondary' : 'text'} />)}
      <Column isFlexible>
        <Text variant="bodyBold" color={isDisabled ? 'textSecondary' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
      <View style={[styles.radio, isSelected && styles.selectedRadio, isDisabled && styles.disabled]} />
    </Touchable>
  );
}

/** A radio button that shares a row equally with its siblings. */
export function OptionTile({ title, subtitle, icon, isSelected, isDisabled, onPress }: OptionProps) {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, styles.tile, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      <View style={styles.tileTitle}>
        {icon && <Icon icon={icon} size="sm" />}
        <Text variant="bodyBold" align="center">
          {title}
        </Text>
      </View>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary" align="center">
          {subtitle}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    alignItems: 'center',
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radii.option,
    borderColor: colors.border,
  },
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md + spacing.xxs },
  tile: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.xs },
  tileTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.successBackground },
  disabled: { opacity: opacities.disabled },
  radio: {
    width: RADIO_DIAMETER,
    height: RADIO_DIAMETER,
    borderWidth: 1.5,
    borderRadius: radii.pill,
    borderColor: colors.controlBorder,
  },
  selectedRadio: { borderWidth: 7, borderColor: colors.primary, backgroundColor: colors.onPrimary },
}));
