import { useLingui } from '@lingui/react/macro';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { useColors } from '@salon/ui/theme/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const STEPS = ['selection', 'preview', 'result'] as const;

export type ImportStep = (typeof STEPS)[number];

export function ImportProgress({ step }: { step: ImportStep }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const labels = { selection: t`1. Choose`, preview: t`2. Check`, result: t`3. Result` };
  const currentIndex = STEPS.indexOf(step);

  return (
    <Row
      gap="sm"
      align="flex-start"
      accessible
      role="progressbar"
      aria-label={labels[step]}
      aria-valuemin={0}
      aria-valuemax={STEPS.length}
      aria-valuenow={currentIndex + 1}
    >
      {STEPS.map((name, index) => (
        <Column key={name} gap="xs" isFlexible>
          <View
            style={[styles.segment, { backgroundColor: index <= currentIndex ? colors.primary : colors.separator }]}
          />
          <Text variant="caption" color={name === step ? 'primary' : 'textMuted'} isStrong={name === step}>
            {labels[name]}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { height: 4, borderRadius: 2 } });
