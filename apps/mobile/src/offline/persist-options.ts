import { DAY_MS } from '@salon/domain/duration';
import { partialMatchKey, type Query } from '@tanstack/react-query';
import type { AsyncStorage, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../dependencies';
import { listOfflineMondays } from './cached-weeks';
import { createPartitionedPersister } from './partitioned-persister';
import { CLIENT_HISTORY_KEY, CLIENT_LIST_KEY, WEEK_KEY } from './query-keys';
import { getClientCacheKey, getQueryCacheKey } from './storage-keys';

/** Increment it when the data of a persisted query changes shape. The app then discards the stored cache. */
const CACHE_VERSION = '3';
const MAX_HISTORY_AGE_MS = 7 * DAY_MS;
const ALWAYS_PERSISTED_KEYS = [['business'], ['services'], ['staff'], ['bookings'], CLIENT_LIST_KEY];

interface AccountCache {
  userId: string;
  storage: KeyValueStorage;
  isSignedIn: () => boolean;
  getCurrentTime: () => Date;
}

export function createPersistOptions({
  userId,
  storage,
  isSignedIn,
  getCurrentTime,
}: AccountCache): PersistQueryClientProviderProps['persistOptions'] {
  const accountStorage: AsyncStorage = {
    getItem: (key) => storage.getItem(key),
    // The persister throttles, so its last save can come after sign-out has removed the cache.
    setItem: (key, value) => (isSignedIn() ? storage.setItem(key, value) : undefined),
    removeItem: (key) => storage.removeItem(key),
  };
  // The client list can be several megabytes, and changes less often than the calendar.
  const persister = createPartitionedPersister(accountStorage, [
    { storageKey: getQueryCacheKey(userId), containsQuery: (queryKey) => !partialMatchKey(queryKey, CLIENT_LIST_KEY) },
    { storageKey: getClientCacheKey(userId), containsQuery: (queryKey) => partialMatchKey(queryKey, CLIENT_LIST_KEY) },
  ]);

  return {
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default would drop a query whose refetch has failed.
      shouldDehydrateQuery: (query) => query.state.data !== undefined && isNeededOffline(query, getCurrentTime()),
      shouldDehydrateMutation: () => false,
    },
  };
}

function isNeededOffline({ queryKey, state }: Pick<Query, 'queryKey' | 'state'>, now: Date): boolean {
  if (partialMatchKey(queryKey, WEEK_KEY)) return listOfflineMondays(now).includes(String(queryKey.at(-1)));
  // TanStack Query sets `dataUpdatedAt` from `Date.now()`.
  if (partialMatchKey(queryKey, CLIENT_HISTORY_KEY)) return Date.now() - state.dataUpdatedAt < MAX_HISTORY_AGE_MS;
  return ALWAYS_PERSISTED_KEYS.some((keyPrefix) => partialMatchKey(queryKey, keyPrefix));
}
