import { DAY_MS, HOUR_MS } from '@salon/domain/duration';
import type { RateLimit } from '../../rate-limits';

export function getCodeLimitPerAddressAndIp(email: string, ipAddress: string): RateLimit {
  return { name: 'sign-in codes per address and IP', subject: [email, ipAddress], maxCount: 5, windowMs: HOUR_MS };
}

export function getCodeLimitPerAddress(email: string): RateLimit {
  return { name: 'sign-in codes per address', subject: [email], maxCount: 20, windowMs: HOUR_MS };
}

export function getFailedAttemptLimit(email: string): RateLimit {
  return { name: 'failed sign-in attempts per address', subject: [email], maxCount: 30, windowMs: DAY_MS };
}
