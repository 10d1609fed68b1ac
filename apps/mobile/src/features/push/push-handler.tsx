import type { PushData } from '@salon/api/push-data';
import type { User } from '@salon/api/routes/users';
import { invalidateBookings } from '@salon/booking/queries';
import { useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useActionRunner } from '../../components/use-action-runner';
import { useDependencies } from '../../dependencies';
import { useSession } from '../../session/session-context';
import { useUpdateUser } from '../../session/use-update-user';
import { getPushHref } from './get-push-href';
import { usePushRegistration } from './push-queries';

const REQUIRED_ROLE_BY_SCREEN: Record<PushData['screen'], User['role']> = {
  appointment_detail: 'owner',
  my_appointments: 'client',
  booking: null,
  pick_time: null,
};

/** Keeps the signed-in user's push token registered, and opens the screen of a tapped push. */
export function PushHandler(): null {
  const { push } = useDependencies();
  const { user } = useSession();
  const queryClient = useQueryClient();
  const updateUser = useUpdateUser();
  const { runAction } = useActionRunner();
  // On a cold start, the redirect from `/` to the home screen would replace the push's screen.
  const isRedirecting = usePathname() === '/';

  async function openPush(data: PushData): Promise<void> {
    const requiredRole = REQUIRED_ROLE_BY_SCREEN[data.screen];
    if (requiredRole && requiredRole !== user?.role) await updateUser.mutateAsync({ role: requiredRole });
    invalidateBookings(queryClient);
    router.navigate(getPushHref(data), { withAnchor: requiredRole === 'owner' });
  }
  const handleTap = useEffectEvent((data: PushData) => runAction(() => openPush(data)));

  usePushRegistration();
  useEffect(() => (isRedirecting ? undefined : push.subscribeToTaps(handleTap)), [push, isRedirecting]);
  // A client receives no change events.
  useEffect(() => push.subscribeToArrivals(() => invalidateBookings(queryClient)), [push, queryClient]);
  return null;
}
