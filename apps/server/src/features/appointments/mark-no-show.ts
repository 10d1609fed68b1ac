import { ApiError } from '@salon/api/errors';
import type { ExpectedSettlement } from '@salon/api/routes/payments';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { calculateNoShowSettlement } from '@salon/domain/settlement';
import type { BusinessWriteContext } from '../../context';
import { assertExpectedSettlement } from '../payments/assert-expected-settlement';
import { findPaymentRow } from '../payments/payment-row';
import { settlePayment } from '../payments/settle-payment';
import { assertActionAllowed, getAppointmentRow, updateAppointmentRow } from './appointment-row';

export async function markNoShow(
  context: BusinessWriteContext,
  appointmentId: string,
  expectedSettlement: ExpectedSettlement = {},
): Promise<void> {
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

  const settlement = calculateNoShowSettlement({ ...payment, ...appointment });
  assertExpectedSettlement(settlement, expectedSettlement);
  await settlePayment(context, payment, settlement, 'owner');
}
