import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../theme/colors';
import { BORDER_RADIUS, spacing, typography } from '../theme/metrics';
import { Field, type FieldProps } from './field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, style, ...props }: TextFieldProps): ReactNode {
  const colors = useColors();
  const inputColors = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: error ? colors.danger : colors.outline,
  };
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textMuted}
        {...props}
        style={[styles.input, props.multiline && styles.multiline, inputColors, style]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: BORDER_RADIUS,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
