import type { MoveRequest } from '@salon/api/routes/appointments';
import type { BusinessWriteContext } from '../../context';
import { getActiveStaffMember } from '../staff/read-staff-members';
import { assertActionAllowed, getAppointmentRow, updateAppointmentRow } from './appointment-row';
import { expireOverdueHolds } from './expire-overdue-holds';
import { assertNoOverlap } from './overlap';
import { rescheduleAppointment } from './reschedule-appointment';
import { calculateTimeColumns } from './time-columns';

/** Moves an appointment for the owner, to another time, another staff member or both. */
export async function moveAppointment(
  context: BusinessWriteContext,
  appointmentId: string,
  move: MoveRequest,
): Promise<void> {
  const { transaction, business } = context;
  const appointment = await getAppointmentRow(context, appointmentId);
  assertActionAllowed('move', appointment);

  const staffId = move.staffId ?? appointment.staffId;
  // An archived staff member keeps their own appointments, but cannot take over a colleague's.
  if (staffId !== appointment.staffId) await getActiveStaffMember(transaction, business.id, staffId);

  const timeColumns = calculateTimeColumns(appointment.services, move.start);
  await expireOverdueHolds(context);
  await assertNoOverlap(context, { id: appointmentId, staffId, ...timeColumns });

  const isSameTime = move.start.getTime() === appointment.startAt.getTime();
  if (isSameTime) return updateAppointmentRow(context, appointment, { staffId });

  await rescheduleAppointment(context, appointment, { start: move.start, staffId, actor: 'owner' });
}
