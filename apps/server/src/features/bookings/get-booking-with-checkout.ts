import type { Booking } from '@salon/api/routes/bookings';
import type { FastifyRequest } from 'fastify';
import { runTransaction, type ServerContext } from '../../context';
import { getCallerIp } from '../../http/caller-ip';
import { deleteIdempotencyKey } from '../../http/idempotency';
import { releaseRateLimit } from '../../rate-limits';
import { openCheckout } from '../checkouts/open-checkout';
import { getBookingRateLimits } from './booking-rate-limits';
import { getBooking } from './read-bookings';

interface CommittedBooking {
  appointmentId: string;
  email: string;
  /** The caller did not enter `email`, so the checkout page must not show it. */
  isEmailPrivate: boolean;
}

/** Returns the booking that `request` created. If it is a hold without a checkout, opens the checkout first. */
export async function getBookingWithCheckout(
  serverContext: ServerContext,
  request: FastifyRequest,
  committedBooking: CommittedBooking,
): Promise<Booking> {
  const { appointmentId, email, isEmailPrivate } = committedBooking;
  const booking = await getBooking(serverContext, { id: appointmentId });
  if (booking.appointment.status !== 'pending_payment' || booking.checkoutUrl) return booking;

  try {
    await openCheckout(serverContext, appointmentId, isEmailPrivate ? null : email);
  } catch (error) {
    await allowBookingRetry(serverContext, request, committedBooking);
    throw error;
  }
  return getBooking(serverContext, { id: appointmentId });
}

/** After a failed checkout has released the hold, lets `request` book again without counting twice toward a limit. */
async function allowBookingRetry(
  serverContext: ServerContext,
  request: FastifyRequest,
  { appointmentId, email }: CommittedBooking,
): Promise<void> {
  const { businessId, status } = await serverContext.database
    .selectFrom('appointments')
    .select(['businessId', 'status'])
    .where('id', '=', appointmentId)
    .executeTakeFirstOrThrow();
  // After a database error the hold can still exist, and then a replay opens its checkout.
  if (status !== 'cancelled') return;

  await deleteIdempotencyKey(serverContext, { request });
  const limits = getBookingRateLimits(serverContext.config, { businessId, email, ipAddress: getCallerIp(request) });
  await runTransaction(serverContext, (context) => releaseRateLimit(context, ...limits));
}
