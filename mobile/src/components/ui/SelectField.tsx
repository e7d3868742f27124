import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { opacities } from '../../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconComponent } from './Icon';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconComponent;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A field that opens a picker, such as a sheet or the system's date picker. */
function PickerField({
  valueText,
  placeholder,
  icon = ChevronDown,
  isDisabled,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const fieldStyles = useFieldStyles();
  const { t } = useTranslation();
  const shownText = valueText ?? placeholder ?? t('common.choose');

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${shownText}`}
        disabled={isDisabled}
        onPress={onPress}
        style={[
          fieldStyles.box,
          fieldProps.error !== undefined && fieldStyles.invalid,
          isDisabled && styles.disabled,
        ]}
      >
        <Text variant="large" color={valueText === undefined ? 'textSecondary' : 'text'} style={styles.value}>
          {shownText}
        </Text>
        <Icon icon={icon} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

export interface SelectOption<Value> {
  value: Value;
  label: string;
  subtitle?: string;
}

interface SelectProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Closes after a choice. */
export function SelectSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: SelectProps<Value> & { title: string; isOpen: boolean; onClose: () => void }) {
  return (
    <Sheet {...sheetProps}>
      <Column gap="sm" role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            title={option.label}
            subtitle={option.subtitle}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

export type SelectFieldProps<Value> = SelectProps<Value> & Omit<PickerFieldProps, 'valueText' | 'onPress'>;

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        title={fieldProps.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 }, disabled: { opacity: opacities.disabled } });
