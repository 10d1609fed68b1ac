import { useLingui } from '@lingui/react/macro';
import type { Business } from '@salon/api/routes/business';
import type { Calendar } from '@salon/api/routes/calendar';
import { Card } from '@salon/ui/components/card';
import { QueryContent, type QueryState } from '@salon/ui/components/query-content';
import { Text } from '@salon/ui/components/text';
import { useColors } from '@salon/ui/theme/colors';
import { SCREEN_MARGIN, spacing } from '@salon/ui/theme/metrics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isHoldingSlot } from './layout/column-layout';
import { FLOATING_BUTTON_CLEARANCE } from './layout/grid-geometry';
import type { PageLayout } from './layout/page-layout';
import { SetupChecklist } from './setup-checklist';

interface GridOverlayProps {
  query: QueryState<Calendar>;
  layout: PageLayout;
  business: Business;
}

/** The loading, error and empty states. The grid stays mounted below them, so that it keeps its scroll offset. */
export function GridOverlay({ query, layout, business }: GridOverlayProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();

  if (!query.data) {
    return (
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
        <QueryContent query={query}>{() => null}</QueryContent>
      </View>
    );
  }
  if (layout.columns.some(({ appointments }) => appointments.some(isHoldingSlot))) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Card style={styles.message}>
        <Text variant="detail" color="textMuted" isStrong>{t`Nothing booked`}</Text>
      </Card>
      {query.data.appointments.length === 0 && <SetupChecklist business={business} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: SCREEN_MARGIN,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
    pointerEvents: 'box-none',
  },
  message: { alignSelf: 'center', paddingVertical: spacing.sm, pointerEvents: 'none' },
});
