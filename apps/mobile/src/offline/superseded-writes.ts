// Retrying a rejected write must not undo a later one, so it keeps only what no later write has replaced.
// A pending write is never changed: it may be in flight, or applied with its response lost.
import type { ClientChanges } from '@salon/api/routes/clients';
import { isPending, type QueuedRouteKey, type QueuedWrite, type WriteRequest } from './queued-write';

type ClientEdit = Extract<WriteRequest, { routeKey: 'PATCH /api/clients/:id' }>;
type NotesEdit = Pick<ClientChanges, 'notes' | 'previousNotes'>;

const STATUS_ROUTE_KEYS: QueuedRouteKey[] = [
  'POST /api/appointments/:id/complete',
  'POST /api/appointments/:id/reopen',
  'POST /api/appointments/:id/no-show',
  'POST /api/appointments/:id/cancel',
  'POST /api/appointments/:id/cancel-following',
];

/** By the route of a rejected write, the routes whose write to the same record replaces all of it. */
const SUPERSEDING_ROUTE_KEYS: Partial<Record<QueuedRouteKey, QueuedRouteKey[]>> = {
  'POST /api/appointments/:id/complete': STATUS_ROUTE_KEYS,
  'POST /api/appointments/:id/reopen': STATUS_ROUTE_KEYS,
  'POST /api/appointments/:id/no-show': STATUS_ROUTE_KEYS,
  'POST /api/appointments/:id/cancel': STATUS_ROUTE_KEYS,
  // Any other status change leaves the following appointments booked.
  'POST /api/appointments/:id/cancel-following': ['POST /api/appointments/:id/cancel-following'],
  'DELETE /api/clients/:id': ['DELETE /api/clients/:id'],
  // The time block form sends every field.
  'PATCH /api/time-blocks/:id': ['PATCH /api/time-blocks/:id', 'DELETE /api/time-blocks/:id'],
};

/** `writes` is ordered oldest first. */
export function omitSupersededWrites(writes: QueuedWrite[]): QueuedWrite[] {
  return writes.reduce<QueuedWrite[]>(
    (earlierWrites, write) => [...omitWritesSupersededBy(write.request, earlierWrites), write],
    [],
  );
}

export function omitWritesSupersededBy(laterRequest: WriteRequest, writes: QueuedWrite[]): QueuedWrite[] {
  return writes.flatMap((write) => (isPending(write) ? write : (getRemainingWrite(write, laterRequest) ?? [])));
}

/** Returns the part of `write` that `laterRequest` does not replace, or `null` if there is none. */
function getRemainingWrite(write: QueuedWrite, laterRequest: WriteRequest): QueuedWrite | null {
  const { request } = write;
  const isSameRecord = 'params' in request && 'params' in laterRequest && request.params.id === laterRequest.params.id;
  if (!isSameRecord) return write;

  if (request.routeKey === 'PATCH /api/clients/:id' && laterRequest.routeKey === request.routeKey) {
    return getRemainingClientEdit(write, request, laterRequest.body);
  }
  if (request.routeKey === 'PATCH /api/appointments/:id' && laterRequest.routeKey === request.routeKey) {
    return areNotesSuperseded(request.body, laterRequest.body) ? null : write;
  }
  return SUPERSEDING_ROUTE_KEYS[request.routeKey]?.includes(laterRequest.routeKey) ? null : write;
}

function getRemainingClientEdit(
  write: QueuedWrite,
  request: ClientEdit,
  laterChanges: ClientChanges,
): QueuedWrite | null {
  const body = { ...request.body };
  if ('name' in laterChanges) delete body.name;
  if ('phone' in laterChanges) delete body.phone;
  if ('email' in laterChanges) delete body.email;
  if ('blocked' in laterChanges) delete body.blocked;
  if (areNotesSuperseded(body, laterChanges)) {
    delete body.notes;
    delete body.previousNotes;
  }
  if (Object.keys(body).length === 0) return null;

  const remainingWrite = { ...write, request: { ...request, body } };
  const isConflictRemoved = write.rejection?.code === 'notes_conflict' && body.notes === undefined;
  if (!isConflictRemoved) return remainingWrite;
  return { ...remainingWrite, patches: { clients: { [request.params.id]: body } }, rejection: null };
}

/** An edit that started from the server's text lacks the rejected text, so it does not replace it. */
function areNotesSuperseded({ notes }: NotesEdit, laterEdit: NotesEdit): boolean {
  return notes !== undefined && notes === laterEdit.previousNotes;
}
