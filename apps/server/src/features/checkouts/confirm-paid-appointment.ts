import type { BusinessWriteContext } from '../../context';
import { enqueueAppointmentEvents } from '../appointments/appointment-events';
import { getAppointmentRow, updateAppointmentRow, type AppointmentRow } from '../appointments/appointment-row';
import { expireOverdueHolds } from '../appointments/expire-overdue-holds';
import { findOfferedSlot } from '../availability/get-offered-slot';
import { listActiveStaffMembers } from '../staff/read-staff-members';

/** Confirms the appointment for which a payment has arrived. Returns `false` if the client can no longer have it. */
export async function confirmPaidAppointment(context: BusinessWriteContext, appointmentId: string): Promise<boolean> {
  const appointment = await getAppointmentRow(context, appointmentId);
  const isHeld = appointment.status === 'pending_payment';
  if (!isHeld) {
    await expireOverdueHolds(context);
    if (!(await canRestoreHold(context, appointment))) return false;
  }

  await updateAppointmentRow(context, appointment, {
    status: 'confirmed',
    holdExpiresAt: null,
    cancellationReason: null,
    cancelledBy: null,
    calendarSequence: appointment.calendarSequence + (isHeld ? 0 : 1),
  });
  await enqueueAppointmentEvents(context, [appointmentId], { type: 'confirmed', actor: 'client' });
  return true;
}

async function canRestoreHold(context: BusinessWriteContext, appointment: AppointmentRow): Promise<boolean> {
  const { cancellationReason, contactEmail, services, staffId, startAt, createdAt } = appointment;
  // Deleting a client or an account erases the contact details.
  const isClientDeleted = contactEmail === null;
  if (cancellationReason !== 'hold_expired' || startAt <= context.now || isClientDeleted) return false;

  const staff = await listActiveStaffMembers(context.transaction, context.business.id);
  if (!staff.some(({ id }) => id === staffId)) return false;

  // The client met the notice period when booking, so the slot is judged as of that time.
  const slot = await findOfferedSlot({ ...context, now: createdAt }, { services, staffId, start: startAt });
  return slot !== undefined;
}
