import { Badge } from '@salon/ui/components/badge';
import { ListRow } from '@salon/ui/components/list-row';
import type { Tone } from '@salon/ui/theme/colors';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  ...rowProps
}: OptionRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const badge = selectedOption && (
    <View style={styles.badge}>
      <Badge label={selectedOption.label} tone={selectedOption.tone} icon={ChevronsUpDown} />
    </View>
  );

  return (
    <>
      <ListRow {...rowProps} trailing={badge} onPress={() => setIsOpen(true)} />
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

const styles = StyleSheet.create({ badge: { maxWidth: '50%' } });
