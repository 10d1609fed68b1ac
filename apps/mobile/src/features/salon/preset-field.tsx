import { ChoiceGroup } from '@salon/ui/components/choice-group';
import { Field, type FieldProps } from '@salon/ui/components/field';
import { useState, type ReactNode } from 'react';

interface PresetFieldProps extends FieldProps {
  presets: readonly number[];
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

/** A choice of common values. The stored value is also offered when it is not one of `presets`. */
export function PresetField({ presets, value, formatValue, onChange, ...fieldProps }: PresetFieldProps): ReactNode {
  const [storedValue] = useState(value);
  const options = [...new Set([...presets, storedValue])]
    .sort((first, second) => first - second)
    .map((preset) => ({ value: preset, label: formatValue(preset) }));

  return (
    <Field {...fieldProps}>
      <ChoiceGroup label={fieldProps.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
