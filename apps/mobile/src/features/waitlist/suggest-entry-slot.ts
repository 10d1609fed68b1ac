import type { Service } from '@salon/api/routes/services';
import type { WaitlistEntry } from '@salon/api/routes/waitlist';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { selectByIds } from '@salon/domain/select-by-ids';
import { performsServices } from '@salon/domain/staff-services';
import { listAvailableTimes, type Schedule } from '../appointments/staff-availability';
import type { SlotParams } from '../calendar/calendar-links';
import { suggestStart } from '../calendar/day-actions';

/** Returns the earliest free slot that fits `entry`, or the start of its day while that is full. */
export function suggestEntrySlot(entry: WaitlistEntry, schedule: Schedule, services: Service[], now: Date): SlotParams {
  const dayStart = suggestStart(schedule.business, entry.date, toDateTimeString(now));
  const staffIds = schedule.staff
    .filter((staffMember) => staffMember.active && performsServices(staffMember, entry.serviceIds))
    .map(({ id }) => id)
    .filter((staffId) => entry.staffId === null || staffId === entry.staffId);

  const availableSlots = staffIds.flatMap((staffId) => {
    const proposal = { start: dayStart, staffId, services: selectByIds(services, entry.serviceIds) };
    return listAvailableTimes(proposal, schedule, now).map((time) => ({ start: `${entry.date}T${time}`, staffId }));
  });
  const [earliestSlot] = availableSlots.sort((first, second) => first.start.localeCompare(second.start));
  return earliestSlot ?? { start: dayStart, staffId: staffIds[0] };
}
