import { ApiError } from '@salon/api/errors';
import { addMilliseconds, HOUR_MS } from '@salon/domain/duration';
import type { WriteContext } from './context';
import { createKeyedHash } from './secrets';

/** A sliding-window limit that all server processes share. The caller holds a lock that covers `subject`. */
export interface RateLimit {
  /** What is counted, such as `sign-in codes per address`. */
  name: string;
  subject: readonly string[];
  maxCount: number;
  windowMs: number;
}

export async function assertWithinRateLimit(
  { transaction, now, config }: WriteContext,
  limit: RateLimit,
): Promise<void> {
  const { eventCount } = await transaction
    .selectFrom('rateLimitEvents')
    .select(({ fn }) => fn.countAll<number>().as('eventCount'))
    .where('keyHash', '=', createKeyedHash(config, [limit.name, limit.subject]))
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();

  if (eventCount >= limit.maxCount) {
    throw new ApiError(
      'rate_limited',
      `Reached the limit of ${limit.maxCount} ${limit.name} in ${limit.windowMs / HOUR_MS} h`,
    );
  }
}

export async function recordRateLimitEvent(
  { transaction, now, config }: WriteContext,
  limit: RateLimit,
): Promise<void> {
  const keyHash = createKeyedHash(config, [limit.name, limit.subject]);
  await transaction
    .insertInto('rateLimitEvents')
    .values({ keyHash, expiresAt: addMilliseconds(now, limit.windowMs) })
    .execute();
}

export async function consumeRateLimit(context: WriteContext, limit: RateLimit): Promise<void> {
  await assertWithinRateLimit(context, limit);
  await recordRateLimitEvent(context, limit);
}
