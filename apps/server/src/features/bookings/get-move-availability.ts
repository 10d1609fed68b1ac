import type { Availability } from '@salon/api/routes/public-business';
import type { DateRange } from '@salon/api/schemas/time';
import type { ServerContext } from '../../context';
import { calculateAvailability } from '../availability/get-availability';
import { loadSchedule } from '../availability/load-schedule';
import { serviceLinesJson } from '../services/service-lines';
import { createBookingNotFoundError } from './read-bookings';
import { selectMoveStaff } from './select-move-staff';

/** Uses the appointment's own copy of its services, so it does not depend on what the booking page offers now. */
export async function getMoveAvailability(
  { database, clock }: ServerContext,
  managementToken: string,
  dateRange: DateRange,
): Promise<Availability> {
  const appointment = await database
    .selectFrom('appointments')
    .innerJoin('businesses', 'businesses.id', 'appointments.businessId')
    .select(['appointments.id', 'businessId', 'slug', 'staffId', 'acceptsAnyStaff', serviceLinesJson.as('services')])
    .where('managementToken', '=', managementToken)
    .executeTakeFirstOrThrow(createBookingNotFoundError);

  const { id, slug, services } = appointment;
  const { requiredStaffId } = await selectMoveStaff(database, appointment);
  const now = clock.getCurrentTime();
  const schedule = await loadSchedule(database, {
    ...dateRange,
    slug,
    staffId: requiredStaffId,
    serviceIds: services.map(({ serviceId }) => serviceId),
    ignoredAppointmentId: id,
    now,
  });
  return calculateAvailability({ schedule, services, now }, dateRange);
}
