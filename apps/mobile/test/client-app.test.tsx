import {
  createTestBooking,
  createTestBusiness,
  createTestClient,
  createUniqueEmail,
  listSlotTimes,
} from '@salon/server/test/factories';
import { cancelBooking, createDepositBusiness, getBooking, payCheckout } from '@salon/server/test/payment-factories';
import { screen, waitFor } from '@testing-library/react-native';
import { followLink, getPickTimeUrl, signInClient } from './support/client-actions';
import { createObservedDevice, readStoredCache } from './support/offline';
import { renderApp } from './support/render-app';
import { server, setCurrentTime } from './support/server';
import { createTestDevice } from './support/test-device';
import { fillField, pressButton } from './support/user-actions';

describe('My Appointments', () => {
  test('shows a booking that was made as a guest', async () => {
    const email = createUniqueEmail();
    await createTestBooking(await createTestBusiness(server), { email, start: '2027-06-08T10:00' });
    const { session } = await signInClient({ email });

    await renderApp({ session });

    expect(await screen.findByText('Tuesday 8 June')).toBeOnTheScreen();
  });

  test("shows the salon's stamp card", async () => {
    const { session, email } = await signInClient();
    const business = await createTestBusiness(server, { loyaltyEnabled: true, loyaltyVisitsNeeded: 5 });
    await createTestClient(business, { email, stampCount: 3 });

    await renderApp({ session });

    expect(await screen.findByText('3 of 5 stamps')).toBeOnTheScreen();
  });

  test('opens an appointment after a restart without a connection', async () => {
    const { session, email } = await signInClient();
    const { appointment } = await createTestBooking(await createTestBusiness(server), { email });
    const { device, closeApp } = await renderApp({ session });
    await waitFor(() => expect(readStoredCache(device, session)).toContain(appointment.id));
    closeApp();
    device.network.setOnline(false);
    await renderApp({ device });

    await pressButton(/10:00–10:30/);

    expect(await screen.findByText("You're booked")).toBeOnTheScreen();
  });

  test('moves the next appointment', async () => {
    const { session, email } = await signInClient();
    await createTestBooking(await createTestBusiness(server), { email, start: '2027-06-08T10:00' });
    await renderApp({ session });

    await pressButton('Move appointment');
    await pressButton('14:00');
    await pressButton('Move to Tue 8 Jun 14:00');
    await screen.findByText('Appointment moved');
    await pressButton('Close');

    expect(await screen.findByText('14:00–14:30')).toBeOnTheScreen();
  });

  test('cancels a later appointment from its row', async () => {
    const { session, email } = await signInClient();
    await createTestBooking(await createTestBusiness(server), { email, start: '2027-06-08T10:00' });
    const barber = await createTestBusiness(server, { service: { name: 'Beard trim' } });
    const booking = await createTestBooking(barber, { email, start: '2027-06-09T10:00' });
    await renderApp({ session });

    await pressButton('Cancel Beard trim');
    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    expect((await getBooking(barber, booking)).appointment.status).toBe('cancelled');
  });

  test('does not offer to keep an appointment whose cancellation is in progress', async () => {
    const { session, email } = await signInClient();
    await createTestBooking(await createTestBusiness(server), { email });
    const { device } = await renderApp({ session, device: createObservedDevice() });
    await pressButton("Cancel Men's cut");
    device.dependencies.fetch.mockReturnValue(new Promise(() => undefined));

    await pressButton('Yes, cancel it');

    expect(await screen.findByRole('button', { name: 'No, keep it', disabled: true })).toBeOnTheScreen();
  });

  test('offers times for the service of a cancelled appointment', async () => {
    const { session, email } = await signInClient();
    const business = await createTestBusiness(server);
    await cancelBooking(business, await createTestBooking(business, { email }));
    await renderApp({ session });

    await pressButton("Rebook Men's cut");

    expect(await screen.findByText('16:30')).toBeOnTheScreen();
    expect(screen.getByText("Men's cut")).toBeOnTheScreen();
  });
});

