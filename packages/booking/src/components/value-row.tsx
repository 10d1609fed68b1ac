import { Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export function ValueRow({ label, value, isStrong }: { label: string; value: string; isStrong?: boolean }): ReactNode {
  return (
    <Row gap="md" align="flex-start" accessible>
      <Text variant="detail" isStrong={isStrong} style={styles.label}>
        {label}
      </Text>
      <Text variant="detail" isStrong={isStrong} isNumeric>
        {value}
      </Text>
    </Row>
  );
}

// Without `minWidth`, a long word pushes the value out of the row on the booking page.
const styles = StyleSheet.create({ label: { flex: 1, minWidth: 0 } });
