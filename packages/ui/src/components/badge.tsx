import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONES, useColors, type Tone } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

export function Badge({ label, tone, icon }: { label: string; tone: Tone; icon?: LucideIcon }): ReactNode {
  const colors = useColors();
  const { foreground, fill } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text variant="caption" color={foreground} isStrong style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
  },
  label: { flexShrink: 1 },
});
