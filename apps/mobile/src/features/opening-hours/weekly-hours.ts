import { MINUTES_PER_DAY } from '@salon/domain/duration';
import { MAX_RANGES_PER_DAY, type TimeRange, type WeekdayHours } from '@salon/domain/opening-hours';
import { toMinuteOfDay, toTimeOfDay } from '@salon/domain/wall-clock';

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export const DEFAULT_TIME_RANGE: TimeRange = { start: '09:00', end: '18:00' };

const ADDED_RANGE_GAP_MINUTES = 60;
const ADDED_RANGE_DURATION_MINUTES = 120;

export function listDayRanges(weeklyHours: readonly WeekdayHours[], weekday: number): TimeRange[] {
  return weeklyHours.filter((hours) => hours.weekday === weekday);
}

/** Gives each of `weekdays` the hours `ranges`, and keeps the other days. */
export function replaceDayRanges(
  weeklyHours: readonly WeekdayHours[],
  weekdays: readonly number[],
  ranges: readonly TimeRange[],
): WeekdayHours[] {
  const keptHours = weeklyHours.filter(({ weekday }) => !weekdays.includes(weekday));
  const newHours = weekdays.flatMap((weekday) => ranges.map(({ start, end }) => ({ weekday, start, end })));
  // In the server's order, a change that is reverted leaves the form unchanged.
  return [...keptHours, ...newHours].sort((first, second) => first.weekday - second.weekday);
}

/** Returns a range that follows all of `ranges`, or `null` if the day has no time left. */
export function suggestNextRange(ranges: readonly TimeRange[]): TimeRange | null {
  const startMinute = Math.max(...ranges.map(({ end }) => toMinuteOfDay(end))) + ADDED_RANGE_GAP_MINUTES;
  if (startMinute >= MINUTES_PER_DAY || ranges.length >= MAX_RANGES_PER_DAY) return null;

  const endMinute = Math.min(startMinute + ADDED_RANGE_DURATION_MINUTES, MINUTES_PER_DAY);
  return { start: toTimeOfDay(startMinute), end: toTimeOfDay(endMinute) };
}
