import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexAlignType, type ViewProps } from 'react-native';
import { spacing, type SpacingName } from '../theme/metrics';

export interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexAlignType;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, align, isFlexible, style, ...props }: ColumnProps): ReactNode {
  return (
    <View {...props} style={[{ gap: gap && spacing[gap], alignItems: align }, isFlexible && styles.flexible, style]} />
  );
}

export function Row({ align = 'center', canWrap, style, ...props }: ColumnProps & { canWrap?: boolean }): ReactNode {
  return <Column {...props} align={align} style={[styles.row, canWrap && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
