import { Text } from '@salon/ui/components/text';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_GRID_FONT_SCALE } from '../layout/grid-geometry';

/** One line of text in a space of fixed size. */
export function GridText({ isSmall, style, ...props }: ComponentProps<typeof Text> & { isSmall?: boolean }): ReactNode {
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      {...props}
      style={[isSmall && styles.small, style]}
    />
  );
}

const styles = StyleSheet.create({ small: { fontSize: 11, lineHeight: 14 } });
