import { DAY_MS } from '@salon/domain/duration';
import type { ServerConfig } from '../../config';
import { getEmailLimits } from '../../email-limits';
import type { RateLimit } from '../../rate-limits';

export function getBookingRateLimits(
  config: ServerConfig,
  { businessId, email, ipAddress }: { businessId: string; email: string; ipAddress: string },
): RateLimit[] {
  return [
    {
      name: 'online bookings per business and IP',
      subject: [businessId, ipAddress],
      maxCount: config.maxDailyBookingsPerIp,
      windowMs: DAY_MS,
    },
    ...getEmailLimits(config, email, ipAddress),
  ];
}
