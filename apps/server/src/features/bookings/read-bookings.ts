import { ApiError } from '@salon/api/errors';
import type { Booking } from '@salon/api/routes/bookings';
import { toDateTimeString, toLocalDate } from '@salon/domain/amsterdam-time';
import { getBookingAppUrl } from '@salon/domain/app-links';
import { getLastBookableDate } from '@salon/domain/availability';
import { canClientCancel, canClientMove } from '@salon/domain/cancellation';
import { formatPhone } from '@salon/domain/phone';
import { calculateCancellationSettlement } from '@salon/domain/settlement';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { BusinessRow } from '../../database/locks';
import { getBookingPageUrl, getCalendarFileUrl, getManagementUrl } from '../../public-urls';
import type { AppointmentFilter } from '../appointments/read-appointments';
import { appointmentPaymentJson, toPaymentFields } from '../payments/payment-record';
import { serviceLinesJson } from '../services/service-lines';
import { visibleStaffName } from '../staff/visible-staff-name';

type BusinessFields = Pick<BusinessRow, 'name' | 'slug' | 'addressText' | 'phone' | 'published' | 'bookingHorizonDays'>;

const businessJson = sql<BusinessFields>`(
  select json_build_object(
    'name', name, 'slug', slug, 'addressText', address_text, 'phone', phone, 'published', published,
    'bookingHorizonDays', booking_horizon_days
  )
  from businesses
  where id = appointments.business_id
)`;

const checkoutUrl = sql<string | null>`(select checkout_url from payments where appointment_id = appointments.id)`;

/** Lists the appointments that match `filter`, as their client sees them, earliest first. */
export async function listBookings(
  { database, config, clock }: ServerContext,
  filter: AppointmentFilter,
): Promise<Booking[]> {
  const rows = await database
    .selectFrom('appointments')
    .selectAll()
    .select([serviceLinesJson.as('services'), visibleStaffName.as('staffName'), businessJson.as('business')])
    .select([appointmentPaymentJson.as('payment'), checkoutUrl.as('checkoutUrl')])
    .where(filter)
    .orderBy('startAt')
    .execute();
  const now = clock.getCurrentTime();

  return rows.map(({ business, managementToken, payment, ...row }) => {
    const appointment = { ...row, ...toPaymentFields(row, payment) };
    const canCancel = canClientCancel(row, now);
    const isHoldActive = row.holdExpiresAt !== null && now < row.holdExpiresAt;
    return {
      appointment: {
        ...appointment,
        serviceId: row.services[0].serviceId,
        start: toDateTimeString(row.startAt),
        end: toDateTimeString(row.endAt),
        cancellationDeadline: toDateTimeString(row.cancellationDeadline),
        checkoutCents: payment?.amountCents ?? 0,
        hasContactDetails: row.contactEmail !== null,
        canMove: canClientMove(row, now),
        canCancel,
        cancellationEffect: canCancel ? calculateCancellationSettlement(appointment, 'by_client', now) : null,
      },
      business: {
        ...business,
        formattedPhone: formatPhone(business.phone),
        bookingPageUrl: getBookingPageUrl(config, business.slug),
        today: toLocalDate(now),
        lastBookableDate: getLastBookableDate(business.bookingHorizonDays, now),
      },
      managementToken,
      managementUrl: getManagementUrl(config, managementToken),
      calendarFileUrl: getCalendarFileUrl(config, managementToken),
      checkoutUrl: isHoldActive ? row.checkoutUrl : null,
      appUrl: row.bookedInApp ? getBookingAppUrl(managementToken) : null,
    };
  });
}

export async function getBooking(
  context: ServerContext,
  key: { id: string } | { managementToken: string },
): Promise<Booking> {
  const [booking] = await listBookings(context, (expression) => expression.and(key));
  if (!booking) throw createBookingNotFoundError();
  return booking;
}

/** The message leaves out the management token, which is a secret. */
export function createBookingNotFoundError(): ApiError {
  return new ApiError('not_found', 'The booking does not exist');
}
