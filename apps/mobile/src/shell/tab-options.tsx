import { Icon } from '@salon/ui/components/icon';
import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';

export function createTabOptions(label: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarLabel: label,
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => <Icon icon={icon} color={focused ? 'primary' : 'textMuted'} size={24} />,
    headerShadowVisible: false,
  };
}
