import { QueryClient } from '@tanstack/react-query';
import { getClientListQueryOptions } from '../../src/features/clients/client-queries';
import { getWeekQueryOptions } from '../../src/features/schedule/calendar-queries';

export const CACHED_MONDAYS = ['2027-05-31', '2027-06-07'];

export function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, staleTime: Infinity } } });
}

/** Returns a query cache with the business, its clients and the weeks of `CACHED_MONDAYS`. */
export async function fetchCache({ api }) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['business'], await api.request('GET /api/business', {}));
  await queryClient.fetchQuery(getClientListQueryOptions(api));
  for (const monday of CACHED_MONDAYS) await queryClient.fetchQuery(getWeekQueryOptions(api, monday));
  return queryClient;
}
