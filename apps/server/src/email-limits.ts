import { DAY_MS, HOUR_MS } from '@salon/domain/duration';
import type { ServerConfig } from './config';
import type { RateLimit } from './rate-limits';

/** Returns the limits that all anonymous requests share if they send a message to an unverified `email`. */
export function getEmailLimits(config: ServerConfig, email: string, ipAddress: string): RateLimit[] {
  return [
    { name: 'e-mails per IP', subject: [ipAddress], maxCount: config.maxHourlyEmailsPerIp, windowMs: HOUR_MS },
    {
      name: 'e-mails per IP and recipient',
      subject: [ipAddress, removeSubaddress(email)],
      maxCount: config.maxDailyEmailsPerIpAndRecipient,
      windowMs: DAY_MS,
    },
  ];
}

/** `name+tag@example.com` reaches the mailbox of `name@example.com`. */
export function removeSubaddress(email: string): string {
  return email.replace(/\+[^@]*/, '');
}
