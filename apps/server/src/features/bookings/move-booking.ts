import { ApiError } from '@salon/api/errors';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { canClientMove } from '@salon/domain/cancellation';
import type { WriteContext } from '../../context';
import { getEmailLimits } from '../../email-limits';
import { consumeRateLimit } from '../../rate-limits';
import { assertActionAllowed } from '../appointments/appointment-row';
import { expireOverdueHolds } from '../appointments/expire-overdue-holds';
import { rescheduleAppointment } from '../appointments/reschedule-appointment';
import { getOfferedSlot } from '../availability/get-offered-slot';
import { lockBooking } from './lock-booking';

interface MoveRequest {
  managementToken: string;
  start: Date;
  ipAddress: string;
}

/** Moves an appointment for its client, to another time with the same staff member. */
export async function moveBooking(
  writeContext: WriteContext,
  { managementToken, start, ipAddress }: MoveRequest,
): Promise<void> {
  const { context, appointment } = await lockBooking(writeContext, managementToken);
  const { id, services, staffId, startAt, cancellationDeadline } = appointment;
  assertActionAllowed('move', appointment);
  if (!canClientMove(appointment, context.now)) {
    throw new ApiError(
      'deadline_passed',
      `Appointment ${id} could be moved until ${toDateTimeString(cancellationDeadline)}`,
    );
  }
  if (start.getTime() === startAt.getTime()) return;

  await expireOverdueHolds(context);
  await getOfferedSlot(context, { services, start, staffId, ignoredAppointmentId: id });
  // A manual appointment has no `contactEmail`, so it counts as a recipient of its own.
  await consumeRateLimit(context, ...getEmailLimits(context.config, appointment.contactEmail ?? id, ipAddress));
  await rescheduleAppointment(context, appointment, { start, staffId, actor: 'client' });
}
