import { isActionAllowed, type AppointmentStatus } from './appointment-status';
import { addMilliseconds, HOUR_MS } from './duration';
import type { DateTimeString } from './wall-clock';

interface AppointmentTerms {
  status: AppointmentStatus;
  startAt: Date;
  cancellationDeadline: Date;
}

export function calculateCancellationDeadline(start: Date, cancelCutoffHours: number): Date {
  return addMilliseconds(start, -cancelCutoffHours * HOUR_MS);
}

/** Returns `start` if the usual deadline is before `now`, because the client did not choose the new time. */
export function calculateDeadlineAfterOwnerMove(start: Date, cancelCutoffHours: number, now: Date): Date {
  const deadline = calculateCancellationDeadline(start, cancelCutoffHours);
  return now > deadline ? start : deadline;
}

/** Cancelling exactly at the deadline is in time. */
export function isPastDeadline(cancellationDeadline: Date | DateTimeString, now: Date): boolean {
  return now > new Date(cancellationDeadline);
}

/** A client can release a hold at any time, and cancel a confirmed appointment until it starts. */
export function canClientCancel({ status, startAt }: AppointmentTerms, now: Date): boolean {
  return status === 'pending_payment' || (status === 'confirmed' && now < startAt);
}

export function canClientMove({ status, startAt, cancellationDeadline }: AppointmentTerms, now: Date): boolean {
  return isActionAllowed('move', status) && now < startAt && !isPastDeadline(cancellationDeadline, now);
}
