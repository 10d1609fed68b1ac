import { useLingui } from '@lingui/react/macro';
import { Icon } from '@salon/ui/components/icon';
import { Column } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { Touchable, type TouchableProps } from '@salon/ui/components/touchable';
import { TONES, useColors } from '@salon/ui/theme/colors';
import { spacing } from '@salon/ui/theme/metrics';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { findPlanWarning } from './plan-warning';
import { useSubscription } from './subscription-queries';

/** Links to Subscription while the plan has a warning, and otherwise renders nothing. */
export function PlanBanner({ style }: Pick<TouchableProps, 'style'>): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { data: subscription } = useSubscription();
  const warning = subscription && findPlanWarning(subscription);
  if (!warning) return null;

  const { foreground, fill } = TONES[warning.tone];
  return (
    <Touchable
      onPress={() => router.push('/subscription')}
      style={[styles.banner, { backgroundColor: colors[fill] }, style]}
    >
      <Icon icon={TriangleAlert} color={foreground} />
      <Column isFlexible>
        <Text variant="detail">{t(warning.message)}</Text>
      </Column>
      <Icon icon={ChevronRight} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
});
