import type { Session } from '@salon/api/routes/auth';
import { addMilliseconds, DAY_MS } from '@salon/domain/duration';
import type { Selectable } from 'kysely';
import type { ServerConfig } from '../../config';
import type { WriteContext } from '../../context';
import type { Sessions } from '../../database/tables';
import { signAccessToken } from '../../http/access-token';
import { createKeyedHash, createRandomToken } from '../../secrets';
import { getUser } from '../users/get-user';

const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;

export function calculateSessionExpiry(now: Date): Date {
  return addMilliseconds(now, REFRESH_TOKEN_LIFETIME_MS);
}

export function hashRefreshToken(config: ServerConfig, refreshToken: string): Buffer {
  return createKeyedHash(config, ['refresh token', refreshToken]);
}

/** Issues an access token and the next generation of refresh token. */
export async function issueSessionTokens(
  { transaction, now, config }: WriteContext,
  { id: sessionId, userId, usedGeneration, expiresAt }: Selectable<Sessions>,
): Promise<Session> {
  const refreshToken = createRandomToken();
  await transaction
    .insertInto('refreshTokens')
    .values({ tokenHash: hashRefreshToken(config, refreshToken), sessionId, generation: usedGeneration + 1, expiresAt })
    .execute();

  return {
    accessToken: await signAccessToken(config, { userId, sessionId }, now),
    refreshToken,
    user: await getUser(transaction, userId),
  };
}
