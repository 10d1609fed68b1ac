import { ApiError } from '@salon/api/errors';
import type { Booking } from '@salon/api/routes/bookings';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { formatPhone } from '@salon/domain/phone';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { getBookingPageUrl, getManagementUrl } from '../../public-urls';
import type { AppointmentFilter } from '../appointments/read-appointments';
import { serviceLinesJson } from '../services/service-lines';
import { visibleStaffName } from '../staff/visible-staff-name';

const businessJson = sql<Pick<Booking['business'], 'name' | 'slug' | 'addressText' | 'phone'>>`(
  select json_build_object('name', name, 'slug', slug, 'addressText', address_text, 'phone', phone)
  from businesses
  where id = appointments.business_id
)`;

/** Lists the appointments that match `filter`, as their client sees them, earliest first. */
export async function listBookings({ database, config }: ServerContext, filter: AppointmentFilter): Promise<Booking[]> {
  const rows = await database
    .selectFrom('appointments')
    .selectAll()
    .select([serviceLinesJson.as('services'), visibleStaffName.as('staffName'), businessJson.as('business')])
    .where(filter)
    .orderBy('startAt')
    .execute();

  return rows.map(({ business, managementToken, ...row }) => ({
    appointment: {
      ...row,
      start: toDateTimeString(row.startAt),
      end: toDateTimeString(row.endAt),
      cancellationDeadline: toDateTimeString(row.cancellationDeadline),
    },
    business: {
      ...business,
      formattedPhone: formatPhone(business.phone),
      bookingPageUrl: getBookingPageUrl(config, business.slug),
    },
    managementToken,
    managementUrl: getManagementUrl(config, managementToken),
  }));
}

export async function getBooking(
  context: ServerContext,
  key: { id: string } | { managementToken: string },
): Promise<Booking> {
  const [booking] = await listBookings(context, (expression) => expression.and(key));
  if (!booking) throw new ApiError('not_found', 'The booking does not exist');
  return booking;
}
