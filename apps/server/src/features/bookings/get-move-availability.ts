import type { Availability } from '@salon/api/routes/public-business';
import type { DateRange } from '@salon/api/schemas/time';
import type { ServerContext } from '../../context';
import { calculateAvailability } from '../availability/get-availability';
import { loadSchedule } from '../availability/load-schedule';
import { serviceLinesJson } from '../services/service-lines';
import { createBookingNotFoundError } from './read-bookings';

/** Uses the appointment's own copy of its services, so it does not depend on what the booking page offers now. */
export async function getMoveAvailability(
  { database, clock }: ServerContext,
  managementToken: string,
  dateRange: DateRange,
): Promise<Availability> {
  const { id, slug, staffId, services } = await database
    .selectFrom('appointments')
    .innerJoin('businesses', 'businesses.id', 'appointments.businessId')
    .select(['appointments.id', 'slug', 'staffId', serviceLinesJson.as('services')])
    .where('managementToken', '=', managementToken)
    .executeTakeFirstOrThrow(createBookingNotFoundError);

  const now = clock.getCurrentTime();
  const schedule = await loadSchedule(database, {
    ...dateRange,
    slug,
    staffId,
    serviceIds: services.map(({ serviceId }) => serviceId),
    ignoredAppointmentId: id,
    now,
  });
  return calculateAvailability({ schedule, services, now }, dateRange);
}
