import { ApiError } from '@salon/api/errors';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import type { BusinessWriteContext } from '../../context';
import { assertActionAllowed, getAppointmentRow, updateAppointmentRow } from './appointment-row';

export async function markNoShow(context: BusinessWriteContext, appointmentId: string): Promise<void> {
  const appointment = await getAppointmentRow(context, appointmentId);
  assertActionAllowed('no_show', appointment);
  if (context.now < appointment.startAt) {
    throw new ApiError(
      'appointment_not_started',
      `Appointment ${appointmentId} does not start until ${toDateTimeString(appointment.startAt)}`,
    );
  }

  await updateAppointmentRow(context, appointment, { status: 'no_show' });
}
