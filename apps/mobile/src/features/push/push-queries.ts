import { useLingui } from '@lingui/react/macro';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useActionRunner } from '../../components/use-action-runner';
import { useDependencies, type PushPermission } from '../../dependencies';
import { useApi } from '../../session/session-context';

const PERMISSION_KEY = ['push', 'permission'];

/** Reads the permission again on foreground, because it can be changed in the system settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useDependencies();
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: push.getPermission, staleTime: 0, networkMode: 'always' }).data;
}

/** Returns a function that shows the system's permission dialog, unless the user has already decided. */
export function useRequestPushPermission(): () => void {
  const { push } = useDependencies();
  const queryClient = useQueryClient();
  const { runAction } = useActionRunner();

  async function requestPermission(): Promise<void> {
    if ((await push.getPermission()) !== 'requestable') return;
    await push.requestPermission();
    await queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
  }

  return () => runAction(requestPermission);
}

/**
 * Stores or removes the session's push token, on start-up and when the permission changes.
 * A failure is retried on foreground and reconnect. Without a token, the server sends e-mail.
 */
export function usePushRegistration(): UseQueryResult<null> {
  const { t } = useLingui();
  const { push } = useDependencies();
  const api = useApi();
  const permission = usePushPermission();

  async function updateRegistration(): Promise<null> {
    // Android needs the channel before the permission request, too.
    await push.createChannel(t`Appointments`);
    if (permission === 'granted') {
      await api.request('PUT /api/me/push-token', { body: { pushToken: await push.getToken() } });
    } else {
      await api.request('DELETE /api/me/push-token', {});
    }
    return null;
  }

  return useQuery({
    queryKey: ['push', 'registration', permission],
    queryFn: updateRegistration,
    enabled: permission !== undefined,
    staleTime: Infinity,
    // A permission that changes back must not find its earlier result.
    gcTime: 0,
  });
}
