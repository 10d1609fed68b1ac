import { createNotFoundError } from '@salon/api/errors';
import type { Availability, AvailabilityQuery } from '@salon/api/routes/public-business';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { listAvailableSlots } from '@salon/domain/availability';
import { listDates } from '@salon/domain/local-date';
import type { ServerContext } from '../../context';
import { selectAppointmentServices } from '../services/select-appointment-services';
import { loadSchedule } from './load-schedule';

export async function getAvailability(
  { database, clock }: ServerContext,
  slug: string,
  query: AvailabilityQuery,
): Promise<Availability> {
  const schedule = await loadSchedule(database, { ...query, slug });
  if (!schedule.published) throw createNotFoundError('Business', slug);

  const services = selectAppointmentServices(schedule.services, query.serviceIds);
  const now = clock.getCurrentTime();
  const days = listDates(query.from, query.to).map((date) => ({
    date,
    slots: listAvailableSlots({ schedule, services, date, now }).map((slot) => toDateTimeString(slot.startMs)),
  }));
  return { days };
}
