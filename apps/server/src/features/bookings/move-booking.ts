import { ApiError } from '@salon/api/errors';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { canClientMove } from '@salon/domain/cancellation';
import type { WriteContext } from '../../context';
import { assertActionAllowed } from '../appointments/appointment-row';
import { expireOverdueHolds } from '../appointments/expire-overdue-holds';
import { rescheduleAppointment } from '../appointments/reschedule-appointment';
import { getOfferedSlot } from '../availability/get-offered-slot';
import { lockBooking } from './lock-booking';

/** Moves an appointment for its client, to another time with the same staff member. */
export async function moveBooking(writeContext: WriteContext, managementToken: string, start: Date): Promise<void> {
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
  await rescheduleAppointment(context, appointment, { start, staffId, actor: 'client' });
}
