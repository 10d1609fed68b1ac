import { useLingui } from '@lingui/react/macro';
import { IconButton } from '@salon/ui/components/icon-button';
import { Row } from '@salon/ui/components/layout';
import { spacing } from '@salon/ui/theme/metrics';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { withTiming } from 'react-native-reanimated';
import { ScrollingRow } from '../gestures/pager-pages';
import type { Pager } from '../gestures/use-pager';
import { TIME_AXIS_WIDTH } from '../layout/grid-geometry';
import type { PageLayout } from '../layout/page-layout';
import { GridText } from './grid-text';

export function StaffHeaders({
  layout: { columns, columnWidth },
  pager,
}: {
  layout: PageLayout;
  pager: Pager;
}): ReactNode {
  const { t } = useLingui();
  const { scrollX, maxScrollX, pageWidth } = pager;
  const staff = columns.flatMap(({ staffMember }) => staffMember ?? []);

  function showNextColumns(): void {
    const isAtEnd = Math.round(scrollX.get()) >= maxScrollX;
    const nextScrollX = scrollX.get() + Math.floor(pageWidth / columnWidth) * columnWidth;
    scrollX.set(withTiming(isAtEnd ? 0 : Math.min(nextScrollX, maxScrollX)));
  }

  return (
    <Row>
      <View style={styles.corner}>
        {maxScrollX > 0 && (
          <IconButton icon={ChevronsLeftRight} label={t`Show other team members`} onPress={showNextColumns} />
        )}
      </View>
      <ScrollingRow pager={pager}>
        {staff.map(({ id, name, color, active }) => (
          <Row key={id} gap="xs" style={[styles.header, { width: columnWidth }]}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <GridText color={active ? 'text' : 'textMuted'} isStrong headingLevel={2} style={styles.name}>
              {name}
            </GridText>
          </Row>
        ))}
      </ScrollingRow>
    </Row>
  );
}

const styles = StyleSheet.create({
  corner: { width: TIME_AXIS_WIDTH, alignItems: 'center' },
  header: { justifyContent: 'center', paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: 4 },
  name: { flexShrink: 1 },
});
