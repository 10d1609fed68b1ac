import { getBookingAppUrl, PAYMENTS_APP_URL, SUBSCRIPTION_APP_URL } from '@salon/domain/app-links';
import { openAuthSessionAsync } from 'expo-web-browser';
import { openNativeHostedPage } from '../../src/adapters/native-hosted-page';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn().mockResolvedValue({ type: 'cancel' }) }));

test.each([PAYMENTS_APP_URL, SUBSCRIPTION_APP_URL, getBookingAppUrl('token')])(
  'passes a redirect URL that matches the return link %s',
  async (returnLink) => {
    await openNativeHostedPage('https://example.com/checkout');

    const [, redirectUrl] = jest.mocked(openAuthSessionAsync).mock.lastCall;
    expect(returnLink.startsWith(redirectUrl)).toBe(true);
  },
);
