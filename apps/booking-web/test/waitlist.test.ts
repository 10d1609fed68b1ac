import { expect } from '@playwright/test';
import { createTestBooking, createTestBusiness, createTestStaffMember } from '@salon/server/test/factories';
import { cancelBooking } from '@salon/server/test/payment-factories';
import { joinWaitlist } from '@salon/server/test/waitlist-factories';
import {
  fillContactDetails,
  followLink,
  getMainHeading,
  getSlotLinks,
  openPage,
  openPickTime,
  pressButton,
} from './support/client-actions';
import { test } from './support/fixtures';

/** Creates a business whose only slot on Tuesday 8 June is booked. */
async function createFullDay(server) {
  const business = await createTestBusiness(server, { openingHours: [{ weekday: 2, start: '10:00', end: '10:30' }] });
  return { business, booking: await createTestBooking(business) };
}

async function listEntries(business) {
  return (await business.api.request('GET /api/waitlist', { query: { from: '2027-06-08', to: '2027-06-08' } })).items;
}

test('joins the waitlist from a full day', async ({ page, server }) => {
  const { business } = await createFullDay(server);
  await openPickTime(page, business);

  await followLink(page, 'Join the waitlist');
  await fillContactDetails(page);
  await pressButton(page, 'Join the waitlist');

  await expect(getMainHeading(page)).toHaveText("You're on the waitlist");
  expect(await listEntries(business)).toMatchObject([{ name: 'Fleur Bakker' }]);
});

test('offers no waitlist on a closed day', async ({ page, server }) => {
  const { business } = await createFullDay(server);

  await openPickTime(page, business, '2027-06-09');

  await expect(page.getByText('The salon is closed.')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Join the waitlist' })).toBeHidden();
});

test("offers no waitlist on the chosen staff member's day off", async ({ page, server }) => {
  const business = await createTestBusiness(server);
  await createTestStaffMember(business, { name: 'Noor', workingHours: [] });
  await openPickTime(page, business);

  await followLink(page, 'Noor');

  await expect(page.getByText('No free times on this day')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Join the waitlist' })).toBeHidden();
});

test('leaves the waitlist through its link', async ({ page, server }) => {
  const { business } = await createFullDay(server);
  await openPage(page, (await joinWaitlist(business)).waitlistUrl);

  await pressButton(page, 'Leave the waitlist');

  await expect(getMainHeading(page)).toHaveText("You're no longer on the waitlist");
  expect(await listEntries(business)).toEqual([]);
});

test('leads back to the free times after leaving the waitlist', async ({ page, server }) => {
  const { business } = await createFullDay(server);
  await openPage(page, (await joinWaitlist(business)).waitlistUrl);
  await pressButton(page, 'Leave the waitlist');
  await expect(getMainHeading(page)).toHaveText("You're no longer on the waitlist");

  await followLink(page, 'View free times');

  await expect(getMainHeading(page)).toHaveText('Pick a time');
});

test("shows the freed slot at the entry's booking link", async ({ page, server }) => {
  const { business, booking } = await createFullDay(server);
  const entry = await joinWaitlist(business);
  await cancelBooking(business, booking);

  await openPage(page, entry.pickTimeUrl);

  await expect(page.getByRole('heading', { name: 'Tuesday 8 June' })).toBeVisible();
  await expect(getSlotLinks(page)).toHaveText(['10:00']);
});
