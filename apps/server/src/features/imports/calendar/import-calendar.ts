import type { CalendarImportOptions, CalendarImportResult } from '@salon/api/routes/imports';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { publishChange } from '../../../change-events/publish-change';
import type { BusinessWriteContext } from '../../../context';
import type { Database } from '../../../database/connection';
import { insertRows } from '../../../database/insert-rows';
import { insertInBatches } from '../insert-in-batches';
import { insertImportedAppointments, isAssigned } from './insert-imported-appointments';
import type { CalendarFile } from './parse-calendar-file';
import { planCalendarImport } from './plan-calendar-import';

/** Adds the appointments and time blocks of the plan, and returns the id of the import. It sends no messages. */
export async function importCalendar(
  context: BusinessWriteContext,
  { events }: CalendarFile,
  options: CalendarImportOptions,
): Promise<string> {
  const { transaction, business } = context;
  const occurrences = await planCalendarImport(context, events, options);
  const timeBlocks = occurrences.filter(({ event }) => event.kind === 'timeBlock');
  const appointments = occurrences.filter(({ event }) => event.kind === 'appointment');
  const assignedAppointments = appointments.filter(isAssigned);

  await insertImportedAppointments(context, assignedAppointments);
  const timeBlockRows = timeBlocks.map(({ event, startMs, endMs }) => ({
    businessId: business.id,
    staffId: options.staffId ?? null,
    startAt: new Date(startMs),
    endAt: new Date(endMs),
    reason: event.title || null,
  }));
  await insertInBatches(timeBlockRows, (batch) => insertRows(transaction, 'timeBlocks', batch));
  await publishChange(context, { resource: 'calendar' }, { resource: 'clients' });

  const { id } = await transaction
    .insertInto('calendarImports')
    .values({
      businessId: business.id,
      appointmentKeys: assignedAppointments.map(({ key }) => key),
      timeBlockKeys: timeBlocks.map(({ key }) => key),
      overlappingKeys: appointments.filter((appointment) => !isAssigned(appointment)).map(({ key }) => key),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function getCalendarImportResult(
  database: Database,
  importId: string,
  { events, warnings }: CalendarFile,
): Promise<CalendarImportResult> {
  const row = await database
    .selectFrom('calendarImports')
    .selectAll()
    .where('id', '=', importId)
    .executeTakeFirstOrThrow();

  const overlappingKeys = new Set(row.overlappingKeys);
  const overlappingOccurrences = events.flatMap(({ title, occurrences }) =>
    occurrences
      .filter(({ key }) => overlappingKeys.has(key))
      .map(({ startMs }) => ({ title, start: toDateTimeString(startMs) })),
  );
  return {
    appointmentCount: row.appointmentKeys.length,
    timeBlockCount: row.timeBlockKeys.length,
    overlappingOccurrences,
    warnings,
  };
}
