import { useLingui } from '@lingui/react/macro';
import type { Client } from '@salon/api/routes/clients';
import { getDatePart } from '@salon/domain/wall-clock';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import type { ColorName } from '@salon/ui/theme/colors';
import { spacing } from '@salon/ui/theme/metrics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export function ClientStatistics({ client }: { client: Client }): ReactNode {
  const { t } = useLingui();
  const { formatDateWithYear } = useFormatters();
  const { visitCount, noShowCount, lastVisitAt } = client;

  return (
    <Row gap="lg" canWrap style={styles.row}>
      <Statistic label={t`Visits`} value={visitCount} />
      <Statistic label={t`No-shows`} value={noShowCount} color={noShowCount > 0 ? 'danger' : 'text'} />
      <Statistic label={t`Last visit`} value={lastVisitAt ? formatDateWithYear(getDatePart(lastVisitAt)) : t`None`} />
    </Row>
  );
}

function Statistic({ label, value, color }: { label: string; value: string | number; color?: ColorName }): ReactNode {
  return (
    <Column accessible aria-label={`${label}: ${value}`} gap="xs" style={styles.statistic}>
      <Text variant="caption" color="textMuted" isStrong>
        {label}
      </Text>
      <Text color={color} isStrong isNumeric>
        {value}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  statistic: { flexGrow: 1 },
});
