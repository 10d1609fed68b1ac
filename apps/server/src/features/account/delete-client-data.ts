import { OPEN_STATUSES } from '@salon/domain/appointment-status';
import type { Locale } from '@salon/domain/locale';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';
import { cancelAppointments } from '../appointments/cancel-appointment';
import { erasePersonalData } from '../appointments/erase-personal-data';
import { deleteClientRows } from '../clients/delete-client-rows';
import { updateClientRow } from '../clients/update-client-row';
import { deleteEntriesOfAddress } from '../waitlist/end-waitlist-entries';
import { isAccountAppointment, isAccountClient } from './account-access';

interface Account {
  email: string;
  locale: Locale;
}

/** Removes from one business what belongs to the verified address `email`. */
export async function deleteClientData(context: BusinessWriteContext, { email, locale }: Account): Promise<void> {
  await cancelUpcomingAppointments(context, { email, locale });
  // hasEmailConflict stays set: clearing it would give the record's address access to this person's visits.
  await erasePersonalData(context, () => isAccountAppointment(email));
  // A record can also hold bookings with another address. Those are someone else's, and only lose the link.
  await deleteClientRows(context, () => isAccountClient(email));
  await removeEmailFromDisputedClients(context, email);
  await deleteEntriesOfAddress(context, email);

  await publishChange(context, { resource: 'clients' }, { resource: 'calendar' }, { resource: 'payments' });
}

async function cancelUpcomingAppointments(context: BusinessWriteContext, { email, locale }: Account): Promise<void> {
  // The messages are rendered after the account is gone, so they get its language from the appointments.
  const appointments = await context.transaction
    .updateTable('appointments')
    .set({ contactLocale: locale })
    .where('businessId', '=', context.business.id)
    .where(isAccountAppointment(email))
    .where('startAt', '>', context.now)
    .where('status', 'in', OPEN_STATUSES)
    .returning('id')
    .execute();
  await cancelAppointments(context, appointments, { reason: 'by_client', actor: 'client' });
}

/** A disputed record may be someone else's, so it stays. Only its `email` is known to belong to the account. */
async function removeEmailFromDisputedClients(context: BusinessWriteContext, email: string): Promise<void> {
  const remainingClients = await context.transaction
    .selectFrom('clients')
    .select('id')
    .where('businessId', '=', context.business.id)
    .where('email', '=', email)
    .execute();
  for (const { id } of remainingClients) await updateClientRow(context, id, { email: null });
}
