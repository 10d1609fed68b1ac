import type { ContactDetails } from '@salon/api/schemas/contact';
import type { ServerContext } from '../../context';
import { createBookingNotFoundError } from './read-bookings';

/** Returns the business and the contact details as entered for a booking. It never reads the stored client record. */
export async function getRebookingDetails(
  { database }: ServerContext,
  managementToken: string,
): Promise<ContactDetails & { slug: string }> {
  const { slug, name, phone, email } = await database
    .selectFrom('appointments')
    .innerJoin('businesses', 'businesses.id', 'appointments.businessId')
    .select(['slug', 'contactName as name', 'contactPhone as phone', 'appointments.contactEmail as email'])
    .where('managementToken', '=', managementToken)
    .executeTakeFirstOrThrow(createBookingNotFoundError);

  if (!name || !phone || !email) throw createBookingNotFoundError();
  return { slug, name, phone, email };
}
