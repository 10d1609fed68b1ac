import { type } from 'arktype';
import { StartupError } from './startup-error';

export interface ServerConfig {
  /** Origin of the base host. Booking pages are its subdomains. */
  publicUrl: string;
  /** Signs access tokens and keys every stored hash. */
  secretKey: string;
  maxDailyBookingsPerIp: number;
}

const environmentSchema = type({
  DATABASE_URL: 'string.url',
  PUBLIC_URL: type('string.url').pipe((url) => new URL(url).origin),
  SECRET_KEY: 'string >= 32',
  SMTP_URL: 'string.url',
  EMAIL_SENDER_ADDRESS: 'string.email',
  STRIPE_SECRET_KEY: /^[rs]k_(live|test)_\w+$/,
  STRIPE_CONNECT_WEBHOOK_SECRET: /^whsec_\S+$/,
  STRIPE_BILLING_WEBHOOK_SECRET: /^whsec_\S+$/,
  STRIPE_PRO_PRICE_ID: /^price_\w+$/,
  HOST: "string = '127.0.0.1'",
  PORT: type('string.integer.parse').to('0 <= number <= 65535').default('3000'),
  LOG_LEVEL: "'debug' | 'info' | 'warn' | 'error' = 'info'",
  MAX_DAILY_BOOKINGS_PER_IP: type('string.integer.parse').to('number >= 1').default('8'),
});

/** Validates the production settings. The error lists every missing or invalid one, without its value. */
export function parseEnvironment(environment: NodeJS.ProcessEnv): typeof environmentSchema.infer {
  const result = environmentSchema({ ...environment });
  if (result instanceof type.errors) {
    const lines = [...result].map(({ code, propString, expected }) =>
      code === 'required' ? `  ${propString} is missing` : `  ${propString} must be ${expected}`,
    );
    throw new StartupError(['Invalid settings:', ...lines].join('\n'));
  }
  return result;
}
