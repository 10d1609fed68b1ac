import type { ReactNode } from 'react';
import { useController, type FieldPathByValue, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null | undefined>;
  /** The field that the return key moves the focus to. */
  nextName?: FieldPathByValue<Values, string | null | undefined>;
}

export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      returnKeyType={nextName && 'next'}
      submitBehavior={nextName && 'submit'}
      onSubmitEditing={nextName && (() => form.setFocus(nextName))}
      {...props}
    />
  );
}
