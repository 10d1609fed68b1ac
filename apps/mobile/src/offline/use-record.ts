import type { ApiClient } from '@salon/api/client';
import type { QueryState } from '@salon/ui/components/query-content';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApi } from '../session/session-context';
import type { QueuedWrite } from './queued-write';
import { findRecord, type IdentifiedRecord } from './record-lists';
import { useQueryWithWrites } from './use-query-with-writes';

interface RecordSource<Item> {
  keyPrefix: string[];
  fetchRecord: (api: ApiClient, id: string) => Promise<Item | null>;
  listCachedRecords: (queryClient: QueryClient) => Item[];
  applyWrites: (records: Item[], writes: QueuedWrite[]) => Item[];
}

/** Reads one record: at once from the cached lists or the queue, and then from the server. */
export function useRecord<Item extends IdentifiedRecord>(
  id: string,
  { keyPrefix, fetchRecord, listCachedRecords, applyWrites }: RecordSource<Item>,
): QueryState<Item | null> {
  const api = useApi();
  const queryClient = useQueryClient();
  const applyWritesToRecord = useCallback(
    (record: Item | null | undefined, writes: QueuedWrite[]) =>
      record
        ? (findRecord(applyWrites([record], writes), id) ?? null)
        : (findRecord(applyWrites([], writes), id) ?? record),
    [applyWrites, id],
  );

  return useQueryWithWrites<Item | null>(
    {
      queryKey: [...keyPrefix, id],
      queryFn: () => fetchRecord(api, id),
      initialData: () => findRecord(listCachedRecords(queryClient), id),
      // The list that has the record may be out of date.
      initialDataUpdatedAt: 0,
      // The next screen starts from the lists again, which are kept current.
      gcTime: 0,
    },
    applyWritesToRecord,
  );
}
