import { createNotFoundError } from '@salon/api/errors';
import type { Availability, AvailabilityQuery } from '@salon/api/routes/public-business';
import type { DateRange } from '@salon/api/schemas/time';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { canSlotOpen, listAvailableSlots, type Schedule } from '@salon/domain/availability';
import { listDates } from '@salon/domain/local-date';
import type { ServiceTiming } from '@salon/domain/service-timing';
import type { ServerContext } from '../../context';
import { selectAppointmentServices } from '../services/select-appointment-services';
import { loadSchedule } from './load-schedule';

export async function getAvailability(
  { database, clock }: ServerContext,
  slug: string,
  query: AvailabilityQuery,
): Promise<Availability> {
  const now = clock.getCurrentTime();
  const schedule = await loadSchedule(database, { ...query, slug, now });
  if (!schedule.published) throw createNotFoundError('Business', slug);

  const services = selectAppointmentServices(schedule.services, query.serviceIds);
  return calculateAvailability({ schedule, services, now }, query);
}

export function calculateAvailability(
  { schedule, services, now }: { schedule: Schedule; services: readonly ServiceTiming[]; now: Date },
  { from, to }: DateRange,
): Availability {
  const days = listDates(from, to).map((date) => {
    const query = { schedule, services, date, now };
    const slots = listAvailableSlots(query).map((slot) => toDateTimeString(slot.startMs));
    return { date, slots, isFull: slots.length === 0 && canSlotOpen(query) };
  });
  return { days };
}
