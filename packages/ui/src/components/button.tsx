import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { TONES, useColors } from '../theme/colors';
import { BORDER_RADIUS, spacing } from '../theme/metrics';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', fill: 'primary' },
  secondary: TONES.primary,
  destructive: TONES.danger,
  plain: { foreground: 'primary', fill: undefined },
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, fill } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, { backgroundColor: fill && colors[fill] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} />}
      <Text color={foreground} isStrong isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: BORDER_RADIUS,
  },
  label: { flexShrink: 1 },
});
