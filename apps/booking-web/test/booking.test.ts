import { expect } from '@playwright/test';
import {
  createTestBooking,
  createTestBusiness,
  createTestClient,
  listAppointments,
  setServerTime,
} from '@salon/server/test/factories';
import { changeSubscription, upgradeToPro } from '@salon/server/test/payment-factories';
import {
  fillConfirmForm,
  fillContactDetails,
  followLink,
  getMainHeading,
  getSlotLinks,
  openPage,
  openPickTime,
  pressButton,
  swipeHorizontally,
} from './support/client-actions';
import { test } from './support/fixtures';

test('books in three taps and three fields', async ({ page, server }) => {
  const business = await createTestBusiness(server);
  await openPage(page, business.bookingPageUrl);

  await followLink(page, "Men's cut");
  await followLink(page, '10:00');
  await fillContactDetails(page);
  await pressButton(page, 'Book with obligation to pay');

  await expect(getMainHeading(page)).toHaveText("You're booked");
  expect(await listAppointments(business, '2027-06-01')).toMatchObject([
    { start: '2027-06-01T10:00:00+02:00', status: 'confirmed' },
  ]);
});

test('acceptance check 4: a Monday from 09:00 to 12:00 offers 09:00 to 11:30', async ({ page, server }) => {
  const business = await createTestBusiness(server, { openingHours: [{ weekday: 1, start: '09:00', end: '12:00' }] });
  await openPage(page, business.bookingPageUrl);

  await followLink(page, "Men's cut");

  await expect(page.getByRole('heading', { name: 'Monday 7 June' })).toBeVisible();
  await expect(getSlotLinks(page)).toHaveText(
    '09:00 09:15 09:30 09:45 10:00 10:15 10:30 10:45 11:00 11:15 11:30'.split(' '),
  );
});

test('acceptance check 5: a booked time does not appear', async ({ page, server }) => {
  const business = await createTestBusiness(server, { openingHours: [{ weekday: 2, start: '09:30', end: '11:00' }] });
  await createTestBooking(business, { start: '2027-06-08T10:00' });

  await openPickTime(page, business);

  await expect(getSlotLinks(page)).toHaveText(['09:30', '10:30']);
});

test('acceptance check 5: the client who loses a race returns to Pick Time', async ({ page, server }) => {
  const business = await createTestBusiness(server);
  await fillConfirmForm(page, business);
  await createTestBooking(business, { start: '2027-06-08T10:00' });

  await pressButton(page, 'Book with obligation to pay');

  await expect(page.getByRole('alert')).toHaveText('That time was just taken');
  await expect(page.getByRole('link', { name: '10:30' })).toBeVisible();
  await expect(page.getByRole('link', { name: '10:00' })).toBeHidden();
});

test('keeps what was typed when the slot was taken', async ({ page, server }) => {
  const business = await createTestBusiness(server);
  await fillConfirmForm(page, business);
  await createTestBooking(business, { start: '2027-06-08T10:00' });
  await pressButton(page, 'Book with obligation to pay');

  await followLink(page, '11:00');

  await expect(page.getByLabel('Your name')).toHaveValue('Fleur Bakker');
  await expect(page.getByLabel('Phone number')).toHaveValue('06 1234 5678');
});

test('acceptance check 6: a deposit without a payout account is not bookable online', async ({ page, server }) => {
  const business = await createTestBusiness(server, { service: { depositType: 'percent', depositValue: 20 } });

  await openPage(page, business.bookingPageUrl);

  await expect(page.getByText('Not bookable online')).toBeVisible();
  await expect(page.getByRole('link', { name: "Men's cut" })).toBeHidden();
});

test('shows an error beside an invalid field and focuses it', async ({ page, server }) => {
  await fillConfirmForm(page, await createTestBusiness(server));
  await page.getByLabel('Phone number').fill('0612');

  await pressButton(page, 'Book with obligation to pay');

  await expect(page.getByRole('alert')).toHaveText('Enter a phone number with 9 to 15 digits');
  await expect(page.getByLabel('Phone number')).toBeFocused();
});

test('translates a field error after a language switch', async ({ page, server }) => {
  await fillConfirmForm(page, await createTestBusiness(server));
  await page.getByLabel('Phone number').fill('0612');
  await pressButton(page, 'Book with obligation to pay');

  await followLink(page, 'Nederlands');

  await expect(page.getByRole('alert')).toHaveText('Vul een telefoonnummer van 9 tot 15 cijfers in');
});

