import { Badge } from '@salon/ui/components/badge';
import { Icon } from '@salon/ui/components/icon';
import { ListRow } from '@salon/ui/components/list-row';
import type { Tone } from '@salon/ui/theme/colors';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { RadioSheet } from '../../components/radio-sheet';

export interface RowOption<Value> {
  value: Value;
  label: string;
  tone: Tone;
}

interface OptionRowProps<Value> {
  title: string;
  subtitle: string;
  options: RowOption<Value>[];
  value: Value;
  disabled: boolean;
  onChange: (value: Value) => void;
  children?: ReactNode;
}

/** A row that shows its current option as a badge, and opens a sheet to change it. */
export function OptionRow<Value extends string | null>({
  options,
  value,
  onChange,
  children,
  ...rowProps
}: OptionRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow {...rowProps} trailing={<Icon icon={ChevronsUpDown} color="primary" />} onPress={() => setIsOpen(true)}>
        {children}
        {selectedOption && <Badge label={selectedOption.label} tone={selectedOption.tone} />}
      </ListRow>
      {isOpen && (
        <RadioSheet
          title={rowProps.title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
