import { expect, test } from 'vitest';
import {
  createBusinessFields,
  createTestBooking,
  createTestBusiness,
  getPublicBusiness,
  listSlotTimes,
  signInUser,
} from '../support/factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

function updateBusiness({ api }, body) {
  return api.request('PATCH /api/business', { body });
}

test('creates an unpublished business with the default booking rules', async () => {
  const { api } = await signInUser(server);

  const business = await api.request('POST /api/business', { body: createBusinessFields({ published: undefined }) });

  expect(business).toMatchObject({
    published: false,
    payoutReady: false,
    timezone: 'Europe/Amsterdam',
    minNoticeMinutes: 60,
    cancelCutoffHours: 24,
    bookingHorizonDays: 60,
    slotStepMinutes: 15,
  });
});

test('gives the user who creates a business the owner role', async () => {
  const business = await createTestBusiness(server);

  expect(await business.api.request('GET /api/me', {})).toMatchObject({ role: 'owner', businessId: business.id });
});

test('refuses a second business for one owner', async () => {
  const { api } = await createTestBusiness(server);

  const creation = api.request('POST /api/business', { body: createBusinessFields() });

  await expect(creation).rejects.toMatchObject({ code: 'business_exists' });
});

test('keeps the fields that an edit leaves out', async () => {
  const business = await createTestBusiness(server, { description: 'Aan de gracht' });
  const original = await business.api.request('GET /api/business', {});

  expect(await updateBusiness(business, { name: 'Nieuwe naam' })).toEqual({ ...original, name: 'Nieuwe naam' });
});

test('ignores the fields that only the server sets', async () => {
  const business = await createTestBusiness(server);
  const { session } = await signInUser(server);

  const result = await updateBusiness(business, { payoutReady: true, ownerId: session.user.id });

  expect(result).toMatchObject({ payoutReady: false, ownerId: business.ownerId });
});

test('replaces the opening hours and returns them in order', async () => {
  const business = await createTestBusiness(server);
  const morning = { weekday: 2, start: '09:00', end: '12:00' };
  const evening = { weekday: 2, start: '18:00', end: '24:00' };

  const { openingHours } = await updateBusiness(business, { openingHours: [evening, morning] });

  expect(openingHours).toEqual([morning, evening]);
});

test.each([
  { fault: 'reversed', range: { start: '17:00', end: '13:00' } },
  { fault: 'overlapping', range: { start: '11:00', end: '17:00' } },
])('refuses $fault opening hours', async ({ range }) => {
  const business = await createTestBusiness(server);
  const openingHours = [
    { weekday: 2, start: '09:00', end: '12:00' },
    { weekday: 2, ...range },
  ];

  await expect(updateBusiness(business, { openingHours })).rejects.toHaveProperty('fields.openingHours');
});

test("keeps the owner's account out of the public page", async () => {
  const business = await createTestBusiness(server);

  const pageText = JSON.stringify(await getPublicBusiness(business));

  expect(pageText).not.toContain(business.ownerId);
  expect(pageText).not.toContain(business.ownerEmail);
});

test.each([
  { resource: 'the page', sendPublicRequest: getPublicBusiness },
  { resource: 'the availability', sendPublicRequest: listSlotTimes },
  { resource: 'a booking', sendPublicRequest: createTestBooking },
])('answers not_found for $resource of an unpublished business', async ({ sendPublicRequest }) => {
  const business = await createTestBusiness(server, { published: false });

  await expect(sendPublicRequest(business)).rejects.toMatchObject({ code: 'not_found' });
});
