import { addMilliseconds, DAY_MS } from '@salon/domain/duration';
import type { FastifyRequest } from 'fastify';
import type { WriteContext } from '../context';
import { createKeyedHash } from '../secrets';

// A phone can replay a queued write for as long as its refresh token lasts.
const IDEMPOTENCY_KEY_LIFETIME_MS = 90 * DAY_MS;

interface IdempotentWrite {
  request: FastifyRequest;
  userId: string | undefined;
  /** Applies the write and returns the id of the resource, if the response needs one. */
  execute: () => Promise<unknown>;
}

/** Calls `execute` unless the same request with the same `Idempotency-Key` has committed. Returns the resource id. */
export async function executeOnce(
  { transaction, now, config }: WriteContext,
  { request, userId, execute }: IdempotentWrite,
): Promise<unknown> {
  const idempotencyKey = request.headers['idempotency-key'];
  if (!idempotencyKey) return execute();

  const requestHash = createKeyedHash(config, [idempotencyKey, userId, request.method, request.url, request.body]);
  // A concurrent duplicate waits on this insert until the first transaction has committed or rolled back.
  const insertedRow = await transaction
    .insertInto('idempotencyKeys')
    .values({ requestHash, expiresAt: addMilliseconds(now, IDEMPOTENCY_KEY_LIFETIME_MS) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('requestHash')
    .executeTakeFirst();

  if (!insertedRow) {
    const { resourceId } = await transaction
      .selectFrom('idempotencyKeys')
      .select('resourceId')
      .where('requestHash', '=', requestHash)
      .executeTakeFirstOrThrow();
    return resourceId;
  }

  const resourceId = await execute();
  if (typeof resourceId === 'string') {
    await transaction
      .updateTable('idempotencyKeys')
      .set({ resourceId })
      .where('requestHash', '=', requestHash)
      .execute();
  }
  return resourceId;
}
