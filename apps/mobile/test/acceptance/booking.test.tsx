import { createTestBooking, createTestBusiness, listAppointments, listSlotTimes } from '@salon/server/test/factories';
import { listPushes } from '@salon/server/test/notification-factories';
import { createDepositBusiness, createPaidBooking, payCheckout } from '@salon/server/test/payment-factories';
import { screen, waitFor } from '@testing-library/react-native';
import { followLink, getPickTimeUrl, signInClient } from '../support/client-actions';
import { renderAppWithPush } from '../support/push-actions';
import { renderApp } from '../support/render-app';
import { server, setCurrentTime } from '../support/server';
import { createTestDevice } from '../support/test-device';
import { fillField, pressButton } from '../support/user-actions';

async function listShownTimes() {
  const slots = await screen.findAllByText(/^\d\d:\d\d$/);
  return slots.map(({ props }) => props.children);
}

test('acceptance check 4: a Monday from 09:00 to 12:00 offers 09:00 to 11:30', async () => {
  const business = await createTestBusiness(server, { openingHours: [{ weekday: 1, start: '09:00', end: '12:00' }] });
  const { session } = await signInClient();
  await renderApp({ session, url: '/find-business' });

  await fillField("Salon's link or page name", business.slug);
  await pressButton('Open salon');
  await followLink(/Men's cut/);

  expect(await screen.findByText('Monday 7 June')).toBeOnTheScreen();
  expect(await listShownTimes()).toEqual(
    '09:00 09:15 09:30 09:45 10:00 10:15 10:30 10:45 11:00 11:15 11:30'.split(' '),
  );
});

test('acceptance check 5: a booked time does not appear', async () => {
  const business = await createTestBusiness(server, { openingHours: [{ weekday: 2, start: '09:30', end: '11:00' }] });
  await createTestBooking(business, { start: '2027-06-08T10:00' });

  await renderApp({ url: getPickTimeUrl(business) });

  expect(await listShownTimes()).toEqual(['09:30', '10:30']);
});

test('acceptance check 5: the client who loses a race returns to Pick Time', async () => {
  const business = await createTestBusiness(server, { openingHours: [{ weekday: 2, start: '09:30', end: '11:00' }] });
  const { session } = await signInClient();
  await renderApp({ session, url: getPickTimeUrl(business) });
  await followLink('10:00');
  await createTestBooking(business, { start: '2027-06-08T10:00' });

  await pressButton('Book with obligation to pay');

  expect(await screen.findByText('That time was just taken')).toBeOnTheScreen();
  expect(await listShownTimes()).toEqual(['09:30', '10:30']);
});

test('acceptance check 6: a deposit without a payout account is not bookable online', async () => {
  const business = await createTestBusiness(server, { service: { depositType: 'percent', depositValue: 20 } });

  await renderApp({ url: `/businesses/${business.slug}` });

  expect(await screen.findByText('Not bookable online')).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: /Men's cut/ })).toBeNull();
});

test('acceptance check 7: paying the deposit confirms the appointment, and the owner receives a push', async () => {
  const business = await createDepositBusiness(server);
  const ownerApp = await renderAppWithPush({ session: business.session, url: '/settings' });
  ownerApp.closeApp();
  const { session } = await signInClient();
  await renderApp({
    session,
    url: getPickTimeUrl(business),
    device: createTestDevice({ openHostedPage: payCheckout }),
  });

  await followLink('10:00');
  await pressButton('Book and pay');

  expect(await screen.findByText("You're booked")).toBeOnTheScreen();
  const [appointment] = await listAppointments(business);
  expect(appointment).toMatchObject({ status: 'confirmed', paidCents: 500 });
  await setCurrentTime('2027-06-01T08:01');
  await waitFor(async () =>
    expect(await listPushes(server, ownerApp.push.token)).toMatchObject([
      { title: 'New booking', data: { appointmentId: appointment.id } },
    ]),
  );
});

test('acceptance check 8: an abandoned payment frees the slot after 15 minutes', async () => {
  const business = await createDepositBusiness(server);
  const { session } = await signInClient();
  await renderApp({ session, url: getPickTimeUrl(business) });
  await followLink('10:00');
  await pressButton('Book and pay');
  await screen.findByText(/Your time is held until 08:15/);

  await setCurrentTime('2027-06-01T08:15');

  expect(await screen.findByText('Appointment cancelled')).toBeOnTheScreen();
  expect(await listSlotTimes(business)).toContain('10:00');
});

test('acceptance check 9: cancelling 2 hours ahead keeps the deposit', async () => {
  const { session, email } = await signInClient();
  await createPaidBooking(await createDepositBusiness(server), { email, start: '2027-06-01T10:00' });
  await renderApp({ session });

  await pressButton(/10:00–10:30/);
  await pressButton('Cancel appointment');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Appointment cancelled')).toBeOnTheScreen();
  expect(screen.root).toHaveTextContent(/Deposit kept by the salon\s*€5.00/);
});
