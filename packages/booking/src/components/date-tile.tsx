import type { LocalDate } from '@salon/domain/local-date';
import { Column } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useColors } from '@salon/ui/theme/colors';
import { BORDER_RADIUS, spacing } from '@salon/ui/theme/metrics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export function DateTile({ date }: { date: LocalDate }): ReactNode {
  const colors = useColors();
  const { formatShortMonth } = useFormatters();
  return (
    <Column aria-hidden align="center" style={[styles.dateTile, { backgroundColor: colors.primaryTint }]}>
      <Text variant="caption" color="primary" isStrong>
        {formatShortMonth(date).toUpperCase()}
      </Text>
      <Text variant="heading" color="primary" isNumeric>
        {Number(date.slice(8))}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ dateTile: { minWidth: 56, padding: spacing.sm, borderRadius: BORDER_RADIUS } });
