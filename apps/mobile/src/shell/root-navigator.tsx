import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '../session/session-context';
import { getStackOptions } from './stack-options';

const headerlessOptions = { headerShown: false };

export function RootNavigator(): ReactNode {
  const { user } = useSession();

  return (
    <Stack screenOptions={getStackOptions}>
      <Stack.Screen name="index" options={headerlessOptions} />
      <Stack.Protected guard={!user}>
        <Stack.Screen name="sign-in" options={headerlessOptions} />
        <Stack.Screen name="sign-in-code" />
      </Stack.Protected>
      <Stack.Protected guard={user?.role === null}>
        <Stack.Screen name="choose-role" />
      </Stack.Protected>
      <Stack.Protected guard={user?.role === 'owner'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={user?.role === 'owner' && user.businessId !== null}>
        <Stack.Screen name="(owner)" options={headerlessOptions} />
      </Stack.Protected>
      <Stack.Protected guard={user !== null}>
        <Stack.Screen name="settings" />
      </Stack.Protected>
    </Stack>
  );
}
