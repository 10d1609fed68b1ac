import type { VisitedBusiness } from '@salon/api/routes/account';
import type { ServerContext } from '../../context';
import { getBookingPageUrl } from '../../public-urls';
import { isAccountAppointment } from './account-access';

export async function listVisitedBusinesses(
  { database, config }: ServerContext,
  email: string,
): Promise<VisitedBusiness[]> {
  const businesses = await database
    .selectFrom('appointments')
    .innerJoin('businesses', 'businesses.id', 'appointments.businessId')
    .select(['name', 'slug', 'addressText'])
    .where(isAccountAppointment(email))
    .where('published', '=', true)
    .groupBy('businesses.id')
    .orderBy(({ fn }) => fn.max('startAt'), 'desc')
    .execute();

  return businesses.map((business) => ({ ...business, bookingPageUrl: getBookingPageUrl(config, business.slug) }));
}
