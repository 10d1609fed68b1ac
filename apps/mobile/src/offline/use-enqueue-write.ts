import { useDependencies } from '../dependencies';
import { prepareRequest } from './prepare-request';
import type { WriteRequest } from './queued-write';
import { useWriteQueue } from './write-queue-context';

/** Returns a function that resolves once the write is stored on the phone, and rejects if storage fails. */
export function useEnqueueWrite(): (request: WriteRequest) => Promise<void> {
  const { createUuid } = useDependencies();
  const writeQueue = useWriteQueue();
  return (request) => writeQueue.enqueueWrite(prepareRequest(request, createUuid), createUuid());
}
