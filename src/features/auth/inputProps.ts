import type { TextInputProps } from 'react-native';

const LITERAL_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_INPUT_PROPS = {
  ...LITERAL_INPUT,
  autoComplete: 'email',
  keyboardType: 'email-address',
  // iOS offers saved passwords only beside a field of this type.
  textContentType: 'username',
} as const satisfies TextInputProps;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  ...LITERAL_INPUT,
  autoComplete: 'current-password',
  returnKeyType: 'go',
  secureTextEntry: true,
} as const satisfies TextInputProps;

export const NEW_PASSWORD_INPUT_PROPS = {
  ...CURRENT_PASSWORD_INPUT_PROPS,
  autoComplete: 'new-password',
} as const satisfies TextInputProps;
