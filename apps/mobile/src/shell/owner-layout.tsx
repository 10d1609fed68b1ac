import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useChangeEvents } from '../offline/use-change-events';
import { getStackOptions } from './stack-options';

export function OwnerLayout(): ReactNode {
  useChangeEvents();

  return (
    <Stack screenOptions={getStackOptions}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
    </Stack>
  );
}
