import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends TouchableProps {
  /** Read by screen readers. */
  label: string;
  icon: LucideIcon;
  color?: ColorName;
}

export function IconButton({ label, icon, color = 'primary', style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, style]}>
      <Icon icon={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
