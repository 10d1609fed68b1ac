import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { renderWithOfflineBar } from '../offline/offline-bar';
import { OfflineDataLoader } from './offline-data-loader';
import { getStackOptions } from './stack-options';

// The tabs have the bar below their own headers, and the bar leads to the other route.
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
  return ROUTES_WITHOUT_OFFLINE_BAR.includes(route.name) ? children : renderWithOfflineBar({ children });
}
