import { Icon } from '@salon/ui/components/icon';
import { Text } from '@salon/ui/components/text';
import { Touchable, type TouchableProps } from '@salon/ui/components/touchable';
import { useColors } from '@salon/ui/theme/colors';
import { FLOATING_SHADOW, spacing } from '@salon/ui/theme/metrics';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface FloatingButtonProps extends Pick<TouchableProps, 'disabled' | 'onPress'> {
  icon: LucideIcon;
  label: string;
}

/** More compact than `Button`, so that its label fits on one line beside the Add button at 320 points. */
export function FloatingButton({ icon, label, ...touchableProps }: FloatingButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.separator }]}
    >
      <Icon icon={icon} color="primary" />
      <Text variant="detail" color="primary" isStrong style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: 24,
    boxShadow: FLOATING_SHADOW,
  },
  label: { flexShrink: 1 },
});
