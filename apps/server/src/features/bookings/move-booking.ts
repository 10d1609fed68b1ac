import { ApiError } from '@salon/api/errors';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { canClientMove } from '@salon/domain/cancellation';
import type { WriteContext } from '../../context';
import { getEmailLimits } from '../../email-limits';
import { consumeRateLimit } from '../../rate-limits';
import { assertActionAllowed } from '../appointments/appointment-row';
import { expireOverdueHolds } from '../appointments/expire-overdue-holds';
import { rescheduleAppointment } from '../appointments/reschedule-appointment';
import { findOfferedSlot, getOfferedSlot } from '../availability/get-offered-slot';
import { lockBooking } from './lock-booking';
import { selectMoveStaff } from './select-move-staff';

interface MoveRequest {
  managementToken: string;
  start: Date;
  ipAddress: string;
}

/** Moves an appointment for its client, to a time that `getMoveAvailability` offers. */
export async function moveBooking(
  writeContext: WriteContext,
  { managementToken, start, ipAddress }: MoveRequest,
): Promise<void> {
  const { context, appointment } = await lockBooking(writeContext, managementToken);
  const { id, services, startAt, cancellationDeadline } = appointment;
  assertActionAllowed('move', appointment);
  if (!canClientMove(appointment, context.now)) {
    throw new ApiError(
      'deadline_passed',
      `Appointment ${id} could be moved until ${toDateTimeString(cancellationDeadline)}`,
    );
  }
  if (start.getTime() === startAt.getTime()) return;

  await expireOverdueHolds(context);
  const { preferredStaffId, requiredStaffId } = await selectMoveStaff(context.transaction, appointment);
  const slotRequest = { services, start, ignoredAppointmentId: id };
  const { staffId } =
    (await findOfferedSlot(context, { ...slotRequest, staffId: preferredStaffId })) ??
    (await getOfferedSlot(context, { ...slotRequest, staffId: requiredStaffId }));

  // A manual appointment has no `contactEmail`, so it counts as a recipient of its own.
  await consumeRateLimit(context, ...getEmailLimits(context.config, appointment.contactEmail ?? id, ipAddress));
  await rescheduleAppointment(context, appointment, { start, staffId, actor: 'client' });
}
