import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useColors, type ColorName } from '../theme/colors';
import { typography } from '../theme/metrics';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isStrong?: boolean;
  isCentered?: boolean;
  /** Uses tabular numerals, for times and prices. */
  isNumeric?: boolean;
  /** Marks the text as a heading for screen readers. */
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  isStrong,
  isCentered,
  isNumeric,
  headingLevel,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      android_hyphenationFrequency="normal"
      {...props}
      style={[
        styles[variant],
        { color: colors[color] },
        isStrong && styles.strong,
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
