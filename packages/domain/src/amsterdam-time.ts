import { Temporal } from 'temporal-polyfill';
import { HOUR_MS, MINUTE_MS } from './duration';
import { addDays, type LocalDate } from './local-date';
import { memoize } from './memoize';
import { getDatePart, toTimeOfDay, type DateTimeString, type TimeOfDay } from './wall-clock';

export const TIME_ZONE = 'Europe/Amsterdam';

// The UTC offset changes only on the hour, so one conversion serves every instant in that hour.
const getOffsetMs = memoize((epochHour: number): number => {
  const instant = Temporal.Instant.fromEpochMilliseconds(epochHour * HOUR_MS);
  return instant.toZonedDateTimeISO(TIME_ZONE).offsetNanoseconds / 1e6;
});

// Slots and appointments start on the same few times of day in every salon, so most instants recur.
const formatEpochMs = memoize((epochMs: number): DateTimeString => {
  const offsetMs = getOffsetMs(Math.floor(epochMs / HOUR_MS));
  const wallClock = new Date(epochMs + offsetMs).toISOString().slice(0, 19);
  return `${wallClock}+${toTimeOfDay(offsetMs / MINUTE_MS)}`;
});

const convertWallClockToEpochMs = memoize(
  (wallClock: string): number => Temporal.PlainDateTime.from(wallClock).toZonedDateTime(TIME_ZONE).epochMilliseconds,
);

/** A time in the skipped March hour resolves to one hour later; in the repeated October hour, to the first. */
export function toEpochMs(date: LocalDate, time: TimeOfDay): number {
  return convertWallClockToEpochMs(time === '24:00' ? `${addDays(date, 1)}T00:00` : `${date}T${time}`);
}

/** Parses an ISO 8601 date-time. One without an offset means Amsterdam time. */
export function parseDateTime(text: string): Date {
  const hasOffset = /(Z|[+-]\d{2}:\d{2})$/.test(text);
  return new Date(hasOffset ? text : convertWallClockToEpochMs(text));
}

export function toDateTimeString(instant: Date | number): DateTimeString {
  return formatEpochMs(instant.valueOf());
}

export function toLocalDate(instant: Date | number): LocalDate {
  return getDatePart(toDateTimeString(instant));
}

/** Returns the half-open range of instants that covers the dates `from` to `to`, both inclusive. */
export function toInstantRange({ from, to }: { from: LocalDate; to: LocalDate }): { start: Date; end: Date } {
  return { start: new Date(toEpochMs(from, '00:00')), end: new Date(toEpochMs(to, '24:00')) };
}
