import { ApiError } from '@salon/api/errors';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { calculateNoShowSettlement } from '@salon/domain/settlement';
import type { BusinessWriteContext } from '../../context';
import { findPaymentRow } from '../payments/payment-row';
import { settlePayment } from '../payments/settle-payment';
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

  const payment = await findPaymentRow(context.transaction, { appointmentId });
  if (!payment) return;
  await settlePayment(context, payment, calculateNoShowSettlement({ ...payment, ...appointment }), 'owner');
}
