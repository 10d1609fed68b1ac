import type { Appointment } from '@salon/api/routes/appointments';
import type { DateRange } from '@salon/api/schemas/time';
import { toInstantRange } from '@salon/domain/amsterdam-time';
import { addDays } from '@salon/domain/local-date';
import { formatServiceNames } from '@salon/domain/service-names';
import type { Database } from '../../database/connection';
import { listAppointments } from '../appointments/read-appointments';
import { listStaffMembers } from '../staff/read-staff-members';

// Converting a large salon's whole year in one step would block the event loop.
const DAYS_PER_QUERY = 7;

export interface ExportedAppointment {
  appointment: Appointment;
  staffName: string;
  serviceNames: string;
}

/** Yields the appointments that start in the date range, earliest first. */
export async function* readAppointmentBatches(
  database: Database,
  businessId: string,
  dateRange: DateRange,
): AsyncGenerator<ExportedAppointment[]> {
  const staff = await listStaffMembers(database, businessId);

  for (let from = dateRange.from; from <= dateRange.to; from = addDays(from, DAYS_PER_QUERY)) {
    const lastDate = addDays(from, DAYS_PER_QUERY - 1);
    const { start, end } = toInstantRange({ from, to: lastDate < dateRange.to ? lastDate : dateRange.to });
    const appointments = await listAppointments(database, businessId, (expression) =>
      expression('startAt', '>=', start).and('startAt', '<', end),
    );
    yield appointments.map((appointment) => ({
      appointment,
      staffName: staff.find(({ id }) => id === appointment.staffId)?.name ?? '',
      serviceNames: formatServiceNames(appointment.services),
    }));
  }
}