test('books once when the client submits again after a lost response', async ({ page, server }) => {
  const business = await createTestBusiness(server);
  await fillConfirmForm(page, business);
  await page.route('**/bookings', async (route) => {
    await route.fetch({ url: `${server.url}/api/public/businesses/${business.slug}/bookings` });
    await route.abort();
  });
  await pressButton(page, 'Book with obligation to pay');
  await expect(page.getByRole('alert')).toHaveText('No connection, try again');
  await page.unrouteAll();

  await pressButton(page, 'Book with obligation to pay');

  await expect(getMainHeading(page)).toHaveText("You're booked");
  expect(await listAppointments(business)).toHaveLength(1);
});

test('returns to the chosen day with the back button', async ({ page, server }) => {
  await openPickTime(page, await createTestBusiness(server));
  await followLink(page, 'Thursday 10 June');
  await followLink(page, '10:00');
  await expect(page).toHaveURL(/confirm/);

  await page.goBack();

  await expect(page.getByRole('link', { name: 'Thursday 10 June, selected' })).toBeVisible();
});

test('pages to the last day of the booking horizon', async ({ page, server }) => {
  await openPickTime(page, await createTestBusiness(server), '2027-07-26');

  await followLink(page, 'Next week');
  await followLink(page, 'Saturday 31 July');

  await expect(getSlotLinks(page)).toHaveCount(31);
  await expect(page.getByLabel('Next week')).toBeDisabled();
});

test.describe('on a touch screen that is 320 points wide', () => {
  test.use({ hasTouch: true, viewport: { width: 320, height: 640 } });

  test('a swipe to the left on the days shows the next week', async ({ page, server }) => {
    await openPickTime(page, await createTestBusiness(server));

    await swipeHorizontally(page.getByRole('link', { name: 'Friday 11 June' }), -100);

    await expect(page.getByRole('link', { name: 'Tuesday 15 June, selected' })).toBeVisible();
  });

  test('a day is 44 points wide', async ({ page, server }) => {
    await openPickTime(page, await createTestBusiness(server));

    expect(await page.getByRole('link', { name: 'Tuesday 8 June' }).boundingBox()).toMatchObject({ x: 6, width: 44 });
  });
});

test('preselects the first free day across a month end', async ({ page, server }) => {
  const openingHours = [2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '09:00', end: '17:00' }));
  const business = await createTestBusiness(server, { openingHours });
  await setServerTime(server, '2027-01-31T12:00');
  await openPage(page, business.bookingPageUrl);

  await followLink(page, "Men's cut");

  await expect(page.getByRole('link', { name: 'Tuesday 2 February, selected' })).toBeVisible();
});

test.describe('on a device in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('shows and stores Amsterdam time', async ({ page, server }) => {
    const business = await createTestBusiness(server, { openingHours: [{ weekday: 2, start: '08:00', end: '17:00' }] });
    await openPickTime(page, business);

    await followLink(page, '08:30');
    await expect(page.getByRole('main')).toContainText(/Tuesday 8 June\s*08:30.*until Mon 7 Jun 08:30/);
    await fillContactDetails(page);
    await pressButton(page, 'Book with obligation to pay');

    await expect(page.getByRole('main')).toContainText(/You're booked.*Tuesday 8 June\s*08:30/);
    expect(await listAppointments(business)).toMatchObject([{ start: '2027-06-08T08:30:00+02:00' }]);
  });
});

test('shows the phone number instead of times while online booking is paused', async ({ page, server }) => {
  const business = await createTestBusiness(server);
  await upgradeToPro(business);
  await changeSubscription(business, 'fail-renewal');

  await openPickTime(page, business);

  await expect(page.getByRole('link', { name: 'Call 030 123 4567' })).toHaveAttribute('href', 'tel:+31301234567');
  await expect(getSlotLinks(page)).toHaveCount(0);
});

test('shows a blocked client a neutral message with the phone number', async ({ page, server }) => {
  const business = await createTestBusiness(server);
  const { id } = await createTestClient(business, { email: 'fleur@example.com' });
  await business.api.request('PATCH /api/clients/:id', { params: { id }, body: { blocked: true } });
  await fillConfirmForm(page, business);

  await pressButton(page, 'Book with obligation to pay');

  await expect(page.getByRole('alert')).toHaveText("Online booking isn't possible right now. Please call the salon.");
  await expect(page.getByRole('link', { name: 'Call 030 123 4567' })).toBeVisible();
});

test('explains a link to a deleted service', async ({ page, server }) => {
  const business = await createTestBusiness(server);
  await business.api.request('DELETE /api/services/:id', { params: { id: business.service.id } });

  await openPickTime(page, business);

  await expect(page.getByText('This service can no longer be booked online.')).toBeVisible();
});

test('sends a Confirm link with a malformed start to Pick Time', async ({ page, server }) => {
  const business = await createTestBusiness(server);

  await page.goto(`${business.bookingPageUrl}/confirm?serviceIds=${business.service.id}&start=tomorrow`);

  await expect(getMainHeading(page)).toHaveText('Pick a time');
});
