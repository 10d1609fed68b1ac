import { expect } from '@playwright/test';
import {
  createTestBusiness,
  createTestService,
  createTestStaffMember,
  listAppointments,
  setTestDateHours,
} from '@salon/server/test/factories';
import {
  fillConfirmForm,
  fillContactDetails,
  followLink,
  getMainHeading,
  openPage,
  openPickTime,
  pressButton,
} from './support/client-actions';
import { test } from './support/fixtures';

async function bookSlot(page, time) {
  await followLink(page, time);
  await fillContactDetails(page);
  await pressButton(page, 'Book with obligation to pay');
  await expect(getMainHeading(page)).toHaveText("You're booked");
}

test('lists a service under its category, with its description and "from" price', async ({ page, server }) => {
  const service = { name: 'Balayage', category: 'Colour', description: 'Includes toner', isFromPrice: true };
  const business = await createTestBusiness(server, { service });

  await openPage(page, business.bookingPageUrl);

  await expect(page.getByRole('heading', { name: 'Colour' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Balayage from €25.00 Includes toner' })).toBeVisible();
});

test('shows the KvK number', async ({ page, server }) => {
  const business = await createTestBusiness(server, { kvkNumber: '12345678' });

  await openPage(page, business.bookingPageUrl);

  await expect(page.getByText('KvK number 12345678')).toBeVisible();
});

test('links to the contact e-mail address', async ({ page, server }) => {
  const business = await createTestBusiness(server, { contactEmail: 'info@example.com' });

  await openPage(page, business.bookingPageUrl);

  await expect(page.getByRole('link', { name: 'info@example.com' })).toHaveAttribute('href', 'mailto:info@example.com');
});

test("shows today's date-specific hours", async ({ page, server }) => {
  const business = await createTestBusiness(server);
  await setTestDateHours(business, '2027-06-01', [{ start: '12:00', end: '15:00' }]);

  await openPage(page, business.bookingPageUrl);

  await expect(page.getByText('Open today 12:00–15:00')).toBeVisible();
});

test('offers no staff choice in a solo salon', async ({ page, server }) => {
  await openPickTime(page, await createTestBusiness(server));

  await expect(page.getByRole('heading')).toHaveText(['Pick a time', 'Tuesday 8 June', 'Morning', 'Afternoon']);
});

test('books with the chosen staff member', async ({ page, server }) => {
  const business = await createTestBusiness(server);
  const staffMember = await createTestStaffMember(business, { name: 'Noor' });
  await openPickTime(page, business);

  await followLink(page, 'Noor');
  await bookSlot(page, '10:00');

  expect(await listAppointments(business)).toMatchObject([{ staffId: staffMember.id }]);
});

test('returns to no preference after choosing a staff member', async ({ page, server }) => {
  const business = await createTestBusiness(server);
  await createTestStaffMember(business, { name: 'Noor' });
  await openPickTime(page, business);
  await followLink(page, 'Noor');

  await followLink(page, /^No preference$/);

  await expect(page.getByRole('link', { name: 'No preference, selected' })).toBeVisible();
  await expect(page).toHaveURL(`${business.bookingPageUrl}/time?serviceIds=${business.service.id}&date=2027-06-08`);
});

test('books two services as one appointment', async ({ page, server }) => {
  const business = await createTestBusiness(server);
  await createTestService(business, { name: 'Beard trim', durationMin: 15, priceCents: 1500 });
  await openPickTime(page, business);

  await pressButton(page, 'Add a service');
  await followLink(page, 'Beard trim');
  await bookSlot(page, '10:00');

  expect(await listAppointments(business)).toMatchObject([{ end: '2027-06-08T10:45:00+02:00', priceCents: 4000 }]);
});

test('books for someone else', async ({ page, server }) => {
  const business = await createTestBusiness(server);
  await fillConfirmForm(page, business);

  await page.getByRole('checkbox', { name: "I'm booking for someone else" }).check();
  await page.getByLabel('Who is the appointment for?').fill('Daan');
  await pressButton(page, 'Book with obligation to pay');

  await expect(page.getByText('for Daan')).toBeVisible();
  expect(await listAppointments(business)).toMatchObject([{ attendeeName: 'Daan' }]);
});
