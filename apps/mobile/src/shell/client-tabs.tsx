import { useLingui } from '@lingui/react/macro';
import { useColors } from '@salon/ui/theme/colors';
import { BottomTabBar, Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { OfflineBar } from '../offline/offline-bar';
import { createTabOptions } from './tab-options';

export function ClientTabs(): ReactNode {
  const { t } = useLingui();
  const colors = useColors();

  return (
    <Tabs tabBar={renderTabBar} screenOptions={{ tabBarInactiveTintColor: colors.textMuted }}>
      <Tabs.Screen name="my-appointments" options={createTabOptions(t`My Appointments`, CalendarHeart)} />
      <Tabs.Screen name="find-business" options={createTabOptions(t`Find Business`, Search)} />
      <Tabs.Screen name="account" options={createTabOptions(t`Settings`, Settings)} />
    </Tabs>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <>
      <OfflineBar />
      <BottomTabBar {...props} />
    </>
  );
}
