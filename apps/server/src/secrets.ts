import { createHmac, randomBytes } from 'node:crypto';
import type { ServerConfig } from './config';

export function createRandomToken(): string {
  return randomBytes(24).toString('base64url');
}

/** The hash is keyed, so a copy of the database is not enough to recover a short value by brute force. */
export function createKeyedHash({ secretKey }: ServerConfig, parts: readonly unknown[]): Buffer {
  return createHmac('sha256', secretKey).update(JSON.stringify(parts)).digest();
}
