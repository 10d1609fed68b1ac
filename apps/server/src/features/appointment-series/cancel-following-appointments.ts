import type { BusinessWriteContext } from '../../context';
import { getAppointmentRow } from '../appointments/appointment-row';
import { cancelAppointments, type Cancellation } from '../appointments/cancel-appointment';
import { listUpcomingAppointments } from '../appointments/list-upcoming-appointments';

/** Cancels an appointment and those of its series that start after it. */
export async function cancelFollowingAppointments(
  context: BusinessWriteContext,
  appointmentId: string,
  cancellation: Omit<Cancellation, 'actor'>,
): Promise<void> {
  const { transaction, business } = context;
  const { id, seriesId, startAt } = await getAppointmentRow(context, appointmentId);
  const following = seriesId
    ? await listUpcomingAppointments(transaction, business.id, { seriesId, after: startAt })
    : [];

  await cancelAppointments(context, [{ id }, ...following], { ...cancellation, actor: 'owner' });
}
