import { ApiError } from '@salon/api/errors';
import type { Appointment } from '@salon/api/routes/appointments';
import type { DeletionLimits } from '@salon/api/routes/clients';
import { calculateSalonRefundCents } from '@salon/domain/settlement';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';
import { cancelAppointments } from '../appointments/cancel-appointment';
import { erasePersonalData } from '../appointments/erase-personal-data';
import { listUpcomingAppointments } from '../appointments/list-upcoming-appointments';
import { deleteClientRows } from '../clients/delete-client-rows';
import { getClientRow } from '../clients/get-client-row';
import { deleteEntriesOfAddress } from '../waitlist/end-waitlist-entries';

/** Cancels the client's upcoming appointments, and anonymizes all of their appointments instead of deleting them. */
export async function deleteClient(
  context: BusinessWriteContext,
  clientId: string,
  limits: DeletionLimits,
): Promise<void> {
  const { transaction, business, now } = context;
  const client = await getClientRow(context, clientId);

  const upcomingAppointments = await listUpcomingAppointments(transaction, business.id, { clientId, after: now });
  assertWithinLimits(upcomingAppointments, limits, now);
  await cancelAppointments(context, upcomingAppointments, { reason: 'by_salon', actor: 'owner' });

  await erasePersonalData(context, (expression) => expression('clientId', '=', client.id));
  if (client.email) await deleteEntriesOfAddress(context, client.email);
  await deleteClientRows(context, (expression) => expression('id', '=', client.id));

  await publishChange(
    context,
    { resource: 'clients', id: clientId },
    { resource: 'calendar' },
    { resource: 'payments' },
  );
}

/** A booking or a payment can arrive after the owner's confirmation, and a queued deletion can be days old. */
function assertWithinLimits(appointments: Appointment[], limits: DeletionLimits, now: Date): void {
  const { cancellableAppointmentIds, maxRefundCents = Infinity } = limits;
  for (const { id } of appointments) {
    if (cancellableAppointmentIds && !cancellableAppointmentIds.includes(id)) {
      throw new ApiError('appointments_changed', `Upcoming appointment ${id} is not in cancellableAppointmentIds`);
    }
  }
  const refundCents = calculateSalonRefundCents(appointments, now);
  if (refundCents > maxRefundCents) {
    throw new ApiError(
      'appointments_changed',
      `refundCents (${refundCents}) exceeds maxRefundCents (${maxRefundCents})`,
    );
  }
}
