import type { Appointment } from '@salon/api/routes/appointments';
import type { TimeBlock } from '@salon/api/routes/calendar';
import type { Client, EmailSource } from '@salon/api/routes/clients';
import { parseDateTime, toDateTimeString } from '@salon/domain/amsterdam-time';
import { isActionAllowed, type AppointmentAction, type CancellationReason } from '@salon/domain/appointment-status';
import {
  getCountsAfterAdjustment,
  getCountsAfterCompletion,
  getCountsAfterRedemption,
  getCountsAfterUndo,
  type LoyaltySettings,
} from '@salon/domain/loyalty';
import { calculateRetainedCents } from '@salon/domain/payment-summary';
import type { RecordPatches, WriteRequest } from './queued-write';
import { findRecord } from './record-lists';

/** What the owner sees when making a write: the cached records with the earlier writes applied. */
export interface VisibleData {
  appointments: Appointment[];
  clients: Client[];
  timeBlocks: TimeBlock[];
  loyaltySettings: LoyaltySettings;
}

/** Predicts what the server will do with `request`. The server's response replaces the prediction. */
export function predictPatches(request: WriteRequest, data: VisibleData): RecordPatches {
  switch (request.routeKey) {
    case 'PATCH /api/appointments/:id':
      return { appointments: { [request.params.id]: { notes: request.body.notes } } };
    case 'POST /api/appointments/complete':
      return predictCompletions(request.body.appointmentIds, data);
    case 'POST /api/appointments/:id/complete':
      return predictCompletions([request.params.id], data);
    case 'POST /api/appointments/:id/reopen':
      return predictUndoneCompletion(request.params.id, data);
    case 'POST /api/appointments/:id/no-show':
      return predictNoShow(request.params.id, data);
    case 'POST /api/appointments/:id/cancel':
      return predictCancellations([request.params.id], request.body.reason, data);
    case 'POST /api/appointments/:id/cancel-following':
      return predictCancellations(listSeriesIdsFrom(request.params.id, data), request.body.reason, data);
    case 'POST /api/appointments/:id/copy-contact-details':
      return predictCopiedContactDetails(request.params.id, data);
    case 'POST /api/appointments/:id/resolve-email-conflict':
      return predictResolvedEmailConflict(request.params.id, request.body.emailSource, data);
    case 'POST /api/clients':
      return {};
    case 'PATCH /api/clients/:id': {
      const changes = { ...request.body };
      delete changes.previousNotes;
      return { clients: { [request.params.id]: changes } };
    }
    case 'POST /api/clients/:id/redeem':
      return patchClient(request.params.id, data, (client) => getCountsAfterRedemption(client, data.loyaltySettings));
    case 'POST /api/clients/:id/adjust-stamps':
      return patchClient(request.params.id, data, (client) =>
        getCountsAfterAdjustment(client, request.body.stampDelta),
      );
    case 'POST /api/time-blocks': {
      const { id, start, end, staffId = null, reason = null } = request.body;
      return id ? predictTimeBlock({ id, start, end, staffId, reason }) : {};
    }
    case 'PATCH /api/time-blocks/:id': {
      const timeBlock = findRecord(data.timeBlocks, request.params.id);
      return timeBlock ? predictTimeBlock({ ...timeBlock, ...request.body }) : {};
    }
    case 'DELETE /api/time-blocks/:id':
      return { timeBlocks: { [request.params.id]: null } };
  }
}

function predictCompletions(appointmentIds: string[], data: VisibleData): RecordPatches {
  const appointments: RecordPatches['appointments'] = {};
  const clients: RecordPatches['clients'] = {};
  for (const { id, clientId, start } of listEligibleAppointments('complete', appointmentIds, data)) {
    appointments[id] = { status: 'completed', stampGranted: clientId !== null && data.loyaltySettings.loyaltyEnabled };

    const visibleClient = findRecord(data.clients, clientId);
    if (!visibleClient) continue;
    // One client can have several of the appointments.
    const client = { ...visibleClient, ...clients[visibleClient.id] };
    const lastVisitAt = client.lastVisitAt && client.lastVisitAt > start ? client.lastVisitAt : start;
    clients[client.id] = { ...getCountsAfterCompletion(client, data.loyaltySettings), lastVisitAt };
  }
  return { appointments, clients };
}

