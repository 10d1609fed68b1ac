import type { WriteContext } from '../../context';
import { hashRefreshToken } from './session-tokens';

export async function deleteSession({ transaction, config }: WriteContext, refreshToken: string): Promise<void> {
  await transaction
    .deleteFrom('sessions')
    .using('refreshTokens')
    .whereRef('refreshTokens.sessionId', '=', 'sessions.id')
    .where('refreshTokens.tokenHash', '=', hashRefreshToken(config, refreshToken))
    .execute();
}
