import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles, opacities, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BOX_SIZE = 24;

interface CheckboxProps {
  label: string;
  subtitle?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Draws only the box; `label` remains the accessible name. */
  isLabelHidden?: boolean;
  isDisabled?: boolean;
}

export function Checkbox({ label, subtitle, isChecked, onChange, isLabelHidden, isDisabled }: CheckboxProps) {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-label={isLabelHidden ? label : undefined}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon icon={Check} color="onPrimary" />}
      </View>
      {!isLabelHidden && (
        <Column isFlexible>
          <Text variant="bodyBold">{label}</Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </Column>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  disabled: { opacity: opacities.disabled },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: spacing.sm,
    borderColor: colors.controlBorder,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
