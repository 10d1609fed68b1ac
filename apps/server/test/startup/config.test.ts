import { expect, test } from 'vitest';
import { parseEnvironment } from '../../src/config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://database.example.com/salon',
  PUBLIC_URL: 'https://example.com',
  SECRET_KEY: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  EMAIL_SENDER_ADDRESS: 'noreply@example.com',
  STRIPE_SECRET_KEY: 'sk_test_example',
  STRIPE_CONNECT_WEBHOOK_SECRET: 'whsec_connect',
  STRIPE_BILLING_WEBHOOK_SECRET: 'whsec_billing',
  STRIPE_PRO_PRICE_ID: 'price_example',
};

function parseSettings(overrides) {
  return parseEnvironment({ ...REQUIRED_SETTINGS, ...overrides });
}

test('defaults to loopback and 8 bookings a day per IP address', () => {
  expect(parseSettings({})).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, MAX_DAILY_BOOKINGS_PER_IP: 8 });
});

test('trusts no proxy by default', () => {
  expect(parseSettings({})).not.toHaveProperty('TRUSTED_PROXIES');
});

test('treats an empty setting as not set', () => {
  expect(parseSettings({ HOST: '', TRUSTED_PROXIES: '', EXPO_ACCESS_TOKEN: '' })).toEqual(parseSettings({}));
});

test('splits TRUSTED_PROXIES', () => {
  expect(parseSettings({ TRUSTED_PROXIES: '10.0.0.0/8, ::1' }).TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});

test('reduces PUBLIC_URL to its origin', () => {
  expect(parseSettings({ PUBLIC_URL: 'https://Example.com/' }).PUBLIC_URL).toBe('https://example.com');
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['MAX_DAILY_BOOKINGS_PER_IP', '0'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '10.0.0.0/33'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['PUBLIC_URL', 'example.com'],
  ['PUBLIC_URL', 'example.com:3000'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['DATABASE_URL', 'database.example.com:5432'],
])('refuses %s=%s and names the setting', (name, value) => {
  expect(() => parseSettings({ [name]: value })).toThrow(`${name} must be`);
});

test.each(['SECRET_KEY', 'DATABASE_URL', 'SMTP_URL'])('keeps an invalid %s out of the message', (name) => {
  expect(() => parseSettings({ [name]: 'private-value' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('private-value') }),
  );
});
