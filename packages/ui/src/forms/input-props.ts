// The keyboard and autofill settings for each kind of field.
import type { TextInputProps } from 'react-native';

export const nameInputProps: TextInputProps = { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false };

export const phoneInputProps: TextInputProps = { autoComplete: 'tel', inputMode: 'tel' };

export const emailInputProps: TextInputProps = {
  autoComplete: 'email',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};
