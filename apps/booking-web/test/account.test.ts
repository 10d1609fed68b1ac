import { expect } from '@playwright/test';
import {
  createTestBooking,
  createTestBusiness,
  createUniqueEmail,
  listAppointments,
  setServerTime,
} from '@salon/server/test/factories';
import { readSignInCode } from '@salon/server/test/test-api';
import { followLink, getMainHeading, openPage, pressButton } from './support/client-actions';
import { test } from './support/fixtures';

function openDeletionPage(page, server) {
  return openPage(page, `${server.url}/delete-account`);
}

async function verifyEmail(page, server, email) {
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send code');
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(await readSignInCode(server, email));
  await pressButton(page, 'Continue');
}

test("links from a salon's page to what is stored", async ({ page, server }) => {
  const business = await createTestBusiness(server);
  await openPage(page, business.bookingPageUrl);

  await followLink(page, 'Privacy');

  await expect(getMainHeading(page)).toHaveText('What we store');
});

test("deletes a guest's data after the e-mailed code", async ({ page, server }) => {
  const business = await createTestBusiness(server);
  const email = createUniqueEmail();
  await createTestBooking(business, { email });
  await openDeletionPage(page, server);
  await verifyEmail(page, server, email);

  await pressButton(page, 'Delete permanently');

  await expect(getMainHeading(page)).toHaveText('Your account has been deleted');
  expect(await listAppointments(business)).toMatchObject([{ status: 'cancelled', clientId: null, contactEmail: null }]);
});

test('warns an owner that the salon is deleted too', async ({ page, server }) => {
  const business = await createTestBusiness(server);
  await openDeletionPage(page, server);

  await verifyEmail(page, server, business.ownerEmail);

  await expect(page.getByText('Your salon is deleted too')).toBeVisible();
});

test('explains an incomplete e-mail address', async ({ page, server }) => {
  await openDeletionPage(page, server);

  await page.getByLabel('E-mail address').fill('fleur@');
  await pressButton(page, 'Send code');

  await expect(page.getByText('Enter an e-mail address, such as name@example.com')).toBeVisible();
});

test('accepts a new code after the access token has expired', async ({ page, server }) => {
  const email = createUniqueEmail();
  await openDeletionPage(page, server);
  await verifyEmail(page, server, email);
  await page.getByRole('button', { name: 'Delete permanently' }).waitFor();
  await setServerTime(server, '2027-06-01T08:20');
  await pressButton(page, 'Delete permanently');

  await verifyEmail(page, server, email);
  await pressButton(page, 'Delete permanently');

  await expect(getMainHeading(page)).toHaveText('Your account has been deleted');
});
