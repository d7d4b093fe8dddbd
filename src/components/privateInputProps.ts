import type { TextInputProps } from 'react-native';

/** Asks keyboards and autofill services not to learn or store what she types. */
export const PRIVATE_INPUT_PROPS = {
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
  importantForAutofill: 'no',
  textContentType: 'none',
} as const satisfies TextInputProps;
