import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';
import { cancelAppointment } from '../appointments/cancel-appointment';
import { listUpcomingAppointments } from '../appointments/list-upcoming-appointments';
import { getClientRow } from '../clients/get-client-row';

/** Cancels the client's upcoming appointments. All appointments stay in the calendar, without personal data. */
export async function deleteClient(context: BusinessWriteContext, clientId: string): Promise<void> {
  const { transaction, business, now } = context;
  const client = await getClientRow(context, clientId);

  for (const { id } of await listUpcomingAppointments(transaction, business.id, { clientId, after: now })) {
    await cancelAppointment(context, id, { reason: 'by_salon', actor: 'owner' });
  }

  await transaction
    .updateTable('appointments')
    .set({
      clientId: null,
      contactName: null,
      contactPhone: null,
      contactEmail: null,
      attendeeName: null,
      hasEmailConflict: false,
      notes: '',
      updatedAt: now,
    })
    .where('clientId', '=', client.id)
    .execute();
  await transaction.deleteFrom('clients').where('id', '=', client.id).execute();

  await publishChange(
    context,
    { resource: 'clients', id: clientId },
    { resource: 'calendar' },
    { resource: 'payments' },
  );
}
