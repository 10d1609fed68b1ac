import type { BusinessWriteContext } from '../../context';
import { getAppointmentRow } from '../appointments/appointment-row';
import { cancelAppointment, type Cancellation } from '../appointments/cancel-appointment';
import { listUpcomingAppointments } from '../appointments/list-upcoming-appointments';

/** Cancels an appointment and those of its series that start after it. */
export async function cancelFollowingAppointments(
  context: BusinessWriteContext,
  appointmentId: string,
  { reason, ...confirmation }: Omit<Cancellation, 'actor'>,
): Promise<void> {
  const { transaction, business } = context;
  const cancellation: Cancellation = { reason, actor: 'owner' };
  // The confirmed amounts are those of the appointment that the owner had open.
  await cancelAppointment(context, appointmentId, { ...cancellation, ...confirmation });

  const { seriesId, startAt } = await getAppointmentRow(context, appointmentId);
  if (!seriesId) return;

  for (const { id } of await listUpcomingAppointments(transaction, business.id, { seriesId, after: startAt })) {
    await cancelAppointment(context, id, cancellation);
  }
}