function predictUndoneCompletion(id: string, data: VisibleData): RecordPatches {
  const appointment = findRecord(data.appointments, id);
  if (appointment?.status !== 'completed') return {};
  return {
    appointments: { [id]: { status: 'confirmed', stampGranted: false } },
    ...patchClient(appointment.clientId, data, (client) => getCountsAfterUndo(client, appointment)),
  };
}

function predictNoShow(id: string, data: VisibleData): RecordPatches {
  const [appointment] = listEligibleAppointments('no_show', [id], data);
  if (!appointment) return {};
  return {
    appointments: { [id]: { status: 'no_show', ...predictSettlement(appointment) } },
    ...patchClient(appointment.clientId, data, ({ noShowCount }) => ({ noShowCount: noShowCount + 1 })),
  };
}

function predictCancellations(ids: string[], reason: CancellationReason | undefined, data: VisibleData): RecordPatches {
  const patch: Partial<Appointment> = { status: 'cancelled', cancellationReason: reason ?? 'by_salon' };
  const appointments: RecordPatches['appointments'] = {};
  for (const appointment of listEligibleAppointments('cancel', ids, data)) {
    appointments[appointment.id] = { ...patch, ...predictSettlement(appointment) };
  }
  return { appointments };
}

/** A queued write refunds nothing, so the salon keeps all that it has retained. */
function predictSettlement(appointment: Appointment): Partial<Appointment> {
  const keptCents = calculateRetainedCents(appointment);
  return keptCents > 0 ? { dueCents: 0, keptCents, paymentStatus: 'kept' } : { dueCents: 0 };
}

function predictCopiedContactDetails(id: string, data: VisibleData): RecordPatches {
  const appointment = findRecord(data.appointments, id);
  if (!appointment?.contactName) return {};
  const { clientId, attendeeName, contactName, contactPhone, contactEmail } = appointment;
  return {
    appointments: { [id]: { hasEmailConflict: false } },
    ...patchClient(clientId, data, () => ({
      name: attendeeName ?? contactName,
      phone: contactPhone,
      email: contactEmail,
    })),
  };
}

function predictResolvedEmailConflict(id: string, emailSource: EmailSource, data: VisibleData): RecordPatches {
  const appointment = findRecord(data.appointments, id);
  if (!appointment) return {};
  return {
    appointments: { [id]: { hasEmailConflict: false } },
    ...patchClient(appointment.clientId, data, ({ email }) => ({
      email: emailSource === 'booking' ? appointment.contactEmail : email,
    })),
  };
}

function predictTimeBlock(timeBlock: TimeBlock): RecordPatches {
  // A request may leave out the offset that a response has.
  const start = toDateTimeString(parseDateTime(timeBlock.start));
  const end = toDateTimeString(parseDateTime(timeBlock.end));
  return { timeBlocks: { [timeBlock.id]: { ...timeBlock, start, end } } };
}

function patchClient(
  id: string | null,
  data: VisibleData,
  getPatch: (client: Client) => Partial<Client>,
): RecordPatches {
  const client = findRecord(data.clients, id);
  return client ? { clients: { [client.id]: getPatch(client) } } : {};
}

function listEligibleAppointments(action: AppointmentAction, ids: string[], data: VisibleData): Appointment[] {
  return data.appointments.filter(({ id, status }) => ids.includes(id) && isActionAllowed(action, status));
}

function listSeriesIdsFrom(firstId: string, { appointments }: VisibleData): string[] {
  const first = findRecord(appointments, firstId);
  if (!first?.series) return [firstId];
  const seriesId = first.series.id;
  return appointments
    .filter(({ series, start }) => series?.id === seriesId && start >= first.start)
    .map(({ id }) => id);
}
