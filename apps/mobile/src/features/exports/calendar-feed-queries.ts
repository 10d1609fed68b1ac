import type { CalendarFeed } from '@salon/api/routes/exports';
import { replaceQueryData } from '@salon/booking/queries';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../session/session-context';

// Not under `business`, whose queries are stored unencrypted: the URL is a secret.
const queryKey = ['calendar-feed'];

interface CalendarFeedWrites {
  /** Also revokes the previous URL. */
  createUrl: () => Promise<unknown>;
  revokeUrl: () => Promise<unknown>;
}

export function useCalendarFeed(): UseQueryResult<CalendarFeed> {
  const api = useApi();
  return useQuery({ queryKey, staleTime: 0, queryFn: () => api.request('GET /api/calendar-feed', {}) });
}

export function useCalendarFeedWrites(): CalendarFeedWrites {
  const api = useApi();
  const queryClient = useQueryClient();
  const storeFeed = (feed: CalendarFeed): Promise<void> => replaceQueryData(queryClient, queryKey, feed);
  return {
    createUrl: () => api.request('POST /api/calendar-feed', {}).then(storeFeed),
    revokeUrl: () => api.request('DELETE /api/calendar-feed', {}).then(storeFeed),
  };
}
