import type { Insights, InsightsQuery, OverdueClient } from '@salon/api/routes/insights';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../session/session-context';

// The figures depend on almost every resource, so they are fetched whenever they are shown.
const cacheOptions = { staleTime: 0 };

export function useInsights(query: InsightsQuery): UseQueryResult<Insights> {
  const api = useApi();
  return useQuery({
    ...cacheOptions,
    queryKey: ['insights', query],
    queryFn: () => api.request('GET /api/insights', { query }),
  });
}

export function useOverdueClients(): UseQueryResult<OverdueClient[]> {
  const api = useApi();
  return useQuery({
    ...cacheOptions,
    queryKey: ['insights', 'overdue-clients'],
    queryFn: async () => (await api.request('GET /api/insights/overdue-clients', {})).items,
  });
}
