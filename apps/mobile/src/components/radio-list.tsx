import { ListCard } from '@salon/ui/components/card';
import type { ReactNode } from 'react';
import { SelectableRow } from './selectable-row';

export interface RadioListProps<Value> {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioList<Value extends string | number | null>({
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactNode {
  return (
    <ListCard>
      {options.map((option) => (
        <SelectableRow
          key={option.label}
          role="radio"
          title={option.label}
          subtitle={option.description}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ListCard>
  );
}
