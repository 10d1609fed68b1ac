import { randomInt } from 'node:crypto';
import { ApiError } from '@salon/api/errors';
import { SIGN_IN_CODE_LENGTH, type CodeRequest } from '@salon/api/routes/auth';
import { addMilliseconds, MINUTE_MS } from '@salon/domain/duration';
import { runTransaction, type ServerContext, type WriteContext } from '../../context';
import { lockKey } from '../../database/locks';
import { getEmailLimits } from '../../email-limits';
import { consumeRateLimit, releaseRateLimit } from '../../rate-limits';
import { hashSignInCode } from './hash-sign-in-code';
import { createSignInEmail } from './sign-in-email';
import { getCodeLimitPerAddress, getCodeLimitPerAddressAndIp } from './sign-in-limits';

const CODE_LIFETIME_MINUTES = 10;

export async function sendSignInCode(
  serverContext: ServerContext,
  codeRequest: CodeRequest,
  ipAddress: string,
): Promise<void> {
  const { email } = codeRequest;
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const limits = [
    getCodeLimitPerAddressAndIp(email, ipAddress),
    getCodeLimitPerAddress(email),
    ...getEmailLimits(serverContext.config, email, ipAddress),
  ];

  await runTransaction(serverContext, async (context) => {
    await lockKey(context.transaction, `sign-in:${email}`);
    await consumeRateLimit(context, ...limits);
    await storeSignInCode(context, email, code);
  });

  // The e-mail bypasses the job queue, which would store the code in plain text.
  try {
    await serverContext.emailSender.sendEmail(createSignInEmail(codeRequest, code, CODE_LIFETIME_MINUTES));
  } catch (error) {
    serverContext.logger.error({ err: error }, 'Sign-in e-mail failed');
    // Retries during an outage must not lock the user out once it has ended.
    await runTransaction(serverContext, (context) => releaseRateLimit(context, ...limits));
    throw new ApiError('provider_unavailable', 'The mail server did not accept the sign-in e-mail');
  }
}

async function storeSignInCode({ transaction, now, config }: WriteContext, email: string, code: string): Promise<void> {
  const expiresAt = addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS);
  const row = { ...hashSignInCode(config, email, code), attemptCount: 0, expiresAt };
  await transaction
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(row))
    .execute();
}
