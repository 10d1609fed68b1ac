import { useRequiredContext } from '@salon/ui/use-required-context';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useDependencies } from '../dependencies';
import { useApi } from '../session/session-context';
import { subscribeToResume } from '../subscribe-to-resume';
import { predictPatches } from './predict-patches';
import type { QueuedWrite } from './queued-write';
import { getVisibleData } from './read-cache';
import { sendWrite } from './send-write';
import { getWriteQueueKey } from './storage-keys';
import { WriteQueue, type WriteQueueState } from './write-queue';

const WriteQueueContext = createContext<WriteQueue | null>(null);

export function WriteQueueProvider({ userId, children }: { userId: string; children: ReactNode }): ReactNode {
  const { storage, getCurrentTime } = useDependencies();
  const api = useApi();
  const queryClient = useQueryClient();
  const [writeQueue] = useState(
    () =>
      new WriteQueue({
        storage,
        storageKey: getWriteQueueKey(userId),
        getCurrentTime,
        predictPatches: (request, earlierWrites) => predictPatches(request, getVisibleData(queryClient, earlierWrites)),
        sendWrite: (write) => sendWrite(api, queryClient, write),
      }),
  );
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    void writeQueue.start().then(() => setIsStarted(true));
    const unsubscribe = subscribeToResume(() => writeQueue.sendNow());
    return () => {
      unsubscribe();
      writeQueue.stop();
    };
  }, [writeQueue]);

  // A form that rendered earlier would start from values without the stored edits.
  return isStarted && <WriteQueueContext value={writeQueue}>{children}</WriteQueueContext>;
}

export function useWriteQueue(): WriteQueue {
  return useRequiredContext(WriteQueueContext, 'WriteQueueContext');
}

export function useWriteQueueState(): WriteQueueState {
  const { subscribe, getState } = useWriteQueue();
  return useSyncExternalStore(subscribe, getState);
}

export function usePendingWrites(): QueuedWrite[] {
  const { subscribe, getState } = useWriteQueue();
  return useSyncExternalStore(subscribe, () => getState().pendingWrites);
}
