import { ApiError } from '@salon/api/errors';
import { addMilliseconds, HOUR_MS } from '@salon/domain/duration';
import { sql, type RawBuilder } from 'kysely';
import type { ServerConfig } from './config';
import type { WriteContext } from './context';
import { createKeyedHash } from './secrets';

/**
 * A sliding-window limit that all server processes share. It is exact if the caller holds a lock that covers
 * `subject`. Otherwise each concurrent transaction can exceed it by one.
 */
export interface RateLimit {
  /** What is counted, such as `sign-in codes per address`. */
  name: string;
  subject: readonly string[];
  maxCount: number;
  windowMs: number;
}

interface EventCountRow {
  /** In the order of the limits. */
  eventCounts: number[];
}

export async function assertWithinRateLimit(context: WriteContext, limit: RateLimit): Promise<void> {
  const { rows } = await buildCountQuery(context, [limit]).execute(context.transaction);
  assertBelowMaxCounts(rows, [limit]);
}

export async function recordRateLimitEvent(context: WriteContext, limit: RateLimit): Promise<void> {
  await buildInsertQuery(context, [limit]).execute(context.transaction);
}

/** Checks and records in one round trip. The counts exclude the new events, which the error rolls back. */
export async function consumeRateLimit(context: WriteContext, ...limits: RateLimit[]): Promise<void> {
  const { rows } = await sql<EventCountRow>`
    with new_events as (${buildInsertQuery(context, limits)}) ${buildCountQuery(context, limits)}
  `.execute(context.transaction);
  assertBelowMaxCounts(rows, limits);
}

/** Returns `false` and records nothing if a limit has been reached, so the transaction can continue. */
export async function tryConsumeRateLimit(context: WriteContext, ...limits: RateLimit[]): Promise<boolean> {
  const { rows } = await buildCountQuery(context, limits).execute(context.transaction);
  if (findReachedLimit(rows, limits)) return false;

  await buildInsertQuery(context, limits).execute(context.transaction);
  return true;
}

/** Deletes the latest event of each limit, for an attempt that failed through no fault of the caller. */
export async function releaseRateLimit({ transaction, config }: WriteContext, ...limits: RateLimit[]): Promise<void> {
  for (const limit of limits) {
    await sql`
      delete from rate_limit_events
      where ctid = (
        select ctid from rate_limit_events
        where key_hash = ${hashLimitKey(config, limit)}
        order by expires_at desc
        limit 1
        for update skip locked
      )
    `.execute(transaction);
  }
}

function buildCountQuery({ config, now }: WriteContext, limits: RateLimit[]): RawBuilder<EventCountRow> {
  const counts = limits.map(
    (limit) => sql`(
      select count(*) from rate_limit_events where key_hash = ${hashLimitKey(config, limit)} and expires_at > ${now}
    )`,
  );
  return sql`select array[${sql.join(counts)}]::integer[] as event_counts`;
}

function buildInsertQuery({ config, now }: WriteContext, limits: RateLimit[]): RawBuilder<unknown> {
  const rows = limits.map((limit) => sql`(${hashLimitKey(config, limit)}, ${addMilliseconds(now, limit.windowMs)})`);
  return sql`insert into rate_limit_events (key_hash, expires_at) values ${sql.join(rows)}`;
}

function findReachedLimit([row]: EventCountRow[], limits: RateLimit[]): RateLimit | undefined {
  return limits.find(({ maxCount }, index) => (row?.eventCounts[index] ?? 0) >= maxCount);
}

function assertBelowMaxCounts(rows: EventCountRow[], limits: RateLimit[]): void {
  const reachedLimit = findReachedLimit(rows, limits);
  if (!reachedLimit) return;

  const { name, maxCount, windowMs } = reachedLimit;
  throw new ApiError('rate_limited', `Reached the limit of ${maxCount} ${name} in ${windowMs / HOUR_MS} h`);
}

function hashLimitKey(config: ServerConfig, { name, subject }: RateLimit): Buffer {
  return createKeyedHash(config, [name, subject]);
}
