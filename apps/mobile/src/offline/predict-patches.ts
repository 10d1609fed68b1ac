import type { Appointment } from '@salon/api/routes/appointments';
import type { TimeBlock } from '@salon/api/routes/calendar';
import type { Client, EmailSource, NewClient } from '@salon/api/routes/clients';
import { parseDateTime, toDateTimeString } from '@salon/domain/amsterdam-time';
import {
  isActionAllowed,
  isUpcoming,
  type AppointmentAction,
  type CancellationReason,
} from '@salon/domain/appointment-status';
import {
  getCountsAfterAdjustment,
  getCountsAfterCompletion,
  getCountsAfterRedemption,
  getCountsAfterUndo,
  type LoyaltySettings,
} from '@salon/domain/loyalty';
import { calculateRetainedCents } from '@salon/domain/payment-summary';
import type { DateTimeString } from '@salon/domain/wall-clock';
import type { RecordPatches, WriteRequest } from './queued-write';
import { findRecord } from './record-lists';

const ERASED_CLIENT_FIELDS: Partial<Appointment> = {
  clientId: null,
  clientName: null,
  isClientDeleted: true,
  contactName: null,
  contactPhone: null,
  contactEmail: null,
  attendeeName: null,
  hasEmailConflict: false,
  notes: '',
};

/** What the owner sees when making a write: the cached records with the earlier writes applied. */
export interface VisibleData {
  appointments: Appointment[];
  clients: Client[];
  timeBlocks: TimeBlock[];
  loyaltySettings: LoyaltySettings;
}

export interface PredictionData extends VisibleData {
  businessId: string;
  now: DateTimeString;
}

/** Predicts what the server will do with `request`. The server's response replaces the prediction. */
export function predictPatches(request: WriteRequest, data: PredictionData): RecordPatches {
  switch (request.routeKey) {
    case 'PATCH /api/appointments/:id':
      return { appointments: { [request.params.id]: { notes: request.body.notes, updatedAt: data.now } } };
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
      return predictNewClient(request.body, data);
    case 'PATCH /api/clients/:id': {
      const changes = { ...request.body };
      delete changes.previousNotes;
      return { clients: { [request.params.id]: changes } };
    }
    case 'DELETE /api/clients/:id':
      return predictClientDeletion(request.params.id, data);
    case 'POST /api/clients/:id/redeem':
      return patchClient(request.params.id, data, (client) => getCountsAfterRedemption(client, data.loyaltySettings));
    case 'POST /api/clients/:id/adjust-stamps':
      return patchClient(request.params.id, data, (client) =>
        getCountsAfterAdjustment(client, request.body.stampDelta),
      );
    case 'POST /api/time-blocks': {
      const { id, start, end, staffId = null, reason = null } = request.body;
      return id ? predictTimeBlock({ id, businessId: data.businessId, start, end, staffId, reason }) : {};
    }
    case 'PATCH /api/time-blocks/:id': {
      const timeBlock = findRecord(data.timeBlocks, request.params.id);
      return timeBlock ? predictTimeBlock({ ...timeBlock, ...request.body }) : {};
    }
    case 'DELETE /api/time-blocks/:id':
      return { timeBlocks: { [request.params.id]: null } };
  }
}

function predictCompletions(appointmentIds: string[], data: PredictionData): RecordPatches {
  const appointments: RecordPatches['appointments'] = {};
  const clients: RecordPatches['clients'] = {};
  for (const { id, clientId, start } of listEligibleAppointments('complete', appointmentIds, data)) {
    const stampGranted = clientId !== null && data.loyaltySettings.loyaltyEnabled;
    appointments[id] = { status: 'completed', stampGranted, updatedAt: data.now };

    const visibleClient = findRecord(data.clients, clientId);
    if (!visibleClient) continue;
    // One client can have several of the appointments.
    const client = { ...visibleClient, ...clients[visibleClient.id] };
    const lastVisitAt = client.lastVisitAt && client.lastVisitAt > start ? client.lastVisitAt : start;
    clients[client.id] = { ...getCountsAfterCompletion(client, data.loyaltySettings), lastVisitAt };
  }
  return { appointments, clients };
}

function predictUndoneCompletion(id: string, data: PredictionData): RecordPatches {
  const appointment = findRecord(data.appointments, id);
  if (appointment?.status !== 'completed') return {};
  return {
    appointments: { [id]: { status: 'confirmed', stampGranted: false, updatedAt: data.now } },
    ...patchClient(appointment.clientId, data, (client) => getCountsAfterUndo(client, appointment)),
  };
}

function predictNoShow(id: string, data: PredictionData): RecordPatches {
  const [appointment] = listEligibleAppointments('no_show', [id], data);
  if (!appointment) return {};
  return {
    appointments: { [id]: { status: 'no_show', updatedAt: data.now, ...predictSettlement(appointment) } },
    ...patchClient(appointment.clientId, data, ({ noShowCount }) => ({ noShowCount: noShowCount + 1 })),
  };
}

function predictCancellations(
  ids: string[],
  reason: CancellationReason | undefined,
  data: PredictionData,
): RecordPatches {
  const patch: Partial<Appointment> = {
    status: 'cancelled',
    cancellationReason: reason ?? 'by_salon',
    updatedAt: data.now,
  };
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

function predictNewClient({ id, name, phone, email, notes }: NewClient, data: PredictionData): RecordPatches {
  if (!id) return {};
  return {
    newClient: {
      id,
      businessId: data.businessId,
      name,
      phone: phone ?? null,
      email: email ?? null,
      notes: notes ?? '',
      blocked: false,
      visitCount: 0,
      stampCount: 0,
      noShowCount: 0,
      lastVisitAt: null,
      createdAt: data.now,
    },
  };
}

function predictClientDeletion(deletedClientId: string, data: PredictionData): RecordPatches {
  const clientAppointments = data.appointments.filter(({ clientId }) => clientId === deletedClientId);
  const upcomingIds = clientAppointments
    .filter((appointment) => isUpcoming(appointment, new Date(data.now)))
    .map(({ id }) => id);
  const { appointments = {} } = predictCancellations(upcomingIds, 'by_salon', data);
  for (const { id } of clientAppointments) {
    appointments[id] = { ...appointments[id], ...ERASED_CLIENT_FIELDS, updatedAt: data.now };
  }
  return { appointments, deletedClientId };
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
