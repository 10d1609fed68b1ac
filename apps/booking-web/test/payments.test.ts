import { expect } from '@playwright/test';
import { createTestBooking, listAppointments, listSlotTimes, setServerTime } from '@salon/server/test/factories';
import { createDepositBusiness, payCheckout } from '@salon/server/test/payment-factories';
import {
  fillConfirmForm,
  followLink,
  getMainHeading,
  openPage,
  pressButton,
  waitForHydration,
} from './support/client-actions';
import { test } from './support/fixtures';

test('states the deadline and the amount at stake on Confirm', async ({ page, server }) => {
  await fillConfirmForm(page, await createDepositBusiness(server));

  await expect(page.getByText(/free until Mon 7 Jun 10:00.*keeps the €5.00 deposit/)).toBeVisible();
});

test('acceptance check 7: paying the deposit confirms the appointment', async ({ page, server }) => {
  const business = await createDepositBusiness(server);
  await fillConfirmForm(page, business);

  await pressButton(page, 'Book and pay');
  await pressButton(page, 'Pay now');

  await expect(getMainHeading(page)).toHaveText("You're booked");
  expect(await listAppointments(business)).toMatchObject([{ status: 'confirmed', paidCents: 500, dueCents: 2000 }]);
});

test('pays the full price instead of the deposit', async ({ page, server }) => {
  await fillConfirmForm(page, await createDepositBusiness(server));

  await page.getByRole('radio', { name: 'Pay the full €25.00 now' }).check();
  await pressButton(page, 'Book and pay');
  await pressButton(page, 'Pay now');

  await expect(page.getByRole('main')).toContainText(/Paid online\s*€25.00/);
});

test('acceptance check 8: an abandoned payment frees the slot after 15 minutes', async ({ page, server }) => {
  const business = await createDepositBusiness(server);
  await fillConfirmForm(page, business);
  await pressButton(page, 'Book and pay');
  await pressButton(page, 'Go back');
  await expect(page.getByText('Your time is held until 08:15.')).toBeVisible();

  await setServerTime(server, '2027-06-01T08:15');

  await expect(getMainHeading(page)).toHaveText('Appointment cancelled');
  expect(await listSlotTimes(business)).toContain('10:00');
});

test('offers the same day again after a failed payment', async ({ page, server }) => {
  await fillConfirmForm(page, await createDepositBusiness(server));
  await pressButton(page, 'Book and pay');
  await pressButton(page, 'Fail the payment');

  await followLink(page, 'Rebook');

  await expect(page.getByRole('link', { name: 'Tuesday 8 June, selected' })).toBeVisible();
});

test('resumes the payment after the browser goes back from the checkout', async ({ page, server }) => {
  await fillConfirmForm(page, await createDepositBusiness(server));
  await pressButton(page, 'Book and pay');
  await expect(getMainHeading(page)).toHaveText('iDEAL | Wero');
  await page.goBack();
  await waitForHydration(page);

  await followLink(page, 'Pay €5.00');
  await pressButton(page, 'Pay now');

  await expect(getMainHeading(page)).toHaveText("You're booked");
});

test('releases a hold', async ({ page, server }) => {
  const business = await createDepositBusiness(server);
  await openPage(page, (await createTestBooking(business)).managementUrl);

  await pressButton(page, 'Release this time');
  await pressButton(page, 'Yes, release it');

  await expect(getMainHeading(page)).toHaveText('Appointment cancelled');
  expect(await listSlotTimes(business)).toContain('10:00');
});

test('shows the confirmation when the payment arrives after the client', async ({ page, server }) => {
  const booking = await createTestBooking(await createDepositBusiness(server));
  await openPage(page, booking.managementUrl);

  await payCheckout(booking.checkoutUrl);

  await expect(getMainHeading(page)).toHaveText("You're booked");
});

test('shows "Payment processing" after polling for 60 seconds', async ({ page, server }) => {
  const booking = await createTestBooking(await createDepositBusiness(server));
  await openPage(page, booking.managementUrl);
  await page.waitForResponse(`**/api/public/bookings/${booking.managementToken}`);

  await page.clock.fastForward(60_000);

  await expect(getMainHeading(page)).toHaveText('Payment processing');
});

test('shows the status and a link to the app when a payment returns to another browser', async ({ page, server }) => {
  const booking = await createTestBooking(await createDepositBusiness(server), { bookedInApp: true });
  const returnPath = await payCheckout(booking.checkoutUrl);

  await openPage(page, new URL(returnPath, server.url).href);

  await expect(getMainHeading(page)).toHaveText("You're booked");
  await expect(page.getByRole('link', { name: 'Back to the app' })).toHaveAttribute('href', booking.appUrl);
});
