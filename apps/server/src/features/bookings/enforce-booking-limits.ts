import { ApiError } from '@salon/api/errors';
import type { ContactDetails } from '@salon/api/schemas/contact';
import { DAY_MS } from '@salon/domain/duration';
import type { BusinessWriteContext } from '../../context';
import { consumeRateLimit } from '../../rate-limits';

const MAX_UPCOMING_BOOKINGS_PER_CONTACT = 10;

/** Keeps one caller from filling a salon's calendar. */
export async function enforceBookingLimits(
  context: BusinessWriteContext,
  { phone, email }: ContactDetails,
  ipAddress: string,
): Promise<void> {
  const { transaction, business, now, config } = context;

  await consumeRateLimit(context, {
    name: 'online bookings per business and IP',
    subject: [business.id, ipAddress],
    maxCount: config.maxDailyBookingsPerIp,
    windowMs: DAY_MS,
  });

  const { bookingCount } = await transaction
    .selectFrom('appointments')
    .select(({ fn }) => fn.countAll<number>().as('bookingCount'))
    .where('businessId', '=', business.id)
    .where((expression) => expression.or({ contactPhone: phone, contactEmail: email }))
    .where('startAt', '>', now)
    .where('status', 'in', ['pending_payment', 'confirmed'])
    .executeTakeFirstOrThrow();

  if (bookingCount >= MAX_UPCOMING_BOOKINGS_PER_CONTACT) {
    throw new ApiError(
      'too_many_bookings',
      `phone or email has reached the limit of ${MAX_UPCOMING_BOOKINGS_PER_CONTACT} upcoming bookings`,
    );
  }
}
