import { createNotFoundError } from '@salon/api/errors';
import type { AppointmentSeries } from '@salon/api/routes/appointment-series';
import type { Database } from '../../database/connection';
import { listAppointments } from '../appointments/read-appointments';

export async function getAppointmentSeries(
  database: Database,
  businessId: string,
  seriesId: string,
): Promise<AppointmentSeries> {
  const series = await database
    .selectFrom('appointmentSeries')
    .select(['id', 'intervalWeeks', 'skippedDates'])
    .where('id', '=', seriesId)
    .where('businessId', '=', businessId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Appointment series', seriesId));

  const appointments = await listAppointments(database, businessId, (expression) =>
    expression('seriesId', '=', seriesId),
  );
  return { ...series, appointments };
}
