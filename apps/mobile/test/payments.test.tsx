import { PAYMENTS_APP_URL, SUBSCRIPTION_APP_URL } from '@salon/domain/app-links';
import { addDays, listDates } from '@salon/domain/local-date';
import { createTestBooking, createTestBusiness, createTestService } from '@salon/server/test/factories';
import {
  cancelBooking,
  changeSubscription,
  createDepositBusiness,
  createPaidBooking,
  setProviderBehavior,
  submitHostedPage,
  upgradeToPro,
} from '@salon/server/test/payment-factories';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { renderApp } from './support/render-app';
import { server } from './support/server';
import { createTestDevice } from './support/test-device';
import { pressButton } from './support/user-actions';

/** Opens the app on a device whose user presses the button `action` on each hosted page. */
function renderWithHostedPage({ session }, url, action) {
  const device = createTestDevice({ openHostedPage: (pageUrl) => submitHostedPage(pageUrl, action) });
  return renderApp({ session, url, device });
}

test.each([
  [PAYMENTS_APP_URL, 'Payout account'],
  [SUBSCRIPTION_APP_URL, 'Free plan'],
])('the return link %s opens its screen', async (appUrl, heading) => {
  const { session } = await createTestBusiness(server);
  const addLinkListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  await renderApp({ session, url: '/salon' });
  const [, openLink] = addLinkListener.mock.lastCall;

  await act(() => openLink({ url: appUrl }));

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
});

describe('payout account', () => {
  test.each([
    ['finish', 'Connected'],
    ['review', 'In review'],
    ['abandon', 'Details needed'],
  ])('after "%s" on the onboarding page, shows "%s" without a webhook', async (action, status) => {
    const business = await createTestBusiness(server);
    await setProviderBehavior(server, business, { isWithholdingEvents: true });
    await renderWithHostedPage(business, '/payments', action);

    await pressButton('Connect payout account');

    expect(await screen.findByText(status)).toBeOnTheScreen();
  });

  test('shows an error when the provider is unavailable', async () => {
    const business = await createTestBusiness(server);
    await setProviderBehavior(server, business, { availability: 'failing' });
    await renderApp({ session: business.session, url: '/payments' });

    await pressButton('Connect payout account');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Try again in a moment/);
  });
});

describe('payment list', () => {
  async function findPaymentRow({ session }) {
    await renderApp({ session, url: '/payments' });
    return screen.findByRole('button', { name: /Sanne de Vries/ });
  }

  test('shows a received deposit', async () => {
    const business = await createDepositBusiness(server);
    await createPaidBooking(business);

    expect(await findPaymentRow(business)).toHaveTextContent(/Received€5.00/);
  });

  test('splits a late-cancelled prepayment into the kept and the refunded part', async () => {
    const business = await createDepositBusiness(server);
    await cancelBooking(
      business,
      await createPaidBooking(business, { start: '2027-06-01T10:00', paymentOption: 'full' }),
    );

    const row = await findPaymentRow(business);

    await waitFor(() => expect(row).toHaveTextContent(/Kept €5.00Refunded €20.00/));
  });

  test.each([
    ['succeeded', 'Refunded'],
    ['pending', 'Refund pending'],
    ['failed', 'Refund failed'],
  ])('shows a refund with the outcome %s as "%s"', async (refundOutcome, label) => {
    const business = await createDepositBusiness(server);
    await setProviderBehavior(server, business, { refundOutcome });
    await cancelBooking(business, await createPaidBooking(business));

    const row = await findPaymentRow(business);

    expect(await within(row).findByText(label)).toBeOnTheScreen();
  });
});

describe('subscription', () => {
  async function createProBusiness(change) {
    const business = await createTestBusiness(server);
    await upgradeToPro(business);
    await changeSubscription(business, change);
    return business;
  }

  test('upgrades to Pro without a webhook', async () => {
    const business = await createTestBusiness(server);
    await setProviderBehavior(server, business, { isWithholdingEvents: true });
    await renderWithHostedPage(business, '/subscription', 'subscribe');

    await pressButton('Upgrade to Pro');

    expect(await screen.findByRole('heading', { name: 'Pro plan' })).toBeOnTheScreen();
  });

  test('shows the end date after cancelling on the management page', async () => {
    await renderWithHostedPage(await createProBusiness('renew'), '/subscription', 'cancel-at-period-end');

    await pressButton('Manage subscription');

    expect(await screen.findByText(/^Ends on \d+ \w+ 2027$/)).toBeOnTheScreen();
  });

  test('leads from the past_due banner to paying the renewal', async () => {
    await renderWithHostedPage(await createProBusiness('fail-renewal'), '/salon', 'renew');

    await pressButton('Online booking is paused: your Pro payment failed.');
    await pressButton('Update payment method');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  test.each([
    [40, "40 of this month's 50 free online bookings are used."],
    [50, "Online booking is paused: this month's 50 free bookings are used."],
  ])('shows a banner after %i online bookings', async (bookingCount, message) => {
    const business = await createTestBusiness(server);
    const dates = listDates('2027-06-02', addDays('2027-06-01', bookingCount));
    await Promise.all(dates.map((date) => createTestBooking(business, { start: `${date}T10:00` })));

    await renderApp({ session: business.session, url: '/salon' });

    expect(await screen.findByRole('button', { name: message })).toBeOnTheScreen();
  });

  test('updates the banner when a client books', async () => {
    const business = await createTestBusiness(server);
    const dates = listDates('2027-06-02', addDays('2027-06-01', 40));
    await Promise.all(dates.map((date) => createTestBooking(business, { start: `${date}T10:00` })));
    await renderApp({ session: business.session, url: '/salon' });
    await screen.findByRole('button', { name: /^40 of/ });

    await createTestBooking(business, { start: '2027-06-08T14:00' });

    expect(await screen.findByRole('button', { name: /^41 of/ })).toBeOnTheScreen();
  });

  test('offers the upgrade instead of the form for a sixth service', async () => {
    const business = await createTestBusiness(server);
    await Promise.all(['Wash', 'Shave', 'Colour', 'Perm'].map((name) => createTestService(business, { name })));
    await renderApp({ session: business.session, url: '/services' });

    await pressButton('New service');
    await pressButton('See Pro');

    expect(await screen.findByRole('button', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
  });
});
