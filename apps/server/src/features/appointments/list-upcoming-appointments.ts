import type { Appointment } from '@salon/api/routes/appointments';
import { OPEN_STATUSES } from '@salon/domain/appointment-status';
import type { Database } from '../../database/connection';
import { listAppointments } from './read-appointments';

interface UpcomingQuery {
  after: Date;
  clientId?: string;
  staffId?: string;
  seriesId?: string;
}

/** Lists the confirmed and held appointments that start after `after` and have the given ids, earliest first. */
export function listUpcomingAppointments(
  database: Database,
  businessId: string,
  { after, ...ids }: UpcomingQuery,
): Promise<Appointment[]> {
  return listAppointments(database, businessId, (expression) =>
    expression.and([expression.and(ids), expression('startAt', '>', after), expression('status', 'in', OPEN_STATUSES)]),
  );
}
