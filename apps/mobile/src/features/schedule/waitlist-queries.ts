import type { WaitlistEntry } from '@salon/api/routes/waitlist';
import type { LocalDate } from '@salon/domain/local-date';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies';
import { useApi } from '../../session/session-context';
import { getComingYear } from '../business/get-coming-year';

const queryKey = ['waitlist'];

/** All dates share one query, so paging through the calendar sends no further requests. */
export function useDayWaitlist(date: LocalDate): UseQueryResult<WaitlistEntry[]> {
  const api = useApi();
  const { getCurrentTime } = useDependencies();
  return useQuery({
    queryKey,
    queryFn: () => api.request('GET /api/waitlist', { query: getComingYear(getCurrentTime()) }),
    select: ({ items }) => items.filter((entry) => entry.date === date),
  });
}

export function useRemoveWaitlistEntry(): (id: string) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return async (id) => {
    await api.request('DELETE /api/waitlist/:id', { params: { id } });
    await queryClient.invalidateQueries({ queryKey });
  };
}
