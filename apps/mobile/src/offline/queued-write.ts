import type { RouteRequest } from '@salon/api/contract';
import type { ErrorResponse } from '@salon/api/errors';
import type { Appointment } from '@salon/api/routes/appointments';
import type { TimeBlock } from '@salon/api/routes/calendar';
import type { Client } from '@salon/api/routes/clients';
import type { DateTimeString } from '@salon/domain/wall-clock';

/** The format of a stored write. A new format needs a migration, because the queue survives an app update. */
export const WRITE_VERSION = 1;

/** The writes that claim no slot and start no payment or refund. `reopen` qualifies only for a completed appointment. */
export type QueuedRouteKey =
  | 'PATCH /api/appointments/:id'
  | 'POST /api/appointments/complete'
  | 'POST /api/appointments/:id/complete'
  | 'POST /api/appointments/:id/reopen'
  | 'POST /api/appointments/:id/no-show'
  | 'POST /api/appointments/:id/cancel'
  | 'POST /api/appointments/:id/cancel-following'
  | 'POST /api/appointments/:id/copy-contact-details'
  | 'POST /api/appointments/:id/resolve-email-conflict'
  | 'POST /api/clients'
  | 'PATCH /api/clients/:id'
  | 'DELETE /api/clients/:id'
  | 'POST /api/clients/:id/redeem'
  | 'POST /api/clients/:id/adjust-stamps'
  | 'POST /api/time-blocks'
  | 'PATCH /api/time-blocks/:id'
  | 'DELETE /api/time-blocks/:id';

export type WriteRequest = { [Key in QueuedRouteKey]: { routeKey: Key } & RouteRequest<Key> }[QueuedRouteKey];

/** New field values by record id. They are absolute, so applying them to data that has them changes nothing. */
export interface RecordPatches {
  appointments?: Record<string, Partial<Appointment>>;
  clients?: Record<string, Partial<Client>>;
  newClient?: Client;
  deletedClientId?: string;
  /** Whole records, because a time block can move to a week that does not have it yet. `null` deletes one. */
  timeBlocks?: Record<string, TimeBlock | null>;
}

/** What identifies a client, an appointment or a time block to the owner. */
export interface WriteSubject {
  clientName?: string | null;
  start?: DateTimeString;
  end?: DateTimeString;
}

export interface QueuedWrite {
  version: number;
  idempotencyKey: string;
  createdAt: DateTimeString;
  request: WriteRequest;
  /** The predicted effect of `request`. */
  patches: RecordPatches;
  /** Copied from the records that `request` refers to, which may be deleted before it is sent. */
  subjects?: WriteSubject[];
  /** The server's reason for refusing the write, or `null` while it is pending. */
  rejection: ErrorResponse['error'] | null;
}

export interface RejectedWrite extends QueuedWrite {
  rejection: ErrorResponse['error'];
}

export function isPending(write: QueuedWrite): boolean {
  return write.rejection === null;
}

export function isRejected(write: QueuedWrite): write is RejectedWrite {
  return !isPending(write);
}

export function extendBody<Request extends { body: object }>(
  request: Request,
  fields: Partial<Request['body']>,
): Request {
  return { ...request, body: { ...request.body, ...fields } };
}
