import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '@petik/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../i18n';
import { createThemedStyles, radii, sizes } from '../../theme';
import { BareTextInput, Row, Text } from '../ui';

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** One invisible input lies over the boxes, so that paste, autofill and screen readers see a single field. */
export function CodeInput({ code, onChange, isInvalid }: CodeInputProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string) {
    // Typing or pasting after a complete code starts a new one.
    const isAppended = code.length === SIGN_IN_CODE_LENGTH && text.startsWith(code);
    onChange(extractSignInCode(isAppended ? text.slice(code.length) : text));
  }

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <BareTextInput
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        keyboardType="number-pad"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button + 6,
    borderWidth: 1.5,
    borderRadius: radii.field,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  activeBox: { borderColor: colors.primary, backgroundColor: colors.panel },
  invalidBox: { borderColor: colors.dangerText, backgroundColor: colors.panel },
  // iOS sends no touches to a view with an opacity below 0.01, which would disable the Paste menu.
  input: { color: 'transparent', opacity: 0.02 },
}));
