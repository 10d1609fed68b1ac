import { toDateTimeString, toEpochMs } from './amsterdam-time';
import { addDays } from './local-date';
import { listScheduleConflicts, type AppointmentPeriod, type CalendarSchedule } from './schedule-conflicts';
import { getDatePart, getTimePart } from './wall-clock';

export const MAX_INTERVAL_WEEKS = 12;
const MAX_SERIES_WEEKS = 52;

export interface Recurrence {
  intervalWeeks: number;
  /** Includes the first appointment and any skipped dates. */
  occurrenceCount: number;
}

/** The last appointment of a series is at most a year after the first. */
export function getMaxOccurrenceCount(intervalWeeks: number): number {
  return Math.floor(MAX_SERIES_WEEKS / intervalWeeks) + 1;
}

/** Lists the starts after `firstStart`. They keep its wall-clock time across daylight-saving changes. */
export function listRepeatStarts(firstStart: Date, { intervalWeeks, occurrenceCount }: Recurrence): Date[] {
  const firstDateTime = toDateTimeString(firstStart);
  return Array.from({ length: occurrenceCount - 1 }, (_, index) => {
    const date = addDays(getDatePart(firstDateTime), (index + 1) * intervalWeeks * 7);
    return new Date(toEpochMs(date, getTimePart(firstDateTime)));
  });
}

/**
 * An owner who books `first` outside the weekly hours accepts that for the whole series.
 * Time blocks and date-specific hours still exclude a `repeat`.
 */
export function isRepeatAllowed(
  repeat: AppointmentPeriod,
  first: AppointmentPeriod,
  schedule: CalendarSchedule,
): boolean {
  const conflicts = listScheduleConflicts(repeat, schedule);
  const hasDateHours = schedule.dateHours.some(({ date }) => date === getDatePart(repeat.start));
  if (hasDateHours && conflicts.includes('outside_opening_hours')) return false;

  const acceptedConflicts = listScheduleConflicts(first, { ...schedule, timeBlocks: [] });
  return conflicts.every((conflict) => acceptedConflicts.includes(conflict));
}
