import { useColors, type ColorName } from '@salon/ui/theme/colors';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface RatioBarProps {
  /** From 0 to 1. */
  ratio: number;
  color?: ColorName;
  height?: number;
}

/** Hidden from screen readers, so the text beside it must state the `ratio`. */
export function RatioBar({ ratio, color = 'primary', height = 6 }: RatioBarProps): ReactNode {
  const colors = useColors();
  const shape = { height, borderRadius: height / 2 };
  return (
    <View aria-hidden style={[shape, { backgroundColor: colors.surfaceMuted }]}>
      <View style={[shape, { width: `${100 * ratio}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
