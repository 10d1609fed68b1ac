import { ApiError } from '@salon/api/errors';
import type { ServiceLine } from '@salon/api/routes/appointments';
import { toDateTimeString, toLocalDate } from '@salon/domain/amsterdam-time';
import { listAvailableSlots, type Slot } from '@salon/domain/availability';
import type { BusinessWriteContext } from '../../context';
import { selectAppointmentServices } from '../services/select-appointment-services';
import { loadSchedule, type ScheduleQuery } from './load-schedule';

/** A new appointment has the ids of current services. An existing one has its services as they were booked. */
type RequestedServices = { serviceIds: string[] } | { services: readonly ServiceLine[] };

type SlotRequest = RequestedServices & Pick<ScheduleQuery, 'staffId' | 'ignoredAppointmentId'> & { start: Date };

/** Returns the slot at `start` if a client would be offered it now, and otherwise throws `slot_taken`. */
export async function getOfferedSlot(context: BusinessWriteContext, request: SlotRequest): Promise<Slot> {
  const slot = await findOfferedSlot(context, request);
  if (!slot) throw new ApiError('slot_taken', `start ${toDateTimeString(request.start)} is not available`);
  return slot;
}

export async function findOfferedSlot(
  { transaction, business, now }: BusinessWriteContext,
  request: SlotRequest,
): Promise<Slot | undefined> {
  const { start, staffId, ignoredAppointmentId } = request;
  const date = toLocalDate(start);
  const serviceIds = 'services' in request ? request.services.map(({ serviceId }) => serviceId) : request.serviceIds;
  const schedule = await loadSchedule(transaction, {
    slug: business.slug,
    serviceIds,
    staffId,
    ignoredAppointmentId,
    from: date,
    to: date,
    now,
  });

  const services = 'services' in request ? request.services : selectAppointmentServices(schedule.services, serviceIds);
  return listAvailableSlots({ schedule, services, date, now }).find(({ startMs }) => startMs === start.getTime());
}