describe('booking', () => {
  test('saves the details of the first booking to an empty profile', async () => {
    const { session, api } = await signInClient({ profile: {} });
    await renderApp({ session, url: getPickTimeUrl(await createTestBusiness(server)) });
    await followLink('10:00');
    await fillField('Your name', 'Fleur Bakker');
    await fillField('Phone number', '06 1234 5678');

    await pressButton('Book with obligation to pay');

    await waitFor(async () =>
      expect(await api.request('GET /api/me', {})).toMatchObject({ name: 'Fleur Bakker', phone: '+31612345678' }),
    );
  });

  test('lets a guest book, and then closes to sign-in', async () => {
    await renderApp({ url: getPickTimeUrl(await createTestBusiness(server)) });
    await followLink('10:00');
    await fillField('Your name', 'Fleur Bakker');
    await fillField('Phone number', '06 1234 5678');
    await fillField('E-mail address', createUniqueEmail());
    await pressButton('Book with obligation to pay');
    await screen.findByText("You're booked");

    await pressButton('Close');

    await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  });

  test("opens another salon's page for an owner", async () => {
    const { session } = await createTestBusiness(server);
    const { slug } = await createTestBusiness(server, { service: { name: 'Beard trim' } });

    await renderApp({ session, url: `/businesses/${slug}` });

    expect(await screen.findByRole('link', { name: /Beard trim/ })).toBeOnTheScreen();
  });
});

test('follows a link with a former slug to the salon', async () => {
  const { api, slug } = await createTestBusiness(server, { service: { name: 'Beard trim' } });
  await api.request('PATCH /api/business', { body: { slug: `${slug}-new` } });

  await renderApp({ url: `/businesses/${slug}` });

  expect(await screen.findByText('Beard trim')).toBeOnTheScreen();
});

test('leads from an unknown link to the home screen', async () => {
  const { session } = await signInClient();
  await renderApp({ session, url: '/unknown' });

  await pressButton('Go back');

  expect(await screen.findByText('No upcoming appointments')).toBeOnTheScreen();
});

describe('checkout', () => {
  test('shows the hold when the browser cannot open the checkout', async () => {
    const business = await createDepositBusiness(server);
    const { session } = await signInClient();
    const device = createTestDevice({ openHostedPage: () => Promise.reject(new Error('No browser is installed')) });
    await renderApp({ session, device, url: getPickTimeUrl(business) });
    await followLink('10:00');

    await pressButton('Book and pay');

    expect(await screen.findByText('Waiting for your payment')).toBeOnTheScreen();
  });

  test('resumes the payment of a hold', async () => {
    const { managementToken } = await createTestBooking(await createDepositBusiness(server));
    const device = createTestDevice({ openHostedPage: payCheckout });
    await renderApp({ device, url: `/appointment/${managementToken}` });

    await followLink(/Pay €5.00/);

    expect(await screen.findByText("You're booked")).toBeOnTheScreen();
  });

  test('releases a hold', async () => {
    const business = await createDepositBusiness(server);
    const { managementToken } = await createTestBooking(business, { start: '2027-06-08T10:00' });
    await renderApp({ url: `/appointment/${managementToken}` });

    await pressButton('Release this time');
    await pressButton('Yes, release it');

    expect(await screen.findByText('Appointment cancelled')).toBeOnTheScreen();
    expect(await listSlotTimes(business)).toContain('10:00');
  });

  test('shows the confirmation when a late payment restores an expired hold', async () => {
    const { managementToken, checkoutUrl } = await createTestBooking(await createDepositBusiness(server));
    await setCurrentTime('2027-06-01T08:15');
    await renderApp({ url: `/appointment/${managementToken}` });
    await screen.findByText(/If you did pay, you still get the appointment or your money back/);

    await payCheckout(checkoutUrl);

    expect(await screen.findByText("You're booked")).toBeOnTheScreen();
  });
});
