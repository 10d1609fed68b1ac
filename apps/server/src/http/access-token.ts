import { ApiError } from '@salon/api/errors';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@salon/domain/duration';
import { jwtVerify, SignJWT } from 'jose';
import type { ServerConfig } from '../config';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';

interface SessionIdentity {
  userId: string;
  sessionId: string;
}

export interface AccessTokenClaims extends SessionIdentity {
  expiresAt: Date;
}

export function signAccessToken(
  config: ServerConfig,
  { userId, sessionId }: SessionIdentity,
  now: Date,
): Promise<string> {
  return new SignJWT({ sub: userId, sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setIssuedAt(now)
    .setExpirationTime(addMilliseconds(now, ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(config.secretKey));
}

export async function verifyAccessToken(
  config: ServerConfig,
  accessToken: string,
  now: Date,
): Promise<AccessTokenClaims> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(
      accessToken,
      Buffer.from(config.secretKey),
      { algorithms: [ALGORITHM], currentDate: now },
    );
    return { userId: payload.sub, sessionId: payload.sid, expiresAt: new Date(payload.exp * SECOND_MS) };
  } catch {
    throw new ApiError('unauthenticated', 'The access token is missing, invalid or expired');
  }
}
