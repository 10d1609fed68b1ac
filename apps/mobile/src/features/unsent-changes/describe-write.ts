import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ClientChanges } from '@salon/api/routes/clients';
import type { Formatters } from '@salon/domain/formatters';
import type { WriteRequest, WriteSubject } from '../../offline/queued-write';

export const TITLE_BY_ROUTE_KEY: Record<WriteRequest['routeKey'], MessageDescriptor> = {
  'PATCH /api/appointments/:id': msg`Edit appointment notes`,
  'POST /api/appointments/complete': msg`Complete finished appointments`,
  'POST /api/appointments/:id/complete': msg`Complete appointment`,
  'POST /api/appointments/:id/reopen': msg`Undo completion`,
  'POST /api/appointments/:id/no-show': msg`Mark no-show`,
  'POST /api/appointments/:id/cancel': msg`Cancel appointment`,
  'POST /api/appointments/:id/cancel-following': msg`Cancel this and following appointments`,
  'POST /api/appointments/:id/copy-contact-details': msg`Copy contact details`,
  'POST /api/appointments/:id/resolve-email-conflict': msg`Choose e-mail address`,
  'POST /api/clients': msg`New client`,
  'PATCH /api/clients/:id': msg`Edit client`,
  'DELETE /api/clients/:id': msg`Delete client`,
  'POST /api/clients/:id/redeem': msg`Redeem reward`,
  'POST /api/clients/:id/adjust-stamps': msg`Adjust stamps`,
  'POST /api/time-blocks': msg`Block time`,
  'PATCH /api/time-blocks/:id': msg`Edit time block`,
  'DELETE /api/time-blocks/:id': msg`Delete time block`,
};

export function describeSubject({ clientName, start, end }: WriteSubject, { formatDateTime }: Formatters): string {
  const period = omitBlanks([start, end]).map(formatDateTime).join(' – ');
  return omitBlanks([clientName, period]).join(' · ');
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

function omitBlanks(values: (string | null | undefined)[]): string[] {
  return values.flatMap((value) => value || []);
}
