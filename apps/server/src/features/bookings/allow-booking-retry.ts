import type { FastifyRequest } from 'fastify';
import { runTransaction, type ServerContext } from '../../context';
import { getCallerIp } from '../../http/caller-ip';
import { deleteIdempotencyKey } from '../../http/idempotency';
import { releaseRateLimit } from '../../rate-limits';
import { getBookingRateLimits } from './booking-rate-limits';

/** After a failed checkout has released the hold, lets `request` book again without counting twice toward a limit. */
export async function allowBookingRetry(
  serverContext: ServerContext,
  request: FastifyRequest,
  { appointmentId, email }: { appointmentId: string; email: string },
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
