import type { TextInputProps } from 'react-native';

export const salonNameInputProps: TextInputProps = {
  autoComplete: 'organization',
  autoCapitalize: 'words',
  autoCorrect: false,
};

export const addressInputProps: TextInputProps = {
  autoComplete: 'street-address',
  autoCapitalize: 'words',
  autoCorrect: false,
};
