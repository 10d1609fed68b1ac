import { useRequiredContext } from '@salon/ui/use-required-context';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useDependencies } from '../dependencies';
import { useSession } from '../session/session-context';
import { subscribeToResume } from '../subscribe-to-resume';
import type { QueuedWrite } from './queued-write';
import { getVisibleData } from './read-cache';
import { sendWrite } from './send-write';
import { getWriteQueueKey } from './storage-keys';
import { WriteQueue, type WriteQueueState } from './write-queue';

const WriteQueueContext = createContext<WriteQueue | null>(null);

export function WriteQueueProvider({ userId, children }: { userId: string; children: ReactNode }): ReactNode {
  const { storage, getCurrentTime } = useDependencies();
  const { api, sessionStore } = useSession();
  const queryClient = useQueryClient();
  const [writeQueue] = useState(
    () =>
      new WriteQueue({
        storage,
        storageKey: getWriteQueueKey(userId),
        getCurrentTime,
        getPredictionData: (earlierWrites, now) => {
          // Read per write, because Onboarding creates the business after the queue has started.
          const businessId = sessionStore.getSession()?.user.businessId;
          if (!businessId) throw new Error(`User ${userId} has no business to queue a write for`);
          return { ...getVisibleData(queryClient, earlierWrites), businessId, now };
        },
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

  // A sign-out by the server keeps the writes for the next sign-in, which a deleted account does not have.
  useEffect(
    () =>
      sessionStore.subscribe(() => {
        if (sessionStore.isAccountDeleted(userId)) void writeQueue.removeAllWrites();
      }),
    [sessionStore, userId, writeQueue],
  );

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
