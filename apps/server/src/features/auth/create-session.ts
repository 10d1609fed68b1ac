import { ApiError } from '@salon/api/errors';
import type { Session, SignInRequest } from '@salon/api/routes/auth';
import { runTransaction, type ServerContext } from '../../context';
import { consumeSignInCode } from './consume-sign-in-code';
import { calculateSessionExpiry, issueSessionTokens } from './session-tokens';

/** Signs in with an e-mailed code, and creates the account on first use. */
export async function createSession(
  serverContext: ServerContext,
  { email, code, locale }: SignInRequest,
): Promise<Session> {
  const session = await runTransaction(serverContext, async (context) => {
    if (!(await consumeSignInCode(context, email, code))) return null;

    const user = await context.transaction
      .insertInto('users')
      .values({ email, locale, createdAt: context.now })
      // DO NOTHING would return no row for an existing user.
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning('id')
      .executeTakeFirstOrThrow();
    const sessionRow = await context.transaction
      .insertInto('sessions')
      .values({ userId: user.id, expiresAt: calculateSessionExpiry(context.now) })
      .returningAll()
      .executeTakeFirstOrThrow();
    return issueSessionTokens(context, sessionRow);
  });

  if (!session) throw new ApiError('invalid_code', 'code is wrong, expired or already used');
  return session;
}
