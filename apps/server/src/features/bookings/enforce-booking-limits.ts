import { ApiError } from '@salon/api/errors';
import type { ContactDetails } from '@salon/api/schemas/contact';
import { OPEN_STATUSES } from '@salon/domain/appointment-status';
import type { BusinessWriteContext } from '../../context';
import { consumeRateLimit } from '../../rate-limits';
import { excludeOverdueHolds } from '../availability/exclude-overdue-holds';
import { getBookingRateLimits } from './booking-rate-limits';

const MAX_UPCOMING_BOOKINGS_PER_CONTACT = 10;

/** Keeps one caller from filling a salon's calendar. */
export async function enforceBookingLimits(
  context: BusinessWriteContext,
  contact: ContactDetails,
  ipAddress: string,
): Promise<void> {
  const { business, config } = context;
  const rateLimits = getBookingRateLimits(config, { businessId: business.id, email: contact.email, ipAddress });
  await Promise.all([consumeRateLimit(context, ...rateLimits), assertBelowUpcomingLimit(context, contact)]);
}

async function assertBelowUpcomingLimit(
  { transaction, business, now }: BusinessWriteContext,
  { phone, email }: ContactDetails,
): Promise<void> {
  const { phoneCount, emailCount } = await transaction
    .selectFrom('appointments')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('contactPhone', '=', phone).as('phoneCount'),
      fn.countAll<number>().filterWhere('contactEmail', '=', email).as('emailCount'),
    ])
    .where('businessId', '=', business.id)
    .where((expression) => expression.or({ contactPhone: phone, contactEmail: email }))
    .where('startAt', '>', now)
    .where('status', 'in', OPEN_STATUSES)
    .where(excludeOverdueHolds(now))
    .executeTakeFirstOrThrow();

  if (Math.max(phoneCount, emailCount) >= MAX_UPCOMING_BOOKINGS_PER_CONTACT) {
    throw new ApiError(
      'too_many_bookings',
      `phone or email has reached the limit of ${MAX_UPCOMING_BOOKINGS_PER_CONTACT} upcoming bookings`,
    );
  }
}
