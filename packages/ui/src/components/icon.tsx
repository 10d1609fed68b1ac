import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from '../theme/colors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The text or the control around it carries the label. */
export function Icon({ icon: IconComponent, color = 'text', size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <IconComponent color={colors[color]} size={size} />
    </View>
  );
}
