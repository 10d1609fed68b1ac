import type { BusinessWriteContext } from '../../context';
import type { AppointmentFilter } from './read-appointments';

/** Erases the contact details and notes of the business's appointments that match `filter`. */
export async function erasePersonalData(
  { transaction, business, now }: BusinessWriteContext,
  filter: AppointmentFilter,
): Promise<void> {
  const appointmentIds = transaction
    .selectFrom('appointments')
    .select('id')
    .where('businessId', '=', business.id)
    .where(filter);

  // The fallback e-mail of a pending push names the client.
  await transaction.deleteFrom('pendingPushes').where('appointmentId', 'in', appointmentIds).execute();
  await transaction
    .updateTable('appointments')
    .set({ contactName: null, contactPhone: null, contactEmail: null, attendeeName: null, notes: '', updatedAt: now })
    .where('id', 'in', appointmentIds)
    .execute();
}
