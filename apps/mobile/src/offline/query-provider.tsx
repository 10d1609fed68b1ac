import { MINUTE_MS } from '@salon/domain/duration';
import { focusManager, onlineManager, QueryClient, QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useDependencies } from '../dependencies';
import { useSession } from '../session/session-context';
import { useUserRefresh } from '../session/use-user-refresh';
import { createPersistOptions } from './persist-options';
import { WriteQueueProvider } from './write-queue-context';

/** Gives each account its own persisted query cache and write queue. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { connectivity } = useDependencies();
  const { user } = useSession();

  useEffect(() => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [connectivity]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  if (!user) return <GuestQueryProvider>{children}</GuestQueryProvider>;
  return (
    <AccountQueryProvider key={user.id} userId={user.id}>
      {children}
    </AccountQueryProvider>
  );
}

function GuestQueryProvider({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

interface AccountProps {
  userId: string;
  children: ReactNode;
}

function AccountQueryProvider({ userId, children }: AccountProps): ReactNode {
  const { storage, getCurrentTime, deleteSharedFiles } = useDependencies();
  const { sessionStore } = useSession();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions({ userId, storage, getCurrentTime, isSignedIn: () => sessionStore.isSignedIn(userId) }),
  );

  // Covers a sign-out by the user and one by the server.
  useEffect(
    () =>
      sessionStore.subscribe(() => {
        if (sessionStore.isSignedIn(userId)) return;
        void persistOptions.persister.removeClient();
        deleteSharedFiles();
      }),
    [sessionStore, userId, persistOptions, deleteSharedFiles],
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <RestoredAccount userId={userId}>{children}</RestoredAccount>
    </PersistQueryClientProvider>
  );
}

/** Waits for storage, never for the network, so that a screen's first render has the cached data. */
function RestoredAccount({ userId, children }: AccountProps): ReactNode {
  const isRestoring = useIsRestoring();
  useUserRefresh();
  return !isRestoring && <WriteQueueProvider userId={userId}>{children}</WriteQueueProvider>;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The API client already retries.
      queries: { retry: false, staleTime: MINUTE_MS, gcTime: Infinity },
      // A write that needs a connection fails at once instead of waiting for one.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
