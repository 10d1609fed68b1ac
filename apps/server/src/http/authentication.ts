import { ApiError } from '@salon/api/errors';
import type { ServerContext } from '../context';
import { verifyAccessToken, type AccessTokenClaims } from './access-token';

export interface UserCaller extends AccessTokenClaims {
  businessId: string | null;
}

export interface OwnerCaller extends AccessTokenClaims {
  businessId: string;
}

export async function authenticateUser(
  { config, clock, database }: ServerContext,
  accessToken: string,
): Promise<UserCaller> {
  const claims = await verifyAccessToken(config, accessToken, clock.getCurrentTime());

  // The business is not a claim, because a token that was issued before Onboarding must work after it.
  const session = await database
    .selectFrom('sessions')
    .leftJoin('businesses', 'businesses.ownerId', 'sessions.userId')
    .select('businesses.id as businessId')
    .where('sessions.id', '=', claims.sessionId)
    .executeTakeFirst();
  if (!session) throw new ApiError('unauthenticated', `Session ${claims.sessionId} has ended`);

  return { ...claims, businessId: session.businessId };
}

export async function authenticateOwner(context: ServerContext, accessToken: string): Promise<OwnerCaller> {
  const { businessId, ...claims } = await authenticateUser(context, accessToken);
  if (!businessId) throw new ApiError('business_required', `User ${claims.userId} has no business`);
  return { ...claims, businessId };
}
