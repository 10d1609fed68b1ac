import { useLingui } from '@lingui/react/macro';
import { TONES, useColors } from '@salon/ui/theme/colors';
import { STATUS_APPEARANCE } from '@salon/ui/theme/status-appearance';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GapLayout } from '../layout/column-layout';
import { NARROW_CARD_WIDTH, toVerticalFrame } from '../layout/grid-geometry';
import { getCardStyle } from './card-style';
import { GridText } from './grid-text';

const MIN_HEIGHT_FOR_TEXT = 20;

/** Processing time is an outline because it is bookable. A buffer is filled because it is not. */
export function AppointmentGap({ gap, width }: { gap: GapLayout; width: number }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { foreground, fill } = TONES[STATUS_APPEARANCE[gap.appointment.status].tone];
  const frame = { ...toVerticalFrame(gap.range), left: 0, width };

  if (gap.kind === 'buffer') {
    return <View style={[getCardStyle(frame), styles.buffer, { backgroundColor: colors[fill] }]} />;
  }
  return (
    <View style={[getCardStyle(frame), styles.processing, { borderColor: colors[foreground] }]}>
      {width >= NARROW_CARD_WIDTH && frame.height >= MIN_HEIGHT_FOR_TEXT && (
        <GridText color="textMuted" isSmall>{t`Processing time`}</GridText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buffer: { opacity: 0.5, pointerEvents: 'none' },
  processing: { paddingTop: 2, paddingLeft: 8, borderWidth: 1, borderStyle: 'dashed', pointerEvents: 'none' },
});
