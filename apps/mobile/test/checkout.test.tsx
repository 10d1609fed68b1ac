import { createTestBooking, listSlotTimes } from '@salon/server/test/factories';
import { createDepositBusiness, payCheckout } from '@salon/server/test/payment-factories';
import { screen } from '@testing-library/react-native';
import { followLink, getPickTimeUrl, signInClient } from './support/client-actions';
import { renderApp } from './support/render-app';
import { server, setCurrentTime } from './support/server';
import { createTestDevice } from './support/test-device';
import { pressButton } from './support/user-actions';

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
