import type { ApiClient } from '@salon/api/client';
import { NetworkError } from '@salon/api/errors';
import { SECOND_MS } from '@salon/domain/duration';
import { replaceEqualDeep, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useSession } from './session-context';
import type { SessionStore } from './session-store';

export const USER_REFRESH_KEY = ['user-refresh'];
const RETRY_INTERVAL_MS = 15 * SECOND_MS;

/** Updates `session.user` from the server on start-up, foreground and reconnect. */
export function useUserRefresh(): void {
  const { api, sessionStore } = useSession();
  useQuery({
    ...getQueryOptions(api, sessionStore),
    notifyOnChangeProps: [],
    refetchInterval: ({ state }) => state.error !== null && RETRY_INTERVAL_MS,
  });
}

/** Whether the last refresh got no response, as on Wi-Fi without internet. */
export function useIsServerUnreachable(): boolean {
  const { api, sessionStore } = useSession();
  const { error } = useQuery({ ...getQueryOptions(api, sessionStore), enabled: false });
  return error instanceof NetworkError;
}

function getQueryOptions(api: ApiClient, sessionStore: SessionStore): UseQueryOptions<null> {
  // The session store holds the user. With `initialData`, the query keeps its error until a refresh succeeds.
  return { queryKey: USER_REFRESH_KEY, queryFn: () => refreshUser(api, sessionStore), initialData: null, staleTime: 0 };
}

async function refreshUser(api: ApiClient, sessionStore: SessionStore): Promise<null> {
  const previousUser = sessionStore.getSession()?.user;
  const user = replaceEqualDeep(previousUser, await api.request('GET /api/me', {}));
  // A user that was saved during the request may be newer than its response.
  const isSuperseded = sessionStore.getSession()?.user !== previousUser;
  if (user !== previousUser && !isSuperseded) await sessionStore.saveUser(user);
  return null;
}
