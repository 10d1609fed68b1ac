import type { Appointment } from '@salon/api/routes/appointments';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { addDays, countDaysBetween, type LocalDate } from '@salon/domain/local-date';
import { getDatePart, getTimePart } from '@salon/domain/wall-clock';

/** After a visit the next one is about a month away. An appointment that did not take place is made up sooner. */
export function getDefaultWeekCount({ status }: Appointment): number {
  return status === 'completed' ? 4 : 1;
}

/** Keeps the weekday. For an old appointment, `weekCount` counts from the latest occurrence of that weekday. */
export function getRebookingDate({ start }: Appointment, weekCount: number, now: Date): LocalDate {
  const date = getDatePart(start);
  const elapsedWeekCount = Math.max(Math.floor(countDaysBetween(date, toLocalDate(now)) / 7), 0);
  return addDays(date, (elapsedWeekCount + weekCount) * 7);
}

export function createRebookUrl({ start, staffId, clientId, services }: Appointment, date: LocalDate): string {
  const params = new URLSearchParams({
    start: `${date}T${getTimePart(start)}`,
    staffId,
    clientId: clientId ?? '',
    serviceIds: services.map(({ serviceId }) => serviceId).join(','),
  });
  return `/appointments/new?${params.toString()}`;
}
