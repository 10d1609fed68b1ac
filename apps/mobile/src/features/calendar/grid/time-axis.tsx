import { toTimeOfDay, type TimeOfDay } from '@salon/domain/wall-clock';
import { useColors, type ColorName } from '@salon/ui/theme/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRID_HEIGHT, TIME_AXIS_WIDTH, toPoints } from '../layout/grid-geometry';
import { GridText } from './grid-text';

const LABEL_HEIGHT = 18;
const HOUR_MINUTES = Array.from({ length: 23 }, (_, index) => (index + 1) * 60);

/** `currentMinute` is `null` when the page does not contain today. */
export function TimeAxis({ currentMinute }: { currentMinute: number | null }): ReactNode {
  const isUncovered = (minute: number): boolean =>
    currentMinute === null || toPoints(Math.abs(minute - currentMinute)) >= LABEL_HEIGHT;

  return (
    <View aria-hidden style={styles.axis}>
      {HOUR_MINUTES.filter(isUncovered).map((minute) => (
        <View key={minute} style={[styles.label, { top: toPoints(minute) }]}>
          <GridText color="textMuted" isSmall isNumeric>
            {toTimeOfDay(minute)}
          </GridText>
        </View>
      ))}
      {currentMinute !== null && (
        <TimeBadge time={toTimeOfDay(currentMinute)} top={toPoints(currentMinute)} color="danger" />
      )}
    </View>
  );
}

export function TimeBadge({ time, top, color }: { time: TimeOfDay; top: number; color: ColorName }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.label, { top, backgroundColor: colors[color] }]}>
      <GridText color="background" isSmall isStrong isNumeric>
        {time}
      </GridText>
    </View>
  );
}

export function HourLines(): ReactNode {
  const colors = useColors();
  return HOUR_MINUTES.map((minute) => (
    <View key={minute} style={[styles.line, { top: toPoints(minute), backgroundColor: colors.separator }]} />
  ));
}

const styles = StyleSheet.create({
  axis: { width: TIME_AXIS_WIDTH, height: GRID_HEIGHT },
  label: {
    position: 'absolute',
    left: 2,
    width: TIME_AXIS_WIDTH - 2,
    height: LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: LABEL_HEIGHT / 2,
  },
  line: { position: 'absolute', left: 0, right: 0, height: StyleSheet.hairlineWidth },
});
