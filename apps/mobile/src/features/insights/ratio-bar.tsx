import { useColors, type ColorName } from '@salon/ui/theme/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Illustrates a `ratio` from 0 to 1 that the text beside it states. */
export function RatioBar({ ratio, color = 'primary' }: { ratio: number; color?: ColorName }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
      <View style={[styles.bar, { width: `${100 * ratio}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
