import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useDependencies } from '../dependencies';
import { PushHandler } from '../features/push/push-handler';
import { useSession } from '../session/session-context';
import { ErrorScreen } from './error-screen';
import { getClosableCardOptions, getStackOptions } from './stack-options';

const headerlessOptions = { headerShown: false };

export function RootNavigator(): ReactNode {
  const { user } = useSession();
  const { hideSplashScreen } = useDependencies();

  useEffect(() => hideSplashScreen(), [hideSplashScreen]);

  return (
    <>
      <Stack screenOptions={getStackOptions} unstable_screenErrorBoundary={ErrorScreen}>
        <Stack.Screen name="index" options={headerlessOptions} />
        <Stack.Protected guard={!user}>
          <Stack.Screen name="sign-in" options={headerlessOptions} />
          <Stack.Screen name="sign-in-code" options={getClosableCardOptions} />
        </Stack.Protected>
        <Stack.Protected guard={user?.role === null}>
          <Stack.Screen name="choose-role" />
        </Stack.Protected>
        <Stack.Protected guard={user?.role === 'owner'}>
          <Stack.Screen name="onboarding" />
          <Stack.Screen name="settings" options={getClosableCardOptions} />
        </Stack.Protected>
        <Stack.Protected guard={user?.role === 'owner' && user.businessId !== null}>
          <Stack.Screen name="(owner)" options={headerlessOptions} />
        </Stack.Protected>
        <Stack.Protected guard={user?.role === 'client'}>
          <Stack.Screen name="(client)" options={headerlessOptions} />
        </Stack.Protected>
        <Stack.Protected guard={user !== null}>
          <Stack.Screen name="(modals)/profile" />
          <Stack.Screen name="(modals)/delete-account" />
        </Stack.Protected>
        <Stack.Screen name="(booking)" options={headerlessOptions} />
      </Stack>
      {user && <PushHandler />}
    </>
  );
}
