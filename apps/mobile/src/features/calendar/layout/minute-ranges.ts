// The grid shows wall-clock time, so every day has 24 hours and the device's time zone has no effect.
import { MINUTES_PER_DAY } from '@salon/domain/duration';
import { addDays, countDaysBetween, type LocalDate } from '@salon/domain/local-date';
import { getDatePart, getTimePart, toMinuteOfDay, toTimeOfDay, type DateTimeString } from '@salon/domain/wall-clock';

/** A half-open range of wall-clock minutes since the midnight that starts a column's date. */
export interface MinuteRange {
  start: number;
  end: number;
}

export const WHOLE_DAY: MinuteRange = { start: 0, end: MINUTES_PER_DAY };

/** The result is negative for a `dateTime` before `date`, and at least `MINUTES_PER_DAY` for one after it. */
export function toMinuteOffset(date: LocalDate, dateTime: DateTimeString): number {
  return countDaysBetween(date, getDatePart(dateTime)) * MINUTES_PER_DAY + toMinuteOfDay(getTimePart(dateTime));
}

/** The inverse of `toMinuteOffset`. Returns `YYYY-MM-DDTHH:MM`. */
export function toWallClock(date: LocalDate, minute: number): DateTimeString {
  const dayCount = Math.floor(minute / MINUTES_PER_DAY);
  return `${addDays(date, dayCount)}T${toTimeOfDay(minute - dayCount * MINUTES_PER_DAY)}`;
}

export function toMinuteRange(date: LocalDate, period: { start: DateTimeString; end: DateTimeString }): MinuteRange {
  const start = toMinuteOffset(date, period.start);
  // In the repeated October hour, the wall-clock end can precede the start.
  return { start, end: Math.max(toMinuteOffset(date, period.end), start + 1) };
}

export function hasRangeOverlap(first: MinuteRange, second: MinuteRange): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Returns the non-empty parts of `ranges` that lie inside `bounds`. */
export function clipRanges(ranges: readonly MinuteRange[], bounds: MinuteRange): MinuteRange[] {
  return ranges
    .map(({ start, end }) => ({ start: Math.max(start, bounds.start), end: Math.min(end, bounds.end) }))
    .filter(({ start, end }) => start < end);
}

export function subtractRanges(range: MinuteRange, excludedRanges: readonly MinuteRange[]): MinuteRange[] {
  let remainingRanges = [range];
  for (const excluded of excludedRanges) {
    remainingRanges = [
      ...clipRanges(remainingRanges, { start: -Infinity, end: excluded.start }),
      ...clipRanges(remainingRanges, { start: excluded.end, end: Infinity }),
    ];
  }
  return remainingRanges;
}
