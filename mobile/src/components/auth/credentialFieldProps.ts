import type { TextInputProps } from 'react-native';

const VERBATIM_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_FIELD_PROPS = {
  ...VERBATIM_PROPS,
  keyboardType: 'email-address',
  autoComplete: 'email',
  textContentType: 'username',
} satisfies TextInputProps;

export const CURRENT_PASSWORD_FIELD_PROPS = {
  ...VERBATIM_PROPS,
  secureTextEntry: true,
  autoComplete: 'current-password',
  returnKeyType: 'go',
} satisfies TextInputProps;

export const NEW_PASSWORD_FIELD_PROPS = {
  ...CURRENT_PASSWORD_FIELD_PROPS,
  autoComplete: 'new-password',
} satisfies TextInputProps;
