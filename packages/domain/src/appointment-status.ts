export const APPOINTMENT_STATUSES = ['pending_payment', 'confirmed', 'completed', 'no_show', 'cancelled'] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export const CANCELLATION_REASONS = ['by_salon', 'by_client', 'hold_expired', 'checkout_failed'] as const;
export type CancellationReason = (typeof CANCELLATION_REASONS)[number];

/** Who made a change. The owner can cancel on a client's behalf, so `CancellationReason` does not imply it. */
export type Actor = 'owner' | 'client' | 'system';

/** An appointment with one of these statuses occupies its staff member. */
export const SLOT_HOLDING_STATUSES: readonly AppointmentStatus[] = ['pending_payment', 'confirmed', 'completed'];

/** An appointment with one of these statuses has no outcome yet. */
export const OPEN_STATUSES: readonly AppointmentStatus[] = ['pending_payment', 'confirmed'];

export type AppointmentAction = 'move' | 'cancel' | 'complete' | 'no_show' | 'reopen';

const ALLOWED_STATUSES_BY_ACTION: Record<AppointmentAction, readonly AppointmentStatus[]> = {
  move: ['confirmed'],
  cancel: OPEN_STATUSES,
  complete: ['confirmed'],
  no_show: ['confirmed'],
  reopen: ['completed', 'no_show'],
};

export function isActionAllowed(action: AppointmentAction, status: AppointmentStatus): boolean {
  return ALLOWED_STATUSES_BY_ACTION[action].includes(status);
}

export function isUpcoming({ status, start }: { status: AppointmentStatus; start: string }, now: Date): boolean {
  return OPEN_STATUSES.includes(status) && new Date(start) > now;
}
