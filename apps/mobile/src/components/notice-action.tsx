import { Icon } from '@salon/ui/components/icon';
import { Text } from '@salon/ui/components/text';
import { Touchable } from '@salon/ui/components/touchable';
import { MIN_TOUCH_SIZE, spacing } from '@salon/ui/theme/metrics';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** The link at the bottom of a `Notice`. */
export function NoticeAction({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Text variant="detail" color="primary" isStrong style={styles.label}>
        {label}
      </Text>
      <Icon icon={ChevronRight} color="primary" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
