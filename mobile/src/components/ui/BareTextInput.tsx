import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ComponentRef,
  type ComponentType,
  type Ref,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { fontFamilyByWeight } from '../../constants/fonts';
import { MAX_FONT_SCALE, typography } from '../../constants/typography';
import { createThemedStyles, useTheme } from '../../theme';
import { SheetPhaseContext } from './Sheet';
import { SheetInputFocusContext } from './useFocusedInputScroll';

export type TextInputHandle = ComponentRef<typeof TextInput>;

export interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInputHandle>;
}

// The library's ref type predates React Native's generated types; the instance is the same.
const SheetTextInput = BottomSheetTextInput as ComponentType<BareTextInputProps>;

/** A themed input without a frame. Inside a sheet it keeps the sheet above the keyboard. */
export function BareTextInput({ ref, autoFocus, onFocus, style, ...inputProps }: BareTextInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const sheetPhase = useContext(SheetPhaseContext);
  const reportFocus = useContext(SheetInputFocusContext);
  const Input = sheetPhase ? SheetTextInput : TextInput;
  const inputRef = useRef<TextInputHandle>(null);
  useImperativeHandle<TextInputHandle | null, TextInputHandle | null>(ref, () => inputRef.current);

  // Focusing an input that is still off screen would disturb the sheet's opening animation.
  useEffect(() => {
    if (autoFocus && sheetPhase === 'open') inputRef.current?.focus();
  }, [autoFocus, sheetPhase]);

  return (
    <Input
      ref={inputRef}
      autoFocus={autoFocus && !sheetPhase}
      onFocus={(event) => {
        reportFocus?.(inputRef.current);
        onFocus?.(event);
      }}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fontFamilyByWeight[typography.large.fontWeight],
    fontSize: typography.large.fontSize,
    color: colors.text,
  },
}));
