import type { WriteContext } from '../../context';
import { lockKey } from '../../database/locks';
import { assertWithinRateLimit, recordRateLimitEvent } from '../../rate-limits';
import { hashSignInCode } from './hash-sign-in-code';
import { getFailedAttemptLimit } from './sign-in-limits';

const MAX_ATTEMPTS_PER_CODE = 5;

/** Returns whether `code` was valid. A wrong code does not throw, because its attempt count must commit. */
export async function consumeSignInCode(context: WriteContext, email: string, code: string): Promise<boolean> {
  const { transaction, now, config } = context;
  await lockKey(transaction, `sign-in:${email}`);
  await assertWithinRateLimit(context, getFailedAttemptLimit(email));

  const { emailHash, codeHash } = hashSignInCode(config, email, code);
  const { numDeletedRows } = await transaction
    .deleteFrom('signInCodes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) return true;

  await transaction
    .updateTable('signInCodes')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .execute();
  await recordRateLimitEvent(context, getFailedAttemptLimit(email));
  return false;
}
