// These pure functions return the same reference for any list or record that no write affects.
import type { Appointment } from '@salon/api/routes/appointments';
import type { Calendar, TimeBlock } from '@salon/api/routes/calendar';
import type { Client, ClientHistory } from '@salon/api/routes/clients';
import type { DateRange } from '@salon/api/schemas/time';
import type { QueuedWrite, RecordPatches } from './queued-write';
import { findRecord, overlapsDateRange, replaceRecord, reuseIfUnchanged } from './record-lists';

export function applyWritesToAppointments(appointments: Appointment[], writes: QueuedWrite[]): Appointment[] {
  return reuseIfUnchanged(
    appointments,
    appointments.map((appointment) => writes.reduce(patchAppointment, appointment)),
  );
}

export function applyWritesToTimeBlocks(timeBlocks: TimeBlock[], writes: QueuedWrite[]): TimeBlock[] {
  return reuseIfUnchanged(timeBlocks, writes.reduce(applyTimeBlockWrite, timeBlocks));
}

export function applyWritesToCalendar(calendar: Calendar, range: DateRange, writes: QueuedWrite[]): Calendar {
  const appointments = applyWritesToAppointments(calendar.appointments, writes);
  const timeBlocks = reuseIfUnchanged(
    calendar.timeBlocks,
    applyWritesToTimeBlocks(calendar.timeBlocks, writes).filter((timeBlock) => overlapsDateRange(timeBlock, range)),
  );
  const isUnchanged = appointments === calendar.appointments && timeBlocks === calendar.timeBlocks;
  return isUnchanged ? calendar : { appointments, timeBlocks };
}

export function applyWritesToClients(clients: Client[], writes: QueuedWrite[]): Client[] {
  const newClients = writes
    .flatMap(({ patches }) => patches.newClient ?? [])
    .filter(({ id }) => !findRecord(clients, id));
  const patchedIds = new Set(writes.flatMap(({ patches }) => Object.keys(patches.clients ?? {})));
  const deletedIds = new Set(writes.map(({ patches }) => patches.deletedClientId));
  return reuseIfUnchanged(
    clients,
    clients
      .concat(newClients)
      .filter(({ id }) => !deletedIds.has(id))
      .map((client) => (patchedIds.has(client.id) ? writes.reduce(patchClient, client) : client)),
  );
}

export function applyWritesToHistory(history: ClientHistory, clientId: string, writes: QueuedWrite[]): ClientHistory {
  const appointments = applyWritesToAppointments(history.appointments, writes);
  let { redemptions } = history;
  for (const { request, createdAt } of writes) {
    if (request.routeKey !== 'POST /api/clients/:id/redeem' || request.params.id !== clientId) continue;
    const { id } = request.body;
    if (id && !findRecord(redemptions, id)) {
      redemptions = [{ id, clientId, redeemedAt: createdAt }, ...redemptions];
    }
  }
  const isUnchanged = appointments === history.appointments && redemptions === history.redemptions;
  return isUnchanged ? history : { appointments, redemptions };
}

export function getPatchedClientName({ clientId }: Appointment, patches: RecordPatches): string | undefined {
  return clientId ? patches.clients?.[clientId]?.name : undefined;
}

function patchAppointment(appointment: Appointment, { patches }: QueuedWrite): Appointment {
  const patch = patches.appointments?.[appointment.id];
  const clientName = getPatchedClientName(appointment, patches);
  if (!patch && !clientName) return appointment;
  return { ...appointment, clientName: clientName ?? appointment.clientName, ...patch };
}

function patchClient(client: Client, { patches }: QueuedWrite): Client {
  return { ...client, ...patches.clients?.[client.id] };
}

function applyTimeBlockWrite(timeBlocks: TimeBlock[], { patches }: QueuedWrite): TimeBlock[] {
  return Object.entries(patches.timeBlocks ?? {}).reduce(
    (records, [id, timeBlock]) => replaceRecord(records, id, timeBlock),
    timeBlocks,
  );
}
