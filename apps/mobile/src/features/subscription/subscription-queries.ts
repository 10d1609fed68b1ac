import type { Subscription } from '@salon/api/routes/billing';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDependencies } from '../../dependencies';
import { useApi } from '../../session/session-context';

const queryKey = ['subscription'];

export function useSubscription(): UseQueryResult<Subscription> {
  const api = useApi();
  return useQuery({
    queryKey,
    queryFn: () => api.request('GET /api/subscription', {}),
    // Refetches on mount and on foreground: the usage and the provider's status change outside the app.
    staleTime: 0,
  });
}

/** Opens a page of the billing provider, and asks the provider for the status when the owner is back. */
export function useOpenBillingPage(page: 'upgrade' | 'manage'): UseMutationResult<Subscription, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { openHostedPage } = useDependencies();

  return useMutation({
    async mutationFn() {
      const { url } = await api.request(`POST /api/subscription/${page}`, {});
      await openHostedPage(url);
      return api.request('POST /api/subscription/refresh', {});
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
