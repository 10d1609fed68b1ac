import { addDays } from '@salon/domain/local-date';
import { getDatePart, getTimePart, type DateTimeString } from '@salon/domain/wall-clock';
import { toMinuteOffset, toWallClock } from '../calendar/layout/minute-ranges';

const DEFAULT_DURATION_MINUTES = 60;

interface Bounds {
  start: DateTimeString;
  end: DateTimeString;
}

/** A period as the form shows it. With `isAllDay`, the times are ignored and the date of `end` is included. */
export interface TimeBlockPeriod extends Bounds {
  isAllDay: boolean;
}

export function createPeriod(start: DateTimeString): TimeBlockPeriod {
  return { start, end: addMinutes(start, DEFAULT_DURATION_MINUTES), isAllDay: false };
}

/** Keeps the duration, as the phone's own calendar does. */
export function movePeriod(period: TimeBlockPeriod, start: DateTimeString): TimeBlockPeriod {
  const date = getDatePart(start);
  const movedMinutes = toMinuteOffset(date, start) - toMinuteOffset(date, period.start);
  return { ...period, start, end: addMinutes(period.end, movedMinutes) };
}

export function toPeriod({ start, end }: Bounds): TimeBlockPeriod {
  const isAllDay = getTimePart(start) === '00:00' && getTimePart(end) === '00:00';
  if (!isAllDay) return { start, end, isAllDay };

  // The form shows these times when `isAllDay` is switched off.
  return { start: `${getDatePart(start)}T09:00`, end: `${addDays(getDatePart(end), -1)}T17:00`, isAllDay };
}

export function toBounds({ start, end, isAllDay }: TimeBlockPeriod): Bounds {
  if (!isAllDay) return { start, end };
  return { start: `${getDatePart(start)}T00:00`, end: `${addDays(getDatePart(end), 1)}T00:00` };
}

function addMinutes(dateTime: DateTimeString, minutes: number): DateTimeString {
  const date = getDatePart(dateTime);
  return toWallClock(date, toMinuteOffset(date, dateTime) + minutes);
}
