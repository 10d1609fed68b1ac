import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from './chip';
import { Row } from './layout';

interface ChoiceGroupProps<Value> {
  /** Read by screen readers. Wrap the group in a `Field` to show it. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Radio buttons, drawn as a row of chips. */
export function ChoiceGroup<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" canWrap>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          isSelected={option.value === value}
          label={option.label}
          onPress={() => onChange(option.value)}
          style={styles.option}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ option: { flexGrow: 1 } });
