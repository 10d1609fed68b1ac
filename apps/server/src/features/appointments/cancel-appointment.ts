import type { ExpectedSettlement } from '@salon/api/routes/payments';
import type { Actor, CancellationReason } from '@salon/domain/appointment-status';
import { calculateCancellationSettlement } from '@salon/domain/settlement';
import type { BusinessWriteContext } from '../../context';
import { assertExpectedSettlement } from '../payments/assert-expected-settlement';
import { failPayment } from '../payments/fail-payment';
import { findPaymentRow } from '../payments/payment-row';
import { settlePayment } from '../payments/settle-payment';
import { enqueueAppointmentEvents } from './appointment-events';
import { assertActionAllowed, getAppointmentRow, updateAppointmentRow, type AppointmentRow } from './appointment-row';

export interface Cancellation extends ExpectedSettlement {
  reason: CancellationReason;
  actor: Actor;
  /** Selects the client's message. The default is `cancelled`. */
  eventType?: 'cancelled' | 'business_deleted';
}

export function cancelAppointment(
  context: BusinessWriteContext,
  appointmentId: string,
  cancellation: Cancellation,
): Promise<void> {
  return cancelAppointments(context, [{ id: appointmentId }], cancellation);
}

/**
 * The only place where appointments and holds are cancelled. A series gets one message, and a hold gets none.
 * The expected amounts in `cancellation` apply to the first appointment, which is the one that the user had open.
 */
export async function cancelAppointments(
  context: BusinessWriteContext,
  appointments: readonly { id: string }[],
  cancellation: Cancellation,
): Promise<void> {
  const { reason, actor, eventType = 'cancelled' } = cancellation;
  const confirmedIds: string[] = [];
  for (const [index, { id }] of appointments.entries()) {
    const appointment = await getAppointmentRow(context, id);
    if (appointment.status === 'confirmed') confirmedIds.push(id);
    await applyCancellation(context, appointment, index === 0 ? cancellation : { reason, actor });
  }

  await enqueueAppointmentEvents(context, confirmedIds, { type: eventType, actor });
}

async function applyCancellation(
  context: BusinessWriteContext,
  appointment: AppointmentRow,
  { reason, actor, ...expectedSettlement }: Cancellation,
): Promise<void> {
  assertActionAllowed('cancel', appointment);

  await updateAppointmentRow(context, appointment, {
    status: 'cancelled',
    cancellationReason: reason,
    cancelledBy: actor,
    holdExpiresAt: null,
    calendarSequence: appointment.calendarSequence + 1,
  });

  const payment = await findPaymentRow(context.transaction, { appointmentId: appointment.id });
  if (!payment) return;
  if (!payment.paidAt) return failPayment(context, payment.id);

  const settlement = calculateCancellationSettlement({ ...payment, ...appointment }, reason, context.now);
  assertExpectedSettlement(settlement, expectedSettlement);
  await settlePayment(context, payment, settlement, actor);
}
