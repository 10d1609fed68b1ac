import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';
import { cancelAppointments } from '../appointments/cancel-appointment';
import { erasePersonalData } from '../appointments/erase-personal-data';
import { listUpcomingAppointments } from '../appointments/list-upcoming-appointments';
import { deleteClientRows } from '../clients/delete-client-rows';
import { getClientRow } from '../clients/get-client-row';
import { deleteEntriesOfAddress } from '../waitlist/end-waitlist-entries';

/** Cancels the client's upcoming appointments, and anonymizes all of their appointments instead of deleting them. */
export async function deleteClient(context: BusinessWriteContext, clientId: string): Promise<void> {
  const { transaction, business, now } = context;
  const client = await getClientRow(context, clientId);

  const upcomingAppointments = await listUpcomingAppointments(transaction, business.id, { clientId, after: now });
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
