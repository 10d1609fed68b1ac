import type { CancellationReason } from '@salon/domain/appointment-status';
import type { BusinessWriteContext } from '../../context';
import { assertActionAllowed, getAppointmentRow, updateAppointmentRow } from './appointment-row';

export async function cancelAppointment(
  context: BusinessWriteContext,
  appointmentId: string,
  { reason }: { reason: CancellationReason },
): Promise<void> {
  const appointment = await getAppointmentRow(context, appointmentId);
  assertActionAllowed('cancel', appointment);

  await updateAppointmentRow(context, appointment, { status: 'cancelled', cancellationReason: reason });
}
