import { ApiError } from '@salon/api/errors';
import { addMilliseconds, HOUR_MS } from '@salon/domain/duration';
import { sql, type RawBuilder } from 'kysely';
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

interface EventCountRow {
  eventCount: number;
}

export async function assertWithinRateLimit(context: WriteContext, limit: RateLimit): Promise<void> {
  const { rows } = await buildCountQuery(context, limit).execute(context.transaction);
  assertBelowMaxCount(rows, limit);
}

export async function recordRateLimitEvent(context: WriteContext, limit: RateLimit): Promise<void> {
  await buildInsertQuery(context, limit).execute(context.transaction);
}

/** Checks and records in one round trip. The count excludes the new event, which a refusal rolls back. */
export async function consumeRateLimit(context: WriteContext, limit: RateLimit): Promise<void> {
  const { rows } = await sql<EventCountRow>`
    with new_event as (${buildInsertQuery(context, limit)}) ${buildCountQuery(context, limit)}
  `.execute(context.transaction);
  assertBelowMaxCount(rows, limit);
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

function buildCountQuery(context: WriteContext, limit: RateLimit): RawBuilder<EventCountRow> {
  return sql`
    select count(*) as event_count
    from rate_limit_events
    where key_hash = ${hashLimitKey(context.config, limit)} and expires_at > ${context.now}
  `;
}

function buildInsertQuery(context: WriteContext, limit: RateLimit): RawBuilder<unknown> {
  return sql`
    insert into rate_limit_events (key_hash, expires_at)
    values (${hashLimitKey(context.config, limit)}, ${addMilliseconds(context.now, limit.windowMs)})
  `;
}

function assertBelowMaxCount([row]: EventCountRow[], { name, maxCount, windowMs }: RateLimit): void {
  if (row && row.eventCount >= maxCount) {
    throw new ApiError('rate_limited', `Reached the limit of ${maxCount} ${name} in ${windowMs / HOUR_MS} h`);
  }
}

function hashLimitKey(config: ServerConfig, { name, subject }: RateLimit): Buffer {
  return createKeyedHash(config, [name, subject]);
}
