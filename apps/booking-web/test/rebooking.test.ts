import { expect } from '@playwright/test';
import { createTestBooking, createTestBusiness, listAppointments } from '@salon/server/test/factories';
import {
  fillContactDetails,
  followLink,
  getMainHeading,
  openPage,
  pressButton,
  startRebooking,
} from './support/client-actions';
import { test } from './support/fixtures';

async function submitBooking(page) {
  await pressButton(page, 'Book with obligation to pay');
  await expect(getMainHeading(page)).toHaveText("You're booked");
}

test("opens the same service on the salon's subdomain, and leaves no token in the URL", async ({ page, server }) => {
  const business = await createTestBusiness(server);

  await startRebooking(page, await createTestBooking(business));

  await expect(page).toHaveURL(`${business.bookingPageUrl}/time?serviceIds=${business.service.id}`);
});

test('rebooks without asking for the contact details again', async ({ page, server }) => {
  const business = await createTestBusiness(server);
  await startRebooking(page, await createTestBooking(business, { email: 'sanne@example.com' }));

  await followLink(page, '14:00');
  await submitBooking(page);

  expect(await listAppointments(business, '2027-06-01')).toMatchObject([{ contactEmail: 'sanne@example.com' }]);
});

test('rebooks for the same attendee', async ({ page, server }) => {
  const booking = await createTestBooking(await createTestBusiness(server), { attendeeName: 'Noor' });
  await Promise.all([
    page.waitForResponse(`${booking.business.bookingPageUrl}/api/public/bookings/${booking.managementToken}`),
    startRebooking(page, booking),
  ]);

  await followLink(page, '14:00');

  await expect(page.getByLabel('Who is the appointment for?')).toHaveValue('Noor');
});

test('rebooks with other contact details', async ({ page, server }) => {
  const business = await createTestBusiness(server);
  await startRebooking(page, await createTestBooking(business, { email: 'sanne@example.com' }));
  await followLink(page, '14:00');

  await pressButton(page, 'Use other details');
  await fillContactDetails(page);
  await submitBooking(page);

  expect(await listAppointments(business, '2027-06-01')).toMatchObject([{ contactEmail: 'fleur@example.com' }]);
});

test('validates the other contact details', async ({ page, server }) => {
  await startRebooking(page, await createTestBooking(await createTestBusiness(server)));
  await followLink(page, '14:00');

  await pressButton(page, 'Use other details');
  await pressButton(page, 'Book with obligation to pay');

  await expect(page.getByText('Enter a phone number with 9 to 15 digits')).toBeVisible();
});

test('offers no rebooking while the booking page is unpublished', async ({ page, server }) => {
  const business = await createTestBusiness(server);
  const { managementUrl } = await createTestBooking(business);
  await business.api.request('PATCH /api/business', { body: { published: false } });

  await openPage(page, managementUrl);

  await expect(getMainHeading(page)).toHaveText("You're booked");
  await expect(page.getByRole('link', { name: 'Rebook' })).toBeHidden();
});
