import { ApiError } from '@salon/api/errors';
import { addMilliseconds, HOUR_MS } from '@salon/domain/duration';
import { sql } from 'kysely';
import type { ServerConfig } from './config';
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
    .where('keyHash', '=', hashLimitKey(config, limit))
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
  const keyHash = hashLimitKey(config, limit);
  await transaction
    .insertInto('rateLimitEvents')
    .values({ keyHash, expiresAt: addMilliseconds(now, limit.windowMs) })
    .execute();
}

export async function consumeRateLimit(context: WriteContext, limit: RateLimit): Promise<void> {
  await assertWithinRateLimit(context, limit);
  await recordRateLimitEvent(context, limit);
}

/** Deletes the latest event, for an attempt that failed through no fault of the caller. */
export async function releaseRateLimit({ transaction, config }: WriteContext, limit: RateLimit): Promise<void> {
  await sql`
    delete from rate_limit_events
    where ctid = (
      select ctid from rate_limit_events where key_hash = ${hashLimitKey(config, limit)} order by expires_at desc limit 1
    )
  `.execute(transaction);
}

function hashLimitKey(config: ServerConfig, { name, subject }: RateLimit): Buffer {
  return createKeyedHash(config, [name, subject]);
}
