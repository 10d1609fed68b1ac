import { ApiError } from '@salon/api/errors';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@salon/domain/duration';
import { memoize } from '@salon/domain/memoize';
import { jwtVerify, SignJWT } from 'jose';
import type { ServerConfig } from '../config';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';

// Given the secret as bytes, jose would import it again for every token.
const importSigningKey = memoize((secretKey: string) =>
  crypto.subtle.importKey('raw', Buffer.from(secretKey), { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']),
);

interface SessionIdentity {
  userId: string;
  sessionId: string;
}

export interface AccessTokenClaims extends SessionIdentity {
  expiresAt: Date;
}

export async function signAccessToken(
  config: ServerConfig,
  { userId, sessionId }: SessionIdentity,
  now: Date,
): Promise<string> {
  return new SignJWT({ sub: userId, sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setIssuedAt(now)
    .setExpirationTime(addMilliseconds(now, ACCESS_TOKEN_LIFETIME_MS))
    .sign(await importSigningKey(config.secretKey));
}

export async function verifyAccessToken(
  config: ServerConfig,
  accessToken: string,
  now: Date,
): Promise<AccessTokenClaims> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(
      accessToken,
      await importSigningKey(config.secretKey),
      { algorithms: [ALGORITHM], currentDate: now },
    );
    return { userId: payload.sub, sessionId: payload.sid, expiresAt: new Date(payload.exp * SECOND_MS) };
  } catch {
    throw new ApiError('unauthenticated', 'The access token is missing, invalid or expired');
  }
}
