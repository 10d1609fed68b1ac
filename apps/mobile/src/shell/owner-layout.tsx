import { Column } from '@salon/ui/components/layout';
import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { OfflineBar } from '../offline/offline-bar';
import { OfflineDataLoader } from './offline-data-loader';
import { getStackOptions } from './stack-options';

// The tabs have the bar above their tab bar, and the bar leads to the other route.
const ROUTES_WITHOUT_OFFLINE_BAR = ['(tabs)', '(modals)/unsent-changes'];

export function OwnerLayout(): ReactNode {
  return (
    <>
      <Stack screenOptions={getStackOptions} screenLayout={renderScreen}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      </Stack>
      <OfflineDataLoader />
    </>
  );
}

function renderScreen({ route, children }: { route: { name: string }; children: ReactElement }): ReactElement {
  if (ROUTES_WITHOUT_OFFLINE_BAR.includes(route.name)) return children;
  return (
    <>
      <OfflineBar />
      <Column isFlexible>{children}</Column>
    </>
  );
}
