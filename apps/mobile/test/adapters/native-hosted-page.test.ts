import { getBookingAppUrl, PAYMENTS_APP_URL, SUBSCRIPTION_APP_URL } from '@salon/domain/app-links';
import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { openNativeHostedPage } from '../../src/adapters/native-hosted-page';

jest.mock('expo-web-browser', () => ({
  dismissAuthSession: jest.fn(),
  openAuthSessionAsync: jest.fn().mockResolvedValue({ type: 'cancel' }),
}));

test.each([PAYMENTS_APP_URL, SUBSCRIPTION_APP_URL, getBookingAppUrl('token')])(
  'passes a redirect URL that matches the return link %s',
  async (returnLink) => {
    await openNativeHostedPage('https://example.com/checkout');

    const [, redirectUrl] = jest.mocked(openAuthSessionAsync).mock.lastCall;
    expect(returnLink.startsWith(redirectUrl)).toBe(true);
  },
);

test('dismisses the page when another browser links to the app, except on Android, which cannot', async () => {
  const linkListeners = [];
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
    linkListeners.push(listener);
    return { remove: jest.fn() };
  });
  const openPage = openNativeHostedPage('https://example.com/checkout');

  for (const listener of linkListeners) listener({ url: getBookingAppUrl('token') });

  await openPage;
  expect(dismissAuthSession).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
