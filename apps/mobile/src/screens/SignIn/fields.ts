import type { TextInputProps } from 'react-native';

// These let the keyboard and the phone's password manager do their part.
export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const CURRENT_PASSWORD_INPUT = {
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies TextInputProps;

export const NEW_PASSWORD_INPUT = {
  secureTextEntry: true,
  autoComplete: 'new-password',
} satisfies TextInputProps;
