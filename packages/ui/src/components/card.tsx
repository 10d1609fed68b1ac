import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/colors';
import { BORDER_RADIUS, spacing } from '../theme/metrics';
import { Column, type ColumnProps } from './layout';

export function Card({ style, ...props }: ColumnProps): ReactNode {
  const colors = useColors();
  return (
    <Column
      {...props}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.separator }, style]}
    />
  );
}

/** A card of rows with separators between them. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.listCard}>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Separator />}
          {child}
        </>
      ))}
    </Card>
  );
}

export function Separator(): ReactNode {
  const colors = useColors();
  return <View style={[styles.separator, { backgroundColor: colors.separator }]} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: BORDER_RADIUS, borderWidth: StyleSheet.hairlineWidth },
  listCard: { padding: 0 },
  separator: { height: StyleSheet.hairlineWidth },
});
