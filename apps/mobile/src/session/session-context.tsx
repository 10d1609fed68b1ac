import { createApiClient, type ApiClient } from '@salon/api/client';
import type { User } from '@salon/api/routes/users';
import { useRequiredContext } from '@salon/ui/use-required-context';
import { createContext, useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useDependencies } from '../dependencies';
import { subscribeToResume } from '../subscribe-to-resume';
import { SessionApi } from './session-api';
import { SessionStore } from './session-store';

interface SessionContextValue {
  /** `null` when nobody is signed in. */
  user: User | null;
  /** Sends requests as `user`. */
  api: ApiClient;
  sessionStore: SessionStore;
}

const SessionContext = createContext<SessionContextValue | null>(null);

/** Restores the stored session before it renders its children. That needs no connection. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const { apiUrl, fetch, createUuid, secureStorage } = useDependencies();
  const [sessionStore] = useState(() => new SessionStore(secureStorage));
  const [isRestored, setIsRestored] = useState(false);
  const user = useSyncExternalStore(sessionStore.subscribe, sessionStore.getSession)?.user ?? null;
  const userId = user?.id;

  useEffect(() => {
    void sessionStore.restoreSession().finally(() => setIsRestored(true));
  }, [sessionStore]);

  const api = useMemo(() => {
    const anonymousApi = createApiClient({ baseUrl: apiUrl, fetch, createIdempotencyKey: createUuid });
    return userId ? new SessionApi(anonymousApi, sessionStore, userId) : anonymousApi;
  }, [apiUrl, fetch, createUuid, sessionStore, userId]);

  useEffect(() => {
    // After a failure the token stays stored for the next attempt.
    const attemptRevocation = (): void => void sessionStore.revokeEndedSession(api).catch(() => undefined);
    attemptRevocation();
    return subscribeToResume(attemptRevocation);
  }, [sessionStore, api]);

  const value = useMemo(() => ({ user, api, sessionStore }), [user, api, sessionStore]);

  return isRestored && <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useApi(): ApiClient {
  return useSession().api;
}
