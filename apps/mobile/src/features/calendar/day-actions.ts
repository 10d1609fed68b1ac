import type { Appointment } from '@salon/api/routes/appointments';
import type { Business } from '@salon/api/routes/business';
import type { Calendar } from '@salon/api/routes/calendar';
import { parseDateTime } from '@salon/domain/amsterdam-time';
import { isActionAllowed } from '@salon/domain/appointment-status';
import type { LocalDate } from '@salon/domain/local-date';
import { getDatePart, type DateTimeString } from '@salon/domain/wall-clock';
import { getOpeningMinute, selectColumn } from './layout/calendar-columns';
import { toMinuteOffset, toWallClock } from './layout/minute-ranges';

/** Lists the appointments on `date` that have ended and can be completed. */
export function listFinishedAppointments(calendar: Calendar, date: LocalDate, now: DateTimeString): Appointment[] {
  return selectColumn(calendar, date).appointments.filter(
    ({ status, end }) => isActionAllowed('complete', status) && parseDateTime(end) <= parseDateTime(now),
  );
}

/** Returns the next slot if `date` is today, and otherwise the opening time. */
export function suggestStart(business: Business, date: LocalDate, now: DateTimeString): DateTimeString {
  const openingMinute = getOpeningMinute(business, date);
  if (date !== getDatePart(now)) return toWallClock(date, openingMinute);

  const nextSlotMinute = Math.ceil(toMinuteOffset(date, now) / business.slotStepMinutes) * business.slotStepMinutes;
  return toWallClock(date, Math.max(nextSlotMinute, openingMinute));
}
