import { useLingui } from '@lingui/react/macro';
import { useColors } from '@salon/ui/theme/colors';
import { BottomTabBar, Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PlanBanner } from '../features/subscription/plan-banner';
import { OfflineBar } from '../offline/offline-bar';
import { createTabOptions } from './tab-options';

export function OwnerTabs(): ReactNode {
  const { t } = useLingui();
  const colors = useColors();

  return (
    <Tabs tabBar={renderTabBar} screenOptions={{ tabBarInactiveTintColor: colors.textMuted }}>
      <Tabs.Screen
        name="calendar"
        options={{ ...createTabOptions(t`Calendar`, CalendarDays), header: renderStatusBarInset }}
      />
      <Tabs.Screen name="clients" options={createTabOptions(t`Clients`, Users)} />
      <Tabs.Screen name="payments" options={createTabOptions(t`Payments`, Wallet)} />
      <Tabs.Screen name="salon" options={createTabOptions(t`Salon`, Store)} />
    </Tabs>
  );
}

/** The calendar draws its own header, which this keeps clear of the status bar. */
function renderStatusBarInset(): ReactNode {
  return <SafeAreaView edges={['top']} />;
}

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <>
      <PlanBanner />
      <OfflineBar />
      <BottomTabBar {...props} />
    </>
  );
}
