import { ListCard } from '@salon/ui/components/card';
import type { ReactNode } from 'react';
import { SelectableRow } from './selectable-row';

interface CheckboxListProps<Value> {
  options: readonly { value: Value; label: string }[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function CheckboxList<Value extends string | number>({
  options,
  values,
  onChange,
}: CheckboxListProps<Value>): ReactNode {
  function toggleValue(value: Value): void {
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  }

  return (
    <ListCard>
      {options.map(({ value, label }) => (
        <SelectableRow
          key={value}
          role="checkbox"
          title={label}
          isSelected={values.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </ListCard>
  );
}
