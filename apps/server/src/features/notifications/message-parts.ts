import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { capitalizeText } from '@salon/domain/formatters';
import { formatServiceNames } from '@salon/domain/service-names';
import { getDatePart, getTimePart, type DateTimeString } from '@salon/domain/wall-clock';
import type { EmailContent, EmailDetail } from '../../email/email-content';
import type { AppointmentGroup, AppointmentSnapshot } from './appointment-snapshot';
import type { Wording } from './get-wording';

/** `di 8 jun 10:00` */
export function formatInstant({ formatDateTime }: Wording, instant: string): string {
  return formatDateTime(toAmsterdamTime(instant));
}

/** `Knippen di 8 jun 10:00 en nog 2` */
export function summarizeAppointments(wording: Wording, [appointment, ...others]: AppointmentGroup): string {
  const summary = `${formatServiceNames(appointment.services)} ${formatInstant(wording, appointment.startAt)}`;
  return others.length > 0 ? `${summary} ${wording.texts.formatFurtherCount(others.length)}` : summary;
}

export function createTimeHighlight(wording: Wording, appointment: AppointmentSnapshot): EmailContent['highlight'] {
  const start = toAmsterdamTime(appointment.startAt);
  return {
    title: `${getTimePart(start)}–${getTimePart(toAmsterdamTime(appointment.endAt))}`,
    subtitle: capitalizeText(wording.formatLongDate(getDatePart(start))),
    isCancelled: appointment.status === 'cancelled',
  };
}

/** Lists the details that the client's and the owner's messages share. */
export function listAppointmentDetails(
  wording: Wording,
  [appointment, ...others]: AppointmentGroup,
  { previousStartAt }: { previousStartAt?: string },
): EmailDetail[] {
  const { labels } = wording.texts;
  return omitEmptyDetails([
    { label: labels.previousTime, value: previousStartAt && formatInstant(wording, previousStartAt) },
    { label: labels.furtherDates, value: others.map(({ startAt }) => formatInstant(wording, startAt)).join(', ') },
    { label: labels.services, value: formatServiceNames(appointment.services) },
    { label: labels.staff, value: appointment.staffName },
  ]);
}

export function omitEmptyDetails(
  details: { label: string; value: string | false | null | undefined }[],
): EmailDetail[] {
  return details.flatMap(({ label, value }) => (value ? [{ label, value }] : []));
}

function toAmsterdamTime(instant: string): DateTimeString {
  return toDateTimeString(new Date(instant));
}
