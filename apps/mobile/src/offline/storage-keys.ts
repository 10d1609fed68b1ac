// The queue has its own key, so that discarding the cache never discards a write.

export function getQueryCacheKey(userId: string): string {
  return `query-cache:${userId}`;
}

export function getClientCacheKey(userId: string): string {
  return `client-cache:${userId}`;
}

export function getWriteQueueKey(userId: string): string {
  return `write-queue:${userId}`;
}
