import type { Payment, PaymentPage } from '@salon/api/routes/payments';
import type { PayoutAccount } from '@salon/api/routes/payouts';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDependencies } from '../../dependencies';
import { useApi } from '../../session/session-context';

const payoutAccountKey = ['payments', 'payout-account'];

/** The data is the payments of all loaded pages, newest first. */
export function usePayments(): UseInfiniteQueryResult<Payment[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['payments', 'list'],
    queryFn: ({ pageParam: query }): Promise<PaymentPage> => api.request('GET /api/payments', { query }),
    initialPageParam: {},
    getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : null),
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function usePayoutAccount(): UseQueryResult<PayoutAccount> {
  const api = useApi();
  return useQuery({
    queryKey: payoutAccountKey,
    queryFn: () => api.request('GET /api/payout-account', {}),
    refetchOnWindowFocus: 'always',
  });
}

/** Opens the provider's onboarding, and asks the provider for the status when the owner is back. */
export function useConnectPayoutAccount(): UseMutationResult<PayoutAccount, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { openHostedPage } = useDependencies();

  return useMutation({
    async mutationFn() {
      const { url } = await api.request('POST /api/payout-account/connect', {});
      await openHostedPage(url);
      return api.request('POST /api/payout-account/refresh', {});
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: payoutAccountKey }),
  });
}
