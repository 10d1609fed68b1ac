import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ClientChanges } from '@salon/api/routes/clients';
import type { Formatters } from '@salon/domain/formatters';
import type { QueuedWrite, WriteRequest } from '../../offline/queued-write';
import { findRecord } from '../../offline/record-lists';
import type { KnownRecords } from './use-known-records';

export const TITLE_BY_ROUTE_KEY: Record<WriteRequest['routeKey'], MessageDescriptor> = {
  'PATCH /api/appointments/:id': msg`Edit appointment notes`,
  'POST /api/appointments/complete': msg`Complete finished appointments`,
  'POST /api/appointments/:id/complete': msg`Complete appointment`,
  'POST /api/appointments/:id/reopen': msg`Undo completion`,
  'POST /api/appointments/:id/no-show': msg`Mark as no-show`,
  'POST /api/appointments/:id/cancel': msg`Cancel appointment`,
  'POST /api/appointments/:id/cancel-following': msg`Cancel this and following appointments`,
  'POST /api/appointments/:id/copy-contact-details': msg`Copy contact details`,
  'POST /api/appointments/:id/resolve-email-conflict': msg`Choose e-mail address`,
  'POST /api/clients': msg`New client`,
  'PATCH /api/clients/:id': msg`Edit client`,
  'POST /api/clients/:id/delete': msg`Delete client`,
  'POST /api/clients/:id/redeem': msg`Redeem reward`,
  'POST /api/clients/:id/adjust-stamps': msg`Adjust stamps`,
  'POST /api/time-blocks': msg`Block time`,
  'PATCH /api/time-blocks/:id': msg`Edit time block`,
  'DELETE /api/time-blocks/:id': msg`Delete time block`,
};

/** Names the records that a write is about, as far as the phone has them. */
export function listSubjects(write: QueuedWrite, records: KnownRecords, { formatDateTime }: Formatters): string[] {
  return listRecordIds(write.request).flatMap((id) => {
    const appointment = findRecord(records.appointments, id);
    if (appointment) return [appointment.clientName, formatDateTime(appointment.start)].filter(Boolean).join(' · ');

    const timeBlock = write.patches.timeBlocks?.[id] ?? findRecord(records.timeBlocks, id);
    if (timeBlock) return `${formatDateTime(timeBlock.start)} – ${formatDateTime(timeBlock.end)}`;

    return findRecord(records.clients, id)?.name ?? [];
  });
}

/** Lists what the owner entered. */
export function listEnteredValues(request: WriteRequest, i18n: I18n): string[] {
  switch (request.routeKey) {
    case 'PATCH /api/appointments/:id':
      return omitBlanks([request.body.notes]);
    case 'POST /api/clients':
    case 'PATCH /api/clients/:id': {
      const { name, phone, email, notes, blocked }: ClientChanges = request.body;
      const blockedText = blocked === undefined ? null : i18n.t(blocked ? msg`Blocked` : msg`Not blocked`);
      return omitBlanks([name, phone, email, notes, blockedText]);
    }
    case 'POST /api/clients/:id/adjust-stamps':
      return [`${request.body.stampDelta > 0 ? '+' : ''}${request.body.stampDelta}`];
    case 'POST /api/time-blocks':
    case 'PATCH /api/time-blocks/:id':
      return omitBlanks([request.body.reason]);
    default:
      return [];
  }
}

function listRecordIds(request: WriteRequest): string[] {
  switch (request.routeKey) {
    case 'POST /api/appointments/complete':
      return request.body.appointmentIds;
    case 'POST /api/time-blocks':
      return omitBlanks([request.body.id]);
    // The name is among the entered values.
    case 'POST /api/clients':
      return [];
    default:
      return [request.params.id];
  }
}

function omitBlanks(values: (string | null | undefined)[]): string[] {
  return values.flatMap((value) => value || []);
}
