import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryKey } from '@tanstack/react-query';
import type { AsyncStorage, Persister } from '@tanstack/react-query-persist-client';
import { hasSameElements } from './record-lists';

interface CachePartition {
  storageKey: string;
  containsQuery: (queryKey: QueryKey) => boolean;
}

/** Stores each partition of the query cache as its own value, so that a change to one does not rewrite the others. */
export function createPartitionedPersister(storage: AsyncStorage, partitions: CachePartition[]): Persister {
  const persisters = partitions.map((partition) => createPartitionPersister(storage, partition));
  return {
    async persistClient(cache) {
      await Promise.all(persisters.map(async (persister) => persister.persistClient(cache)));
    },
    async restoreClient() {
      const caches = await Promise.all(persisters.map(async (persister) => persister.restoreClient()));
      const queries = caches.flatMap((cache) => cache?.clientState.queries ?? []);
      const firstCache = caches.find((cache) => cache !== undefined);
      return firstCache && { ...firstCache, clientState: { queries, mutations: [] } };
    },
    async removeClient() {
      await Promise.all(persisters.map(async (persister) => persister.removeClient()));
    },
  };
}

function createPartitionPersister(storage: AsyncStorage, { storageKey, containsQuery }: CachePartition): Persister {
  let savedData: unknown[] = [];
  const persister = createAsyncStoragePersister({
    key: storageKey,
    storage,
    // After a failed save, the next cache event saves again.
    retry: () => {
      savedData = [];
      return undefined;
    },
  });

  return {
    ...persister,
    // TanStack Query also calls this for events that change no data, such as the start of a fetch.
    async persistClient(cache) {
      const queries = cache.clientState.queries.filter(({ queryKey }) => containsQuery(queryKey));
      const data = queries.map(({ state }) => state.data);
      if (hasSameElements(savedData, data)) return;

      savedData = data;
      await persister.persistClient({ ...cache, clientState: { queries, mutations: [] } });
    },
  };
}
