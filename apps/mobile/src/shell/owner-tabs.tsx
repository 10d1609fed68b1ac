import { useLingui } from '@lingui/react/macro';
import { useColors } from '@salon/ui/theme/colors';
import { Tabs } from 'expo-router/js-tabs';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { createTabOptions } from './tab-options';

export function OwnerTabs(): ReactNode {
  const { t } = useLingui();
  const colors = useColors();

  return (
    <Tabs screenOptions={{ tabBarInactiveTintColor: colors.textMuted }}>
      <Tabs.Screen name="clients" options={createTabOptions(t`Clients`, Users)} />
      <Tabs.Screen name="salon" options={createTabOptions(t`Salon`, Store)} />
    </Tabs>
  );
}
