import type { Appointment } from '@salon/api/routes/appointments';
import type { Business } from '@salon/api/routes/business';
import type { Calendar } from '@salon/api/routes/calendar';
import type { StaffMember } from '@salon/api/routes/staff';
import { parseDateTime, toDateTimeString, toLocalDate } from '@salon/domain/amsterdam-time';
import { SLOT_HOLDING_STATUSES } from '@salon/domain/appointment-status';
import { listAvailableSlots } from '@salon/domain/availability';
import { hasOverlap, type Interval } from '@salon/domain/intervals';
import { countDaysBetween } from '@salon/domain/local-date';
import { listBusyIntervals, type ServiceTiming } from '@salon/domain/service-timing';
import { getDatePart, getTimePart, type DateTimeString, type TimeOfDay } from '@salon/domain/wall-clock';

export interface ProposedAppointment {
  /** Set for a move, because an appointment does not overlap itself. */
  id?: string;
  /** Without an offset, this is Amsterdam time. */
  start: DateTimeString;
  staffId: string;
  services: readonly ServiceTiming[];
}

export interface Schedule {
  business: Business;
  staff: StaffMember[];
  calendar: Calendar;
}

export function findOverlappingAppointment(proposal: ProposedAppointment, calendar: Calendar): Appointment | undefined {
  const requiredIntervals = toBusyIntervals(proposal);
  return listOtherAppointments(proposal, calendar).find((other) =>
    toBusyIntervals(other).some((busy) => requiredIntervals.some((required) => hasOverlap(busy, required))),
  );
}

/** Lists the times on the date of `proposal` at which its staff member is at work and free for its services. */
export function listAvailableTimes(
  proposal: ProposedAppointment,
  { business, staff, calendar }: Schedule,
  now: Date,
): TimeOfDay[] {
  const date = getDatePart(proposal.start);
  const staffSchedule = {
    id: proposal.staffId,
    workingHours: staff.find(({ id }) => id === proposal.staffId)?.workingHours ?? null,
    busyIntervals: listOtherAppointments(proposal, calendar).flatMap(toBusyIntervals),
    timeBlocks: calendar.timeBlocks
      .filter(({ staffId }) => staffId === null || staffId === proposal.staffId)
      .map(({ start, end }) => ({ startMs: Date.parse(start), endMs: Date.parse(end) })),
  };
  // The notice period and the horizon limit only online bookings.
  const ownerRules = { minNoticeMinutes: 0, bookingHorizonDays: countDaysBetween(toLocalDate(now), date) };
  const schedule = { ...business, ...ownerRules, staff: [staffSchedule] };

  const slots = listAvailableSlots({ schedule, services: proposal.services, date, now });
  return slots.map(({ startMs }) => getTimePart(toDateTimeString(startMs)));
}

function listOtherAppointments(proposal: ProposedAppointment, { appointments }: Calendar): Appointment[] {
  return appointments.filter(
    ({ id, staffId, status }) =>
      id !== proposal.id && staffId === proposal.staffId && SLOT_HOLDING_STATUSES.includes(status),
  );
}

function toBusyIntervals({ services, start }: ProposedAppointment): Interval[] {
  return listBusyIntervals(services, parseDateTime(start).getTime());
}
