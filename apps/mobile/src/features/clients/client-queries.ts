import type { ApiClient } from '@salon/api/client';
import type { Client, ClientHistory } from '@salon/api/routes/clients';
import type { QueryState } from '@salon/ui/components/query-content';
import { useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback } from 'react';
import { applyWritesToClients, applyWritesToHistory } from '../../offline/apply-writes';
import { fetchClient, fetchClientHistory } from '../../offline/fetch-records';
import { CLIENT_HISTORY_KEY, CLIENT_KEY, CLIENT_LIST_KEY } from '../../offline/query-keys';
import type { QueuedWrite } from '../../offline/queued-write';
import { listCachedClients } from '../../offline/read-cache';
import { storeClient } from '../../offline/store-records';
import { syncClientList, type CachedClientList } from '../../offline/sync-client-list';
import { useQueryWithWrites } from '../../offline/use-query-with-writes';
import { useRecord } from '../../offline/use-record';
import { useApi } from '../../session/session-context';

const EMPTY_HISTORY: ClientHistory = { appointments: [], redemptions: [] };

export function getClientListQueryOptions(api: ApiClient): UseQueryOptions<CachedClientList> {
  return {
    queryKey: CLIENT_LIST_KEY,
    queryFn: ({ client: queryClient, signal }) =>
      syncClientList(api, queryClient.getQueryData<CachedClientList>(CLIENT_LIST_KEY), signal),
  };
}

export function useClients(): QueryState<Client[]> {
  return useQueryWithWrites(getClientListQueryOptions(useApi()), applyWritesToLoadedClients);
}

export function useClient(id: string): QueryState<Client | null> {
  return useRecord(id, {
    keyPrefix: CLIENT_KEY,
    fetchRecord: fetchClient,
    listCachedRecords: listCachedClients,
    applyWrites: applyWritesToClients,
  });
}

export function useClientHistory(id: string): QueryState<ClientHistory | null> {
  const api = useApi();
  const applyWrites = useCallback(
    (cachedHistory: ClientHistory | null | undefined, writes: QueuedWrite[]) => {
      const isUnsentClient = writes.some(
        ({ request }) => request.routeKey === 'POST /api/clients' && request.body.id === id,
      );
      const history = isUnsentClient ? EMPTY_HISTORY : cachedHistory;
      return history && applyWritesToHistory(history, id, writes);
    },
    [id],
  );
  return useQueryWithWrites(
    { queryKey: [...CLIENT_HISTORY_KEY, id], queryFn: () => fetchClientHistory(api, id) },
    applyWrites,
  );
}

/** Returns a function that puts the result of an online write in the cache. `null` removes the client. */
export function useStoreClient(): (id: string, client: Client | null) => void {
  const queryClient = useQueryClient();
  return (id, client) => storeClient(queryClient, id, client);
}

function applyWritesToLoadedClients(list: CachedClientList | undefined, writes: QueuedWrite[]): Client[] | undefined {
  return list && applyWritesToClients(list.clients, writes);
}
