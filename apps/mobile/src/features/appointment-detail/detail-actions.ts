import type { Appointment } from '@salon/api/routes/appointments';
import { isActionAllowed, type AppointmentAction } from '@salon/domain/appointment-status';

export type DetailAction = AppointmentAction | 'rebook';

// `complete` is secondary only before the start, when it is the least likely action.
const SECONDARY_ACTION_ORDER: AppointmentAction[] = ['move', 'no_show', 'reopen', 'cancel', 'complete'];

/** Returns the step that usually follows the appointment's status. */
export function getPrimaryAction(appointment: Appointment, now: Date): DetailAction {
  if (appointment.status === 'pending_payment') return 'cancel';
  if (appointment.status !== 'confirmed') return 'rebook';
  return hasStarted(appointment, now) ? 'complete' : 'move';
}

export function listSecondaryActions(appointment: Appointment, now: Date): DetailAction[] {
  return SECONDARY_ACTION_ORDER.filter((action) => isActionAllowed(action, appointment.status))
    .filter((action) => action !== 'no_show' || hasStarted(appointment, now))
    .filter((action) => action !== getPrimaryAction(appointment, now));
}

function hasStarted({ start }: Appointment, now: Date): boolean {
  return new Date(start) <= now;
}
