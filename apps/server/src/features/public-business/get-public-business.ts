import { createNotFoundError } from '@salon/api/errors';
import type { PublicBusiness } from '@salon/api/routes/public-business';
import { TIME_ZONE, toLocalDate } from '@salon/domain/amsterdam-time';
import { getLastBookableDate } from '@salon/domain/availability';
import { formatPhone } from '@salon/domain/phone';
import type { ServerContext } from '../../context';
import { getBookingPageUrl } from '../../public-urls';
import { isOnlineBookingAvailable } from '../billing/booking-usage';
import { openingHoursJson } from '../business/opening-hours';
import { listServices } from '../services/list-services';
import { listActiveStaffMembers } from '../staff/read-staff-members';

export async function getPublicBusiness(
  { database, config, clock }: ServerContext,
  slug: string,
): Promise<PublicBusiness> {
  const business = await database
    .selectFrom('businesses')
    .selectAll()
    .select(openingHoursJson.as('openingHours'))
    .where('slug', '=', slug)
    .where('published', '=', true)
    .executeTakeFirstOrThrow(() => createNotFoundError('Business', slug));

  const now = clock.getCurrentTime();
  const today = toLocalDate(now);
  const [onlineBookingAvailable, services, staff, dateHours] = await Promise.all([
    isOnlineBookingAvailable(database, business, now),
    listServices(database, business.id),
    listActiveStaffMembers(database, business.id),
    database
      .selectFrom('dateHours')
      .select(['date', 'hours'])
      .where('businessId', '=', business.id)
      .where('date', '>=', today)
      .orderBy('date')
      .execute(),
  ]);

  return {
    ...business,
    timezone: TIME_ZONE,
    formattedPhone: formatPhone(business.phone),
    bookingPageUrl: getBookingPageUrl(config, slug),
    onlineBookingAvailable,
    today,
    lastBookableDate: getLastBookableDate(business.bookingHorizonDays, now),
    dateHours,
    services: services.map((service) => ({ ...service, bookableOnline: service.bookingRestriction === null })),
    staff,
  };
}
