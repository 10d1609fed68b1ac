import { ApiError } from '@salon/api/errors';
import type { AppointmentStatus } from '@salon/domain/appointment-status';
import { getCountsAfterUndo } from '@salon/domain/loyalty';
import type { BusinessWriteContext } from '../../context';
import { updateLoyaltyCounts } from '../loyalty/update-loyalty-counts';
import { undoSettlement } from '../payments/settle-payment';
import { assertActionAllowed, getAppointmentRow, updateAppointmentRow } from './appointment-row';
import { expireOverdueHolds } from './expire-overdue-holds';
import { assertNoOverlap } from './overlap';

/** Undoes a completion or a no-show. */
export async function reopenAppointment(
  context: BusinessWriteContext,
  appointmentId: string,
  expectedStatus: AppointmentStatus | undefined,
): Promise<void> {
  const appointment = await getAppointmentRow(context, appointmentId);
  assertActionAllowed('reopen', appointment);

  const { status, clientId } = appointment;
  if (expectedStatus && status !== expectedStatus) {
    throw new ApiError(
      'invalid_transition',
      `Appointment ${appointmentId} has status "${status}" instead of expectedStatus "${expectedStatus}"`,
    );
  }
  if (status === 'no_show') {
    // A no-show releases its slot, so another appointment may have taken it.
    await expireOverdueHolds(context);
    await assertNoOverlap(context, appointment);
    await undoSettlement(context, appointmentId);
  }
  if (status === 'completed' && clientId) {
    await updateLoyaltyCounts(context, clientId, (counts) => getCountsAfterUndo(counts, appointment));
  }

  await updateAppointmentRow(context, appointment, { status: 'confirmed', stampGranted: false });
}
