import type { Calendar } from '@salon/api/routes/calendar';
import type { StaffMember } from '@salon/api/routes/staff';
import type { LocalDate } from '@salon/domain/local-date';
import { getOpeningHoursOnDate, type OpeningSchedule, type TimeRange } from '@salon/domain/opening-hours';
import { toMinuteOfDay } from '@salon/domain/wall-clock';
import { getWorkingHoursOnDate } from '@salon/domain/working-hours';
import {
  clipRanges,
  hasRangeOverlap,
  subtractRanges,
  toMinuteRange,
  WHOLE_DAY,
  type MinuteRange,
} from './minute-ranges';

const CLOSED_DAY_START = '09:00';
/** How much of the day's end stays in view around closing time. */
const DAY_END_MINUTES = 150;

export interface CalendarColumn extends Calendar {
  date: LocalDate;
  /** `undefined` when the column shows the whole salon. */
  staffMember: StaffMember | undefined;
}

export function selectColumn(calendar: Calendar, date: LocalDate, staffMember?: StaffMember): CalendarColumn {
  const isInColumn = (item: { start: string; end: string; staffId: string | null }): boolean =>
    (!staffMember || item.staffId === null || item.staffId === staffMember.id) &&
    hasRangeOverlap(toMinuteRange(date, item), WHOLE_DAY);
  return {
    date,
    staffMember,
    appointments: calendar.appointments.filter(isInColumn),
    timeBlocks: calendar.timeBlocks.filter(isInColumn),
  };
}

/** An archived staff member has a column only on a day with their appointments. */
export function listStaffColumns(calendar: Calendar, date: LocalDate, staff: readonly StaffMember[]): CalendarColumn[] {
  return staff
    .map((staffMember) => selectColumn(calendar, date, staffMember))
    .filter(({ staffMember, appointments }) => staffMember?.active || appointments.length > 0);
}

/** Returns whose week to show, or `undefined` for everyone's. */
export function selectWeekStaffMember(
  staff: readonly StaffMember[],
  filterStaffId: string | null,
): StaffMember | undefined {
  if (staff.length === 1) return staff[0];

  const activeStaff = staff.filter(({ active }) => active);
  // With one active staff member there is no filter, so the week must include the archived ones' appointments.
  return activeStaff.length > 1 ? activeStaff.find(({ id }) => id === filterStaffId) : undefined;
}

/** Lists when the salon is closed or the column's staff member does not work. */
export function listClosedRanges({ date, staffMember }: CalendarColumn, schedule: OpeningSchedule): MinuteRange[] {
  const openingRanges = getOpeningHoursOnDate(schedule, date).map(parseTimeRange);
  const workingRanges = getWorkingHoursOnDate(schedule, staffMember?.workingHours ?? null, date).map(parseTimeRange);
  const availableRanges = workingRanges.flatMap((workingRange) => clipRanges(openingRanges, workingRange));
  return subtractRanges(WHOLE_DAY, availableRanges);
}

export function getOpeningMinute(schedule: OpeningSchedule, date: LocalDate): number {
  const startTimes = getOpeningHoursOnDate(schedule, date).map(({ start }) => start);
  return toMinuteOfDay(startTimes.sort()[0] ?? CLOSED_DAY_START);
}

/** Whether `minute` lies between the week's earliest opening time and its latest closing time. */
export function isWithinBusinessDay({ openingHours }: OpeningSchedule, minute: number): boolean {
  const ranges = openingHours.map(parseTimeRange);
  return ranges.some(({ start }) => start <= minute) && ranges.some(({ end }) => minute <= end);
}

/** Returns where the grid shows today. Late in the day, the current time would show mostly closed hours. */
export function getTodayScrollMinute(schedule: OpeningSchedule, today: LocalDate, currentMinute: number): number {
  if (!isWithinBusinessDay(schedule, currentMinute)) return getOpeningMinute(schedule, today);

  const endMinutes = getOpeningHoursOnDate(schedule, today).map(({ end }) => toMinuteOfDay(end));
  return Math.min(currentMinute, Math.max(currentMinute, ...endMinutes) - DAY_END_MINUTES);
}

function parseTimeRange({ start, end }: TimeRange): MinuteRange {
  return { start: toMinuteOfDay(start), end: toMinuteOfDay(end) };
}
