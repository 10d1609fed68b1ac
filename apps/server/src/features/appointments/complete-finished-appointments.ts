import { isActionAllowed } from '@salon/domain/appointment-status';
import type { BusinessWriteContext } from '../../context';
import { getAppointmentRow } from './appointment-row';
import { completeAppointment } from './complete-appointment';

/**
 * Completes the appointments that the owner saw as finished. A queued write can arrive much later,
 * so this skips one that has since changed status or moved to the future.
 */
export async function completeFinishedAppointments(
  context: BusinessWriteContext,
  appointmentIds: string[],
): Promise<void> {
  for (const appointmentId of appointmentIds) {
    const { status, startAt } = await getAppointmentRow(context, appointmentId);
    if (isActionAllowed('complete', status) && startAt <= context.now) {
      await completeAppointment(context, appointmentId);
    }
  }
}
