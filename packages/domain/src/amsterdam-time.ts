// Time-zone libraries read offsets from Intl.DateTimeFormat's formatToParts, which Hermes on iOS only approximates.
// The phone runs this module too, so it applies the EU's rule itself. Its tests compare it with the IANA database.
import { DAY_MS, HOUR_MS, MINUTE_MS } from './duration';
import { addDays, type LocalDate } from './local-date';
import { memoize } from './memoize';
import { getDatePart, toTimeOfDay, type DateTimeString, type TimeOfDay } from './wall-clock';

export const TIME_ZONE = 'Europe/Amsterdam';

const WINTER_OFFSET_MS = HOUR_MS;
const SUMMER_OFFSET_MS = 2 * HOUR_MS;

// Since 1996, summer time runs from the last Sunday of March to the last Sunday of October.
const getSummerTime = memoize((year: number) => ({
  startMs: getTransitionMs(Date.UTC(year, 2, 31)),
  endMs: getTransitionMs(Date.UTC(year, 9, 31)),
}));

// Slots and appointments start on the same few times of day in every salon, so most instants recur.
const formatEpochMs = memoize((epochMs: number): DateTimeString => {
  const offsetMs = getOffsetMs(epochMs);
  const wallClock = new Date(epochMs + offsetMs).toISOString().slice(0, 19);
  return `${wallClock}+${toTimeOfDay(offsetMs / MINUTE_MS)}`;
});

const convertWallClockToEpochMs = memoize((wallClock: string): number => {
  const wallClockMs = Date.parse(`${wallClock}Z`);
  if (Number.isNaN(wallClockMs)) throw new RangeError(`wallClock (${wallClock}) is not an ISO 8601 date-time`);
  return wallClockMs - getOffsetMs(wallClockMs - SUMMER_OFFSET_MS);
});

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

function getOffsetMs(epochMs: number): number {
  const { startMs, endMs } = getSummerTime(new Date(epochMs).getUTCFullYear());
  return startMs <= epochMs && epochMs < endMs ? SUMMER_OFFSET_MS : WINTER_OFFSET_MS;
}

/** Returns 01:00 UTC on the Sunday on or before `lastDayOfMonthMs`. */
function getTransitionMs(lastDayOfMonthMs: number): number {
  const daysSinceSunday = new Date(lastDayOfMonthMs).getUTCDay();
  return lastDayOfMonthMs - daysSinceSunday * DAY_MS + HOUR_MS;
}
