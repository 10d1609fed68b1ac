import { createNotFoundError } from '@salon/api/errors';
import type { Appointment } from '@salon/api/routes/appointments';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { sql, type Expression, type ExpressionBuilder, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/tables';
import { appointmentPaymentJson, toPaymentFields } from '../payments/payment-record';
import { serviceLinesJson } from '../services/service-lines';

export type AppointmentFilter = (expression: ExpressionBuilder<DB, 'appointments'>) => Expression<SqlBool>;

const seriesJson = sql<Appointment['series']>`(
  select json_build_object('id', id, 'intervalWeeks', interval_weeks)
  from appointment_series
  where appointments.series_id is not null and id = appointments.series_id
)`;

/** A number is cheaper than a timestamp for PostgreSQL to write and for the driver to parse. */
function selectEpochMs(column: keyof DB['appointments']): RawBuilder<number> {
  return sql`(date_part('epoch', ${sql.ref(column)}) * 1000)::bigint`;
}

/** Lists the appointments of a business that match `filter`, as the owner sees them, earliest first. */
export async function listAppointments(
  database: Database,
  businessId: string,
  filter: AppointmentFilter,
): Promise<Appointment[]> {
  const rows = await database
    .selectFrom('appointments')
    .select((expression) => [
      'id',
      'staffId',
      'clientId',
      'isClientDeleted',
      'contactName',
      'contactPhone',
      'contactEmail',
      'attendeeName',
      'hasEmailConflict',
      'priceCents',
      'depositCents',
      'status',
      'source',
      'cancellationReason',
      'holdExpiresAt',
      'notes',
      'stampGranted',
      'reminderSent',
      selectEpochMs('startAt').as('start'),
      selectEpochMs('endAt').as('end'),
      selectEpochMs('cancellationDeadline').as('cancellationDeadline'),
      selectEpochMs('createdAt').as('createdAt'),
      selectEpochMs('updatedAt').as('updatedAt'),
      expression.selectFrom('clients').select('name').whereRef('clients.id', '=', 'clientId').as('clientName'),
      serviceLinesJson.as('services'),
      appointmentPaymentJson.as('payment'),
      seriesJson.as('series'),
    ])
    .where('businessId', '=', businessId)
    .where(filter)
    .orderBy('startAt')
    .execute();

  // The fields are listed because V8 is several times slower at adding properties to a spread copy of `row`.
  return rows.map((row) => ({
    id: row.id,
    businessId,
    staffId: row.staffId,
    clientId: row.clientId,
    isClientDeleted: row.isClientDeleted,
    contactName: row.contactName,
    contactPhone: row.contactPhone,
    contactEmail: row.contactEmail,
    attendeeName: row.attendeeName,
    hasEmailConflict: row.hasEmailConflict,
    priceCents: row.priceCents,
    depositCents: row.depositCents,
    status: row.status,
    source: row.source,
    cancellationReason: row.cancellationReason,
    notes: row.notes,
    stampGranted: row.stampGranted,
    clientName: row.clientName,
    serviceId: row.services[0].serviceId,
    services: row.services,
    series: row.series,
    reminderSent: row.reminderSent,
    createdAt: toDateTimeString(row.createdAt),
    updatedAt: toDateTimeString(row.updatedAt),
    start: toDateTimeString(row.start),
    end: toDateTimeString(row.end),
    cancellationDeadline: toDateTimeString(row.cancellationDeadline),
    ...toPaymentFields(row, row.payment),
  }));
}

export async function getAppointment(
  database: Database,
  businessId: string,
  appointmentId: string,
): Promise<Appointment> {
  const [appointment] = await listAppointments(database, businessId, (expression) =>
    expression('id', '=', appointmentId),
  );
  if (!appointment) throw createNotFoundError('Appointment', appointmentId);
  return appointment;
}
