// Creates test data over HTTP only, so the suites of all three apps share it. `server` is any object with a `url`.
import { randomInt, randomUUID } from 'node:crypto';
import { createTestApi, readSignInCode } from './test-api';

/** Tuesday 1 June 2027, Amsterdam time. */
export const DEFAULT_TEST_TIME = '2027-06-01T08:00';

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

export function createUniquePhone() {
  return `+3161${randomInt(1_000_000, 10_000_000)}`;
}

export function createUniqueSlug() {
  return `salon-${randomUUID().slice(0, 8)}`;
}

/** Stops the server's clock at `now` and runs the jobs that are then due. */
export async function setServerTime(server, now) {
  const response = await fetch(`${server.url}/dev/api/clock`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ now }),
  });
  if (!response.ok) throw new Error(`Setting the clock to ${now} failed: ${await response.text()}`);
}

/** Returns the session and an `api` that sends its access token. Sign in again after advancing the clock. */
export async function signInUser(server, email = createUniqueEmail()) {
  const guestApi = createTestApi(server);
  await guestApi.request('POST /api/auth/codes', { body: { email } });
  const code = await readSignInCode(server, email);
  const session = await guestApi.request('POST /api/auth/sessions', { body: { email, code } });
  return { email, session, api: createTestApi(server, session.accessToken) };
}

export function createBusinessFields(overrides = {}) {
  return {
    name: 'Knip Studio',
    slug: createUniqueSlug(),
    addressText: 'Oudegracht 12, Utrecht',
    phone: '030 123 4567',
    openingHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '09:00', end: '17:00' })),
    published: true,
    ...overrides,
  };
}

/** Creates a published business, open daily 09:00–17:00, with one 30-minute service at €25. `api` is its owner's. */
export async function createTestBusiness(server, { service: serviceOverrides = {}, ...overrides } = {}) {
  const { api, email, session } = await signInUser(server);
  const business = await api.request('POST /api/business', { body: createBusinessFields(overrides) });
  const service = await createTestService({ api }, serviceOverrides);
  const user = await api.request('PATCH /api/me', { body: { locale: 'en' } });
  return {
    ...business,
    service,
    api,
    guestApi: createTestApi(server),
    ownerEmail: email,
    session: { ...session, user },
  };
}

export function createTestService(business, overrides = {}) {
  return business.api.request('POST /api/services', {
    body: { name: "Men's cut", durationMin: 30, priceCents: 2500, ...overrides },
  });
}

export function createBookingFields(business, overrides = {}) {
  return {
    serviceIds: [business.service.id],
    start: '2027-06-08T10:00',
    name: 'Sanne de Vries',
    phone: createUniquePhone(),
    email: createUniqueEmail(),
    ...overrides,
  };
}

/** Books online as a guest. */
export function createTestBooking(business, overrides = {}) {
  return business.guestApi.request('POST /api/public/businesses/:slug/bookings', {
    params: { slug: business.slug },
    body: createBookingFields(business, overrides),
  });
}

/** Books as the owner. */
export function createTestAppointment(business, overrides = {}) {
  return business.api.request('POST /api/appointments', {
    body: { serviceIds: [business.service.id], start: '2027-06-08T10:00', ...overrides },
  });
}

/** Books as the owner: three times, every 4 weeks. */
export function createTestSeries(business, overrides = {}) {
  const body = { serviceIds: [business.service.id], start: '2027-06-08T10:00', intervalWeeks: 4, occurrenceCount: 3 };
  return business.api.request('POST /api/appointment-series', { body: { ...body, ...overrides } });
}

export async function createTestClient(business, { stampCount = 0, ...overrides } = {}) {
  const client = await business.api.request('POST /api/clients', {
    body: { name: 'Sanne de Vries', phone: createUniquePhone(), email: createUniqueEmail(), ...overrides },
  });
  if (stampCount === 0) return client;

  return business.api.request('POST /api/clients/:id/adjust-stamps', {
    params: { id: client.id },
    body: { stampDelta: stampCount },
  });
}

export function getClient(business, clientId) {
  return business.api.request('GET /api/clients/:id', { params: { id: clientId } });
}

export function createTestStaffMember(business, overrides = {}) {
  return business.api.request('POST /api/staff', { body: { name: 'Noor', ...overrides } });
}

export function createTestTimeBlock(business, overrides = {}) {
  return business.api.request('POST /api/time-blocks', {
    body: { start: '2027-06-08T12:00', end: '2027-06-08T13:00', ...overrides },
  });
}

export function setTestDateHours(business, date, hours) {
  return business.api.request('POST /api/date-hours', { body: { date, hours } });
}

export async function listAppointments(business, date = '2027-06-08') {
  const { appointments } = await business.api.request('GET /api/calendar', { query: { from: date, to: date } });
  return appointments;
}

/** Lists the available start times on `date` as `HH:MM`. */
export async function listSlotTimes(business, date = '2027-06-08', queryOverrides = {}) {
  const { days } = await business.guestApi.request('GET /api/public/businesses/:slug/availability', {
    params: { slug: business.slug },
    query: { serviceIds: business.service.id, from: date, to: date, ...queryOverrides },
  });
  return days[0].slots.map((start) => start.slice(11, 16));
}

export function getPublicBusiness({ guestApi, slug }) {
  return guestApi.request('GET /api/public/businesses/:slug', { params: { slug } });
}
