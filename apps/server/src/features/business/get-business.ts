import { createNotFoundError } from '@salon/api/errors';
import type { Business } from '@salon/api/routes/business';
import { TIME_ZONE } from '@salon/domain/amsterdam-time';
import type { ServerContext } from '../../context';
import { getBookingPageUrl } from '../../public-urls';
import { openingHoursJson, selectDateHoursJson } from './opening-hours';

export async function getBusiness({ database, config }: ServerContext, businessId: string): Promise<Business> {
  const business = await database
    .selectFrom('businesses')
    .selectAll()
    .select([openingHoursJson.as('openingHours'), selectDateHoursJson().as('dateHours')])
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Business', businessId));

  return { ...business, timezone: TIME_ZONE, bookingPageUrl: getBookingPageUrl(config, business.slug) };
}
