import type { AccountData } from '@salon/api/routes/account';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { listBookings } from '../bookings/read-bookings';
import { getBusiness } from '../business/get-business';
import { listServices } from '../services/list-services';
import { listStaffMembers } from '../staff/read-staff-members';
import { getUser } from '../users/get-user';
import { listWaitlistEntries } from '../waitlist/read-waitlist-entries';
import { isAccountAppointment, isAccountClient } from './account-access';

export async function getAccountData(context: ServerContext, userId: string): Promise<AccountData> {
  const { database, clock } = context;
  const user = await getUser(database, userId);
  const { email, businessId } = user;

  return {
    exportedAt: toDateTimeString(clock.getCurrentTime()),
    user,
    bookings: await listBookings(context, () => isAccountAppointment(email)),
    bookingContactDetails: await listBookingContactDetails(database, email),
    clientRecords: await listClientRecords(database, email),
    waitlistEntries: await listWaitlistEntries(context, (expression) => expression('email', '=', email)),
    ownedBusiness: businessId ? await getOwnedBusiness(context, businessId) : null,
  };
}

function listBookingContactDetails(database: Database, email: string): Promise<AccountData['bookingContactDetails']> {
  return database
    .selectFrom('appointments')
    .select(['contactName as name', 'contactPhone as phone', 'contactEmail as email'])
    .distinct()
    .where('contactEmail', '=', email)
    .execute();
}

function listClientRecords(database: Database, email: string): Promise<AccountData['clientRecords']> {
  return database
    .selectFrom('clients')
    .innerJoin('businesses', 'businesses.id', 'clients.businessId')
    .select(['businesses.name as businessName', 'clients.name', 'clients.phone', 'email', 'visitCount', 'stampCount'])
    .where(isAccountClient(email))
    .orderBy('sequenceNumber')
    .execute();
}

async function getOwnedBusiness(context: ServerContext, businessId: string): Promise<AccountData['ownedBusiness']> {
  return {
    ...(await getBusiness(context, businessId)),
    services: await listServices(context.database, businessId),
    staff: await listStaffMembers(context.database, businessId),
  };
}
