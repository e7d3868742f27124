import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<BareTextInputProps, 'style'> {
  icon?: IconComponent;
  prefix?: string;
  suffix?: string;
  /** An icon button inside the trailing edge. */
  trailing?: ReactNode;
  /** The height of a `multiline` field. */
  minHeight?: number;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isFlexible,
  style,
  icon,
  prefix,
  suffix,
  trailing,
  minHeight = 2 * sizes.field,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const fieldStyles = useFieldStyles();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const trailingButton = secureTextEntry ? (
    <IconButton
      variant="plain"
      color="textSecondary"
      icon={isRevealed ? EyeOff : Eye}
      label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  ) : (
    trailing
  );

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      isFlexible={isFlexible}
      style={style}
    >
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          error !== undefined && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        {prefix !== undefined && (
          <Text variant="large" color="textSecondary">
            {prefix}
          </Text>
        )}
        <BareTextInput
          aria-label={label}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && [styles.multiline, { minHeight }]]}
          {...inputProps}
        />
        {suffix !== undefined && <Text color="textSecondary">{suffix}</Text>}
        {trailingButton ? <View style={styles.trailing}>{trailingButton}</View> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch' },
  multiline: { paddingVertical: spacing.md, textAlignVertical: 'top' },
  trailing: { marginRight: -spacing.sm },
});
