import { getWeekday, type LocalDate } from './local-date';
import type { TimeOfDay } from './wall-clock';

export const MAX_RANGES_PER_DAY = 6;

export interface TimeRange {
  start: TimeOfDay;
  end: TimeOfDay;
}

export interface WeekdayHours extends TimeRange {
  /** 0 is Sunday. */
  weekday: number;
}

/** Replaces the weekday's hours on one date. No `hours` means closed. */
export interface DateHours {
  date: LocalDate;
  hours: TimeRange[];
}

export interface OpeningSchedule {
  openingHours: readonly WeekdayHours[];
  dateHours: readonly DateHours[];
}

export function getWeekdayHours(weeklyHours: readonly WeekdayHours[], date: LocalDate): TimeRange[] {
  const weekday = getWeekday(date);
  return weeklyHours.filter((hours) => hours.weekday === weekday);
}

export function getOpeningHoursOnDate({ openingHours, dateHours }: OpeningSchedule, date: LocalDate): TimeRange[] {
  return dateHours.find((entry) => entry.date === date)?.hours ?? getWeekdayHours(openingHours, date);
}

/** Validates the time ranges of one day. */
export function findTimeRangeError(ranges: readonly TimeRange[]): 'reversed_range' | 'overlapping_ranges' | null {
  if (ranges.some(({ start, end }) => start >= end)) return 'reversed_range';

  const hasOverlappingRanges = ranges.some((range, index) =>
    ranges.slice(index + 1).some((other) => range.start < other.end && other.start < range.end),
  );
  return hasOverlappingRanges ? 'overlapping_ranges' : null;
}
