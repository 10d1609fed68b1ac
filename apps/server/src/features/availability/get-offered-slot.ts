import { ApiError } from '@salon/api/errors';
import type { ServiceLine } from '@salon/api/routes/appointments';
import { toDateTimeString, toLocalDate } from '@salon/domain/amsterdam-time';
import { listAvailableSlots, type Slot } from '@salon/domain/availability';
import type { BusinessWriteContext } from '../../context';
import { loadSchedule, type ScheduleQuery } from './load-schedule';

interface SlotRequest extends Pick<ScheduleQuery, 'staffId' | 'ignoredAppointmentId'> {
  services: readonly ServiceLine[];
  start: Date;
}

/** Returns the slot at `start` if a client would be offered it now, and otherwise throws `slot_taken`. */
export async function getOfferedSlot(context: BusinessWriteContext, request: SlotRequest): Promise<Slot> {
  const slot = await findOfferedSlot(context, request);
  if (!slot) throw new ApiError('slot_taken', `start ${toDateTimeString(request.start)} is not available`);
  return slot;
}

export async function findOfferedSlot(
  { transaction, business, now }: BusinessWriteContext,
  { services, start, ...filters }: SlotRequest,
): Promise<Slot | undefined> {
  const date = toLocalDate(start);
  const serviceIds = services.map((service) => service.serviceId);
  const schedule = await loadSchedule(transaction, {
    ...filters,
    slug: business.slug,
    serviceIds,
    from: date,
    to: date,
    now,
  });

  return listAvailableSlots({ schedule, services, date, now }).find(({ startMs }) => startMs === start.getTime());
}
