import type { QueryState } from '@salon/ui/components/query-content';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { QueuedWrite } from './queued-write';
import { usePendingWrites } from './write-queue-context';

/** Applies the pending writes at render, so that a refetch cannot erase an edit. `applyWrites` must be memoized. */
export function useQueryWithWrites<CachedData, Data = CachedData>(
  options: UseQueryOptions<CachedData>,
  applyWrites: (data: CachedData | undefined, writes: QueuedWrite[]) => Data | undefined,
): QueryState<Data> {
  const { data: cachedData, error, isPaused, refetch } = useQuery(options);
  const writes = usePendingWrites();
  const data = useMemo(() => applyWrites(cachedData, writes), [applyWrites, cachedData, writes]);
  return useMemo(() => ({ data, error, isPaused, refetch }), [data, error, isPaused, refetch]);
}
