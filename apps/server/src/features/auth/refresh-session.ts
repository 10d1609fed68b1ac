import { ApiError } from '@salon/api/errors';
import type { Session } from '@salon/api/routes/auth';
import { runTransaction, type ServerContext, type WriteContext } from '../../context';
import { calculateSessionExpiry, hashRefreshToken, issueSessionTokens } from './session-tokens';

export async function refreshSession(serverContext: ServerContext, refreshToken: string): Promise<Session> {
  // The error is thrown after the transaction, so that a revocation commits.
  const session = await runTransaction(serverContext, (context) => rotateRefreshToken(context, refreshToken));
  if (!session) throw new ApiError('unauthenticated', 'refreshToken is unknown, expired or revoked');
  return session;
}

async function rotateRefreshToken(context: WriteContext, refreshToken: string): Promise<Session | null> {
  const { transaction, now, config } = context;
  const token = await transaction
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .select(['sessionId', 'generation', 'usedGeneration'])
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

  const sessionRow = await transaction
    .updateTable('sessions')
    .set({ usedGeneration: token.generation, expiresAt: calculateSessionExpiry(now) })
    .where('id', '=', token.sessionId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return issueSessionTokens(context, sessionRow);
}
