import { getCountsAfterCompletion } from '@salon/domain/loyalty';
import type { BusinessWriteContext } from '../../context';
import { updateLoyaltyCounts } from '../loyalty/update-loyalty-counts';
import { assertActionAllowed, getAppointmentRow, updateAppointmentRow } from './appointment-row';

export async function completeAppointment(context: BusinessWriteContext, appointmentId: string): Promise<void> {
  const appointment = await getAppointmentRow(context, appointmentId);
  assertActionAllowed('complete', appointment);

  const { clientId } = appointment;
  const stampGranted = clientId !== null && context.business.loyaltyEnabled;
  await updateAppointmentRow(context, appointment, { status: 'completed', stampGranted });
  if (!clientId) return;

  await updateLoyaltyCounts(context, clientId, (counts) => getCountsAfterCompletion(counts, context.business));
}
