import type { LocalDate } from './local-date';

/** A time as `HH:MM`, from `00:00` to `24:00`. String order is chronological order. */
export type TimeOfDay = string;

/** Amsterdam wall-clock time with its offset, such as `2027-06-08T10:00:00+02:00`. */
export type DateTimeString = string;

export function getDatePart(dateTime: DateTimeString): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: DateTimeString): TimeOfDay {
  return dateTime.slice(11, 16);
}

export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function toTimeOfDay(minuteOfDay: number): TimeOfDay {
  const hours = String(Math.floor(minuteOfDay / 60)).padStart(2, '0');
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  return `${hours}:${minutes}`;
}
