import { ListCard } from '@salon/ui/components/card';
import { Icon } from '@salon/ui/components/icon';
import { ListRow } from '@salon/ui/components/list-row';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';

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
  return (
    <ListCard>
      {options.map(({ value, label }) => {
        const isChecked = values.includes(value);
        return (
          <ListRow
            key={value}
            role="checkbox"
            aria-checked={isChecked}
            title={label}
            trailing={
              <Icon icon={isChecked ? SquareCheck : Square} color={isChecked ? 'primary' : 'outline'} size={24} />
            }
            onPress={() => onChange(isChecked ? values.filter((other) => other !== value) : [...values, value])}
          />
        );
      })}
    </ListCard>
  );
}
