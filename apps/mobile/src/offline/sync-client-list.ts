import type { ApiClient } from '@salon/api/client';
import type { Client } from '@salon/api/routes/clients';
import { keepLastPerId } from './record-lists';

export interface CachedClientList {
  clients: Client[];
  /** `clients` contains every change up to this version. */
  version: string;
}

const INITIAL_VERSION = '0';

/** Downloads the clients that have changed since `cachedList`, or all clients if that does not give the full list. */
export async function syncClientList(
  api: ApiClient,
  cachedList: CachedClientList | undefined,
  signal: AbortSignal,
): Promise<CachedClientList> {
  const { clients, version, totalCount } = await fetchChangedClients(
    api,
    cachedList?.version ?? INITIAL_VERSION,
    signal,
  );
  if (!cachedList) return { clients, version };

  const mergedClients = keepLastPerId(cachedList.clients.concat(clients));
  // The server keeps no record of a deleted client, so a missed deletion shows only in the count.
  if (mergedClients.length !== totalCount) return syncClientList(api, undefined, signal);
  return { clients: mergedClients, version };
}

async function fetchChangedClients(
  api: ApiClient,
  changedAfter: string,
  signal: AbortSignal,
): Promise<CachedClientList & { totalCount: number }> {
  let page = await api.request('GET /api/clients', { query: { changedAfter } });
  const { version } = page;
  const clients = [...page.items];
  // TanStack Query discards the result of a cancelled fetch.
  while (page.nextCursor && !signal.aborted) {
    page = await api.request('GET /api/clients', { query: { changedAfter, cursor: page.nextCursor } });
    clients.push(...page.items);
  }
  return { clients, version, totalCount: page.totalCount };
}
