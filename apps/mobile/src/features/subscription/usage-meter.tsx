import { useLingui } from '@lingui/react/macro';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { TONES, useColors, type Tone } from '@salon/ui/theme/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const TRACK_HEIGHT = 8;

interface UsageMeterProps {
  label: string;
  count: number;
  /** `null` means unlimited. */
  limit: number | null;
  tone?: Tone;
}

export function UsageMeter({ label, count, limit, tone = 'primary' }: UsageMeterProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const fillColor = colors[TONES[tone].foreground];

  return (
    <Column accessible gap="sm">
      <Row gap="md">
        <Column isFlexible>
          <Text variant="detail">{label}</Text>
        </Column>
        <Text variant="detail" isStrong isNumeric>
          {limit === null ? count : t`${count} of ${limit}`}
        </Text>
      </Row>
      {limit !== null && (
        <Row align="stretch" style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
          <View style={{ width: `${Math.min(count / limit, 1) * 100}%`, backgroundColor: fillColor }} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, overflow: 'hidden' },
});
