// The routes that the phone app and the booking page both provide.
import type { Booking } from '@salon/api/routes/bookings';
import type { LocalDate } from '@salon/domain/local-date';
import { getDatePart, type DateTimeString } from '@salon/domain/wall-clock';

/** The choices so far. They are in the URL, so every step can be linked to and reloaded. */
export type StepParams = {
  /** Comma-separated. */
  serviceIds?: string;
  staffId?: string;
  date?: LocalDate;
  start?: DateTimeString;
  /** The start time that someone else booked first. */
  takenStart?: DateTimeString;
  /** The management token of an earlier appointment. Pick Time removes it from the URL. */
  rebookingToken?: string;
};

export function getStepHref(
  businessHref: string,
  step: 'time' | 'confirm' | 'join-waitlist',
  params: StepParams,
): string {
  return `${businessHref.replace(/\/$/, '')}/${step}${formatQuery(params)}`;
}

export function formatQuery(params: Record<string, string | undefined>): string {
  const pairs = Object.entries(params).flatMap(([name, value]) =>
    value === undefined ? [] : [`${encodeURIComponent(name)}=${encodeURIComponent(value)}`],
  );
  return `?${pairs.join('&')}`;
}

export function getAppointmentHref(managementToken: string): string {
  return `/appointment/${managementToken}`;
}

export function getMoveHref(managementToken: string): string {
  return `${getAppointmentHref(managementToken)}/move`;
}

export function getWaitlistHref(token: string): string {
  return `/waitlist/${token}`;
}

/** Opens Pick Time for the same services, staff member and attendee, and after a failed payment for the same day. */
export function getRebookHref(
  businessHref: string,
  { appointment, managementToken }: Booking,
  { isSignedIn }: { isSignedIn: boolean },
): string {
  const { services, staffId, staffName, start, cancellationReason } = appointment;
  const hasPaymentFailed = cancellationReason === 'hold_expired' || cancellationReason === 'checkout_failed';
  // A signed-in client's contact details come from the profile.
  const needsPreviousBooking = appointment.attendeeName !== null || (appointment.hasContactDetails && !isSignedIn);
  return getStepHref(businessHref, 'time', {
    serviceIds: services.map(({ serviceId }) => serviceId).join(','),
    staffId: staffName ? staffId : undefined,
    date: hasPaymentFailed ? getDatePart(start) : undefined,
    rebookingToken: needsPreviousBooking ? managementToken : undefined,
  });
}

/** Opens Pick Time for what a waitlist entry asks for. */
export function getWaitlistPickTimeHref(
  businessHref: string,
  { serviceIds, staffId, date }: { serviceIds: string[]; staffId: string | null; date: LocalDate },
): string {
  return getStepHref(businessHref, 'time', { serviceIds: serviceIds.join(','), staffId: staffId ?? undefined, date });
}
