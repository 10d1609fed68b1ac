import type { LocalDate } from '@salon/domain/local-date';
import { getDatePart, type DateTimeString } from '@salon/domain/wall-clock';
import { useColors } from '@salon/ui/theme/colors';
import { useRequiredContext } from '@salon/ui/use-required-context';
import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toPoints } from '../layout/grid-geometry';
import { toMinuteOffset } from '../layout/minute-ranges';

/** Passes the current time to the line without re-rendering the columns around it. */
export const NowContext = createContext<DateTimeString | null>(null);

export function NowLine({ date }: { date: LocalDate }): ReactNode {
  const colors = useColors();
  const now = useRequiredContext(NowContext, 'NowContext');

  if (getDatePart(now) !== date) return null;
  return <View style={[styles.line, { top: toPoints(toMinuteOffset(date, now)), backgroundColor: colors.danger }]} />;
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: -1, right: 0, height: 2, marginTop: -1, pointerEvents: 'none' },
});
