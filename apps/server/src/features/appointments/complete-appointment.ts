import type { BusinessWriteContext } from '../../context';
import { adjustLoyaltyCounts } from '../loyalty/adjust-loyalty-counts';
import { assertActionAllowed, getAppointmentRow, updateAppointmentRow } from './appointment-row';

export async function completeAppointment(context: BusinessWriteContext, appointmentId: string): Promise<void> {
  const appointment = await getAppointmentRow(context, appointmentId);
  assertActionAllowed('complete', appointment);

  const { clientId } = appointment;
  const stampGranted = clientId !== null && context.business.loyaltyEnabled;
  await updateAppointmentRow(context, appointment, { status: 'completed', stampGranted });
  if (clientId) await adjustLoyaltyCounts(context, clientId, { visitDelta: 1, stampDelta: stampGranted ? 1 : 0 });
}
