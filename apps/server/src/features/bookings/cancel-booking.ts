import { ApiError } from '@salon/api/errors';
import type { ExpectedSettlement } from '@salon/api/routes/payments';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { canClientCancel } from '@salon/domain/cancellation';
import type { WriteContext } from '../../context';
import { assertActionAllowed } from '../appointments/appointment-row';
import { cancelAppointment } from '../appointments/cancel-appointment';
import { lockBooking } from './lock-booking';

/** Cancels an appointment, or releases a hold, for its client. */
export async function cancelBooking(
  writeContext: WriteContext,
  managementToken: string,
  expectedSettlement: ExpectedSettlement,
): Promise<void> {
  const { context, appointment } = await lockBooking(writeContext, managementToken);
  assertActionAllowed('cancel', appointment);
  if (!canClientCancel(appointment, context.now)) {
    throw new ApiError(
      'deadline_passed',
      `Appointment ${appointment.id} started at ${toDateTimeString(appointment.startAt)}`,
    );
  }

  await cancelAppointment(context, appointment.id, { ...expectedSettlement, reason: 'by_client', actor: 'client' });
}
