import { ListCard } from '@salon/ui/components/card';
import { Icon } from '@salon/ui/components/icon';
import { Column, Row } from '@salon/ui/components/layout';
import { ListRow } from '@salon/ui/components/list-row';
import { Text } from '@salon/ui/components/text';
import { spacing } from '@salon/ui/theme/metrics';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RadioSheet } from '../../components/radio-sheet';

interface RuleFieldProps {
  label: string;
  hint: string;
  presets: readonly number[];
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

/** Shows the value of a booking rule, and opens a sheet of common values to change it. */
export function RuleField({ label, hint, presets, value, formatValue, onChange }: RuleFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const options = presets.map((preset) => ({ value: preset, label: formatValue(preset) }));

  const valueLabel = (
    <Row gap="xs">
      <Text color="primary" isStrong isNumeric>
        {formatValue(value)}
      </Text>
      <Icon icon={ChevronsUpDown} color="primary" size={16} />
    </Row>
  );

  return (
    <Column gap="sm">
      <ListCard>
        <ListRow title={label} trailing={valueLabel} onPress={() => setIsOpen(true)} />
      </ListCard>
      <Text variant="caption" color="textMuted" style={styles.hint}>
        {hint}
      </Text>
      {isOpen && (
        <RadioSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: spacing.lg } });
