import type { ServerConfig } from '../../config';
import { createKeyedHash } from '../../secrets';

export function hashSignInCode(
  config: ServerConfig,
  email: string,
  code: string,
): { emailHash: Buffer; codeHash: Buffer } {
  return {
    emailHash: createKeyedHash(config, ['sign-in address', email]),
    codeHash: createKeyedHash(config, ['sign-in code', email, code]),
  };
}
