import { ApiError, createNotFoundError } from '@salon/api/errors';
import type { RefreshRequest, Session } from '@salon/api/routes/auth';
import { runTransaction, type ServerContext, type WriteContext } from '../../context';
import { calculateSessionExpiry, hashRefreshToken, issueSessionTokens } from './session-tokens';

export async function refreshSession(
  serverContext: ServerContext,
  { refreshToken, userId }: RefreshRequest,
): Promise<Session> {
  // The error is thrown after the transaction, so that a revocation commits.
  const session = await runTransaction(serverContext, (context) =>
    rotateRefreshToken(context, { refreshToken, userId }),
  );
  if (session) return session;

  if (userId && (await isUserDeleted(serverContext, userId))) {
    throw new ApiError('account_deleted', `User ${userId} does not exist`);
  }
  throw new ApiError('unauthenticated', 'refreshToken is unknown, expired or revoked');
}

async function isUserDeleted({ database }: ServerContext, userId: string): Promise<boolean> {
  const user = await database.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst();
  return user === undefined;
}

async function rotateRefreshToken(
  context: WriteContext,
  { refreshToken, userId }: RefreshRequest,
): Promise<Session | null> {
  const { transaction, now, config } = context;
  const token = await transaction
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .select(['sessionId', 'userId', 'generation', 'usedGeneration'])
    .where('tokenHash', '=', hashRefreshToken(config, refreshToken))
    .where('refreshTokens.expiresAt', '>', now)
    .forUpdate('sessions')
    .executeTakeFirst();
  if (!token) return null;

  // A client that missed the response repeats its token. A token older than `usedGeneration` indicates theft.
  if (token.generation < token.usedGeneration) {
    await transaction.deleteFrom('sessions').where('id', '=', token.sessionId).execute();
    return null;
  }
  if (userId && userId !== token.userId) throw createNotFoundError('User', userId);

  const sessionRow = await transaction
    .updateTable('sessions')
    .set({ usedGeneration: token.generation, expiresAt: calculateSessionExpiry(now) })
    .where('id', '=', token.sessionId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return issueSessionTokens(context, sessionRow);
}
