import { createHash, randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@salon/domain/duration';
import type { FastifyRequest } from 'fastify';
import type { ServerConfig } from '../config';
import type { ServerContext, WriteContext } from '../context';
import { createKeyedHash } from '../secrets';

// A phone can replay a queued write for as long as its refresh token lasts.
const IDEMPOTENCY_KEY_LIFETIME_MS = 90 * DAY_MS;

interface IdempotentRequest {
  request: FastifyRequest;
  userId?: string;
}

interface IdempotentWrite extends IdempotentRequest {
  /** Applies the write and returns the id of the resource, if the response needs one. */
  execute: (newId: string) => Promise<unknown>;
}

/** Calls `execute` unless the same request with the same `Idempotency-Key` has committed. Returns the resource id. */
export async function executeOnce(
  { transaction, now, config }: WriteContext,
  { request, userId, execute }: IdempotentWrite,
): Promise<unknown> {
  const newId = randomUUID();
  if (!request.headers['idempotency-key']) return execute(newId);

  const requestHash = hashRequest(config, { request, userId });
  // A concurrent duplicate waits on this insert until the first transaction has committed or rolled back.
  const insertedRow = await transaction
    .insertInto('idempotencyKeys')
    .values({ requestHash, resourceId: newId, expiresAt: addMilliseconds(now, IDEMPOTENCY_KEY_LIFETIME_MS) })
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

  const resourceId = await execute(newId);
  if (typeof resourceId === 'string' && resourceId !== newId) {
    await transaction
      .updateTable('idempotencyKeys')
      .set({ resourceId })
      .where('requestHash', '=', requestHash)
      .execute();
  }
  return resourceId;
}

/** Lets a replay execute the write again, after a step that follows the commit has undone it. */
export async function deleteIdempotencyKey(
  { database, config }: ServerContext,
  write: IdempotentRequest,
): Promise<void> {
  await database.deleteFrom('idempotencyKeys').where('requestHash', '=', hashRequest(config, write)).execute();
}

/** Returns the key for a provider call, which a replay of the request shares. */
export function createProviderIdempotencyKey(config: ServerConfig, write: IdempotentRequest): string {
  return write.request.headers['idempotency-key'] ? hashRequest(config, write).toString('hex') : randomUUID();
}

function hashRequest(config: ServerConfig, { request, userId }: IdempotentRequest): Buffer {
  const { headers, method, url, body } = request;
  const content = Buffer.isBuffer(body) ? createHash('sha256').update(body).digest('hex') : body;
  return createKeyedHash(config, [headers['idempotency-key'], userId, method, url, content]);
}
