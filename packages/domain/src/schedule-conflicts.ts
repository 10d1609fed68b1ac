import { parseDateTime, toLocalDate } from './amsterdam-time';
import { OPEN_STATUSES, type AppointmentStatus } from './appointment-status';
import { toIntervals } from './availability';
import { MINUTE_MS } from './duration';
import { containsInterval, hasOverlap, type Interval } from './intervals';
import { getOpeningHoursOnDate, type OpeningSchedule, type TimeRange, type WeekdayHours } from './opening-hours';
import type { DateTimeString } from './wall-clock';
import { getWorkingHoursOnDate } from './working-hours';

export type ScheduleConflict = 'outside_opening_hours' | 'outside_working_hours' | 'over_time_block';
export type BookingWarning = ScheduleConflict | 'in_past' | 'inside_notice_period';

/** A date-time without an offset means Amsterdam time. */
interface Period {
  start: DateTimeString;
  end: DateTimeString;
}

export interface AppointmentPeriod extends Period {
  staffId: string;
}

/** The business, staff members and time blocks as the API returns them: `{ ...business, staff, timeBlocks }`. */
export interface CalendarSchedule extends OpeningSchedule {
  minNoticeMinutes: number;
  staff: readonly { id: string; workingHours: readonly WeekdayHours[] | null }[];
  timeBlocks: readonly (Period & { staffId: string | null })[];
}

interface ScheduleChange<Appointment> {
  appointments: readonly Appointment[];
  /** The schedule before the change. */
  schedule: Omit<CalendarSchedule, 'timeBlocks'>;
  /** The new hours, or in `timeBlocks` the new or edited block. */
  changes: Partial<CalendarSchedule>;
  now: Date;
}

/** Lists why the staff member is not at work for all of `appointment`. Other appointments are not considered. */
export function listScheduleConflicts(appointment: AppointmentPeriod, schedule: CalendarSchedule): ScheduleConflict[] {
  const interval = toInterval(appointment);
  const date = toLocalDate(interval.startMs);
  const isInside = (ranges: TimeRange[]): boolean =>
    toIntervals(date, ranges).some((range) => containsInterval(range, interval));
  const workingHours = schedule.staff.find(({ id }) => id === appointment.staffId)?.workingHours;
  const timeBlocks = schedule.timeBlocks.filter(({ staffId }) => staffId === null || staffId === appointment.staffId);

  const conflicts: ScheduleConflict[] = [];
  if (!isInside(getOpeningHoursOnDate(schedule, date))) conflicts.push('outside_opening_hours');
  if (workingHours && !isInside(getWorkingHoursOnDate(schedule, workingHours, date))) {
    conflicts.push('outside_working_hours');
  }
  if (timeBlocks.some((timeBlock) => hasOverlap(toInterval(timeBlock), interval))) conflicts.push('over_time_block');
  return conflicts;
}

/** Lists what the owner should confirm before a manual booking or a move. No warning prevents it. */
export function listBookingWarnings(
  appointment: AppointmentPeriod,
  schedule: CalendarSchedule,
  now: Date,
): BookingWarning[] {
  const conflicts = listScheduleConflicts(appointment, schedule);
  const noticeMs = toInterval(appointment).startMs - now.getTime();

  if (noticeMs < 0) return [...conflicts, 'in_past'];
  if (noticeMs < schedule.minNoticeMinutes * MINUTE_MS) return [...conflicts, 'inside_notice_period'];
  return conflicts;
}

/** Lists the appointments that are still to take place and that get a new conflict from `changes`. */
export function listAffectedAppointments<Appointment extends AppointmentPeriod & { status: AppointmentStatus }>({
  appointments,
  schedule,
  changes,
  now,
}: ScheduleChange<Appointment>): Appointment[] {
  const previousSchedule = { ...schedule, timeBlocks: [] };
  const changedSchedule = { ...previousSchedule, ...changes };

  return appointments
    .filter(({ status, end }) => OPEN_STATUSES.includes(status) && parseDateTime(end) > now)
    .filter((appointment) => {
      const previousConflicts = listScheduleConflicts(appointment, previousSchedule);
      const conflicts = listScheduleConflicts(appointment, changedSchedule);
      return conflicts.some((conflict) => !previousConflicts.includes(conflict));
    });
}

function toInterval({ start, end }: Period): Interval {
  return { startMs: parseDateTime(start).getTime(), endMs: parseDateTime(end).getTime() };
}
