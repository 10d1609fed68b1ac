import { expect } from '@playwright/test';
import { createTestBooking, createTestBusiness, listAppointments, setServerTime } from '@salon/server/test/factories';
import { createDepositBusiness, createPaidBooking } from '@salon/server/test/payment-factories';
import { followLink, getMainHeading, openPage, pressButton } from './support/client-actions';
import { test } from './support/fixtures';

test('acceptance check 9: cancelling 2 hours ahead keeps the deposit', async ({ page, server }) => {
  const booking = await createPaidBooking(await createDepositBusiness(server), { start: '2027-06-01T10:00' });
  await openPage(page, booking.managementUrl);

  await pressButton(page, 'Cancel appointment');
  await expect(page.getByText('The salon keeps your €5.00 deposit.')).toBeVisible();
  await pressButton(page, 'Yes, cancel it');

  await expect(getMainHeading(page)).toHaveText('Appointment cancelled');
  await expect(page.getByRole('main')).toContainText(/Deposit kept by the salon\s*€5.00/);
});

test('tells the client to call when it is too late to move', async ({ page, server }) => {
  const booking = await createPaidBooking(await createDepositBusiness(server), { start: '2027-06-01T10:00' });

  await openPage(page, booking.managementUrl);

  await expect(page.getByText("This appointment can't be moved online. Please call the salon.")).toBeVisible();
});

test('refunds the deposit when the client cancels in time', async ({ page, server }) => {
  await openPage(page, (await createPaidBooking(await createDepositBusiness(server))).managementUrl);

  await pressButton(page, 'Cancel appointment');
  await expect(page.getByText('You get €5.00 back.')).toBeVisible();
  await pressButton(page, 'Yes, cancel it');

  await expect(page.getByRole('main')).toContainText(/(Refund on its way|Refunded)\s*€5.00/);
});

test('asks again when the deadline passes while the confirmation is open', async ({ page, server }) => {
  await openPage(page, (await createPaidBooking(await createDepositBusiness(server))).managementUrl);
  await pressButton(page, 'Cancel appointment');
  await setServerTime(server, '2027-06-07T10:01');

  await pressButton(page, 'Yes, cancel it');

  await expect(page.getByText('The salon keeps your €5.00 deposit.')).toBeVisible();
  await expect(getMainHeading(page)).toHaveText("You're booked");
});

test('shows the whole cancel confirmation without scrolling on a small screen', async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openPage(page, (await createPaidBooking(await createDepositBusiness(server))).managementUrl);

  await pressButton(page, 'Cancel appointment');

  await expect(page.getByRole('button', { name: 'No, keep it' })).toBeInViewport({ ratio: 1 });
});

test('does not present a past appointment as upcoming', async ({ page, server }) => {
  const booking = await createTestBooking(await createTestBusiness(server), { start: '2027-06-01T10:00' });
  await setServerTime(server, '2027-06-01T12:00');

  await openPage(page, booking.managementUrl);

  await expect(getMainHeading(page)).toHaveText('Your appointment');
  await expect(page.getByRole('link', { name: 'Add to calendar' })).toBeHidden();
});

test('moves an appointment', async ({ page, server }) => {
  const business = await createTestBusiness(server);
  await openPage(page, (await createTestBooking(business)).managementUrl);

  await followLink(page, 'Move appointment');
  await pressButton(page, 'Thursday 10 June');
  await pressButton(page, '14:30');
  await pressButton(page, 'Move to Thu 10 Jun 14:30');

  await expect(page.getByRole('main')).toContainText(/Appointment moved.*Thursday 10 June\s*14:30/);
  expect(await listAppointments(business, '2027-06-10')).toMatchObject([{ start: '2027-06-10T14:30:00+02:00' }]);
});

test('shows the move button without scrolling after a time is picked', async ({ page, server }) => {
  await openPage(page, `${(await createTestBooking(await createTestBusiness(server))).managementUrl}/move`);

  await pressButton(page, '09:00');

  await expect(page.getByRole('button', { name: 'Move to Tue 8 Jun 09:00' })).toBeInViewport({ ratio: 1 });
});

test('states that the deposit is at stake before a move to within the cutoff', async ({ page, server }) => {
  await openPage(page, `${(await createPaidBooking(await createDepositBusiness(server))).managementUrl}/move`);

  await pressButton(page, 'Previous week');
  await pressButton(page, '14:00');

  await expect(page.getByText(/Free cancellation ended on Mon 31 May 14:00.*keeps the €5.00 deposit/)).toBeVisible();
});

test('offers the phone number instead of a move after the deadline', async ({ page, server }) => {
  const booking = await createTestBooking(await createTestBusiness(server), { start: '2027-06-01T10:00' });

  await openPage(page, `${booking.managementUrl}/move`);

  await expect(page.getByRole('main')).toContainText(/can't be moved online.*Call 030 123 4567/);
});

test('downloads the calendar file', async ({ page, server }) => {
  await openPage(page, (await createTestBooking(await createTestBusiness(server))).managementUrl);
  const download = page.waitForEvent('download');

  await followLink(page, 'Add to calendar');

  expect((await download).suggestedFilename()).toMatch(/\.ics$/);
});

test('keeps the token out of search engines and Referer headers', async ({ page, server }) => {
  const booking = await createTestBooking(await createTestBusiness(server));

  const response = await page.goto(booking.managementUrl);

  expect(response.headers()).toMatchObject({ 'x-robots-tag': 'noindex', 'referrer-policy': 'no-referrer' });
});
