import { MINUTE_MS } from '@salon/domain/duration';
import { focusManager, onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useDependencies } from '../dependencies';
import { useSession } from '../session/session-context';
import { WriteQueueProvider } from './write-queue-context';

/** Gives each account its own query cache. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { connectivity } = useDependencies();
  const { user } = useSession();

  useEffect(() => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [connectivity]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  return (
    <AccountQueryProvider key={user?.id}>
      {user ? <WriteQueueProvider userId={user.id}>{children}</WriteQueueProvider> : children}
    </AccountQueryProvider>
  );
}

function AccountQueryProvider({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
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
