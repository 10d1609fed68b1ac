import { useCallback } from 'react';
import { useWriteQueue } from './write-queue-context';

/**
 * Returns a function for an online-only write to await, so that it cannot overtake a queued write that it depends on.
 * It rejects with `NetworkError` when the pending writes cannot be sent.
 */
export function useWaitForQueuedWrites(): () => Promise<void> {
  const writeQueue = useWriteQueue();
  return useCallback(() => writeQueue.waitUntilDrained(), [writeQueue]);
}
