import { useCallback } from 'react';
import { useDependencies } from '../dependencies';
import { extendBody, type WriteRequest } from './queued-write';
import { useWriteQueue } from './write-queue-context';

/** Returns a function that resolves once the write is stored on the phone, and rejects if storage fails. */
export function useEnqueueWrite(): (request: WriteRequest) => Promise<void> {
  const { createUuid } = useDependencies();
  const writeQueue = useWriteQueue();
  return useCallback(
    (request) => writeQueue.enqueueWrite(prepareRequest(request, createUuid), createUuid()),
    [writeQueue, createUuid],
  );
}

function prepareRequest(request: WriteRequest, createUuid: () => string): WriteRequest {
  switch (request.routeKey) {
    // A new record needs its id before the server has seen it.
    case 'POST /api/clients':
    case 'POST /api/time-blocks':
    case 'POST /api/clients/:id/redeem':
      return extendBody(request, { id: request.body.id ?? createUuid() });
    // A queued write never starts a refund: if one is due by the time it arrives, the server answers `refund_changed`.
    case 'POST /api/appointments/:id/cancel':
    case 'POST /api/appointments/:id/cancel-following':
      return extendBody(request, { expectedRefundCents: 0 });
    default:
      return request;
  }
}
