import { isIPv4, isIPv6 } from 'node:net';
import { DEFAULT_APPLICATION_ID } from '@salon/domain/product';
import { type, type Type } from 'arktype';
import { StartupError } from './startup-error';

export interface ServerConfig {
  /** Origin of the base host. Booking pages are its subdomains. */
  publicUrl: string;
  /** Signs access tokens and keys every stored hash. */
  secretKey: string;
  /** IP addresses and CIDR ranges of the proxies whose `X-Forwarded-For` header identifies the caller. */
  trustedProxies?: string[];
  maxRequestsPerMinutePerIp: number;
  maxHourlyEmailsPerIp: number;
  maxDailyEmailsPerIpAndRecipient: number;
  maxDailyBookingsPerIp: number;
  /** The rate at which each hourly job reads its businesses from Stripe, across all server processes. */
  maxProviderPollsPerSecond: number;
  applicationId: string;
  /** Without it, iOS opens links in the browser. */
  appleTeamId?: string;
  /** SHA-256 fingerprints of the app's signing certificates. Without them, Android opens links in the browser. */
  androidCertificateFingerprints?: string[];
}

/** Checks the scheme, because `example.com:587` is a valid URL whose scheme is `example.com`. */
function createUrlSchema(...prefixes: string[]): Type<string> {
  return type('string.url').narrow(
    (url, traversal) =>
      prefixes.some((prefix) => url.startsWith(prefix)) ||
      traversal.mustBe(`a URL that starts with ${prefixes.join(' or ')}`),
  );
}

const fingerprintListSchema = type(/^([\dA-F]{2}(:[\dA-F]{2}){31}(,\s*(?!$)|$))+$/)
  .describe('comma-separated SHA-256 fingerprints such as 14:6D:…:E5')
  .pipe((text) => text.split(/,\s*/));

const proxyListSchema = type('string')
  .pipe((text) => text.split(',').map((range) => range.trim()))
  .narrow(
    (ranges, traversal) =>
      ranges.every(isIpRange) || traversal.mustBe('comma-separated IP addresses or CIDR ranges such as 10.0.0.0/8'),
  );

/** Refuses the prefix length 0, which would let every caller choose its own address. */
function isIpRange(range: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(range) ?? [];
  return (isIPv4(address) && Number(prefixLength) <= 32) || (isIPv6(address) && Number(prefixLength) <= 128);
}

const limitSchema = type('string.integer.parse').to('number >= 1');

const environmentSchema = type({
  DATABASE_URL: createUrlSchema('postgres://', 'postgresql://'),
  PUBLIC_URL: createUrlSchema('https://', 'http://').pipe((url) => new URL(url).origin),
  SECRET_KEY: 'string >= 32',
  SMTP_URL: createUrlSchema('smtps://', 'smtp://'),
  EMAIL_SENDER_ADDRESS: 'string.email',
  STRIPE_SECRET_KEY: /^[rs]k_(live|test)_\w+$/,
  STRIPE_CONNECT_WEBHOOK_SECRET: /^whsec_\S+$/,
  STRIPE_BILLING_WEBHOOK_SECRET: /^whsec_\S+$/,
  STRIPE_PRO_PRICE_ID: /^price_\w+$/,
  'EXPO_ACCESS_TOKEN?': 'string > 0',
  APPLICATION_ID: type('string > 0').default(DEFAULT_APPLICATION_ID),
  'APPLE_TEAM_ID?': /^[A-Z\d]{10}$/,
  'ANDROID_CERTIFICATE_FINGERPRINTS?': fingerprintListSchema,
  HOST: "string = '127.0.0.1'",
  PORT: type('string.integer.parse').to('0 <= number <= 65535').default('3000'),
  LOG_LEVEL: "'debug' | 'info' | 'warn' | 'error' = 'info'",
  'TRUSTED_PROXIES?': proxyListSchema,
  MAX_REQUESTS_PER_MINUTE_PER_IP: limitSchema.default('1200'),
  MAX_HOURLY_EMAILS_PER_IP: limitSchema.default('30'),
  MAX_DAILY_EMAILS_PER_IP_AND_RECIPIENT: limitSchema.default('20'),
  MAX_DAILY_BOOKINGS_PER_IP: limitSchema.default('8'),
  MAX_PROVIDER_POLLS_PER_SECOND: limitSchema.default('10'),
});

/** Validates the production settings. The error lists every missing or invalid one, without its value. */
export function parseEnvironment(environment: NodeJS.ProcessEnv): typeof environmentSchema.infer {
  // Docker Compose and `.env` files pass a setting without a value as an empty string.
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const result = environmentSchema(Object.fromEntries(nonEmptyEntries));
  if (result instanceof type.errors) {
    const lines = [...result].map(({ code, propString, expected }) =>
      code === 'required' ? `  ${propString} is missing` : `  ${propString} must be ${expected}`,
    );
    throw new StartupError(['Invalid settings:', ...lines].join('\n'));
  }
  return result;
}
