// Like factories.ts, this works over HTTP only. It presses the buttons of the fake providers' hosted pages.
import { createTestBooking, createTestBusiness } from './factories';

/** Presses the button with the value `action` on a hosted page, and returns the path that the page redirects to. */
export async function submitHostedPage(url, action) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: `action=${encodeURIComponent(action)}`,
    redirect: 'manual',
  });
  if (response.status !== 303) throw new Error(`Action "${action}" failed: ${await response.text()}`);
  return response.headers.get('location');
}

export async function connectPayouts(business) {
  const { url } = await business.api.request('POST /api/payout-account/connect', {});
  await submitHostedPage(url, 'finish');
}

export async function upgradeToPro(business) {
  const { url } = await business.api.request('POST /api/subscription/upgrade', {});
  await submitHostedPage(url, 'subscribe');
}

export async function changeSubscription(
  business,
  action: 'renew' | 'fail-renewal' | 'cancel-at-period-end' | 'cancel',
) {
  const { url } = await business.api.request('POST /api/subscription/manage', {});
  await submitHostedPage(url, action);
}

/** Creates a test business with a connected payout account, whose €25 service has a €5 deposit. */
export async function createDepositBusiness(server, { service = {}, ...overrides } = {}) {
  const business = await createTestBusiness(server, {
    ...overrides,
    service: { depositType: 'percent', depositValue: 20, ...service },
  });
  await connectPayouts(business);
  return business;
}

/** Pays a checkout. If it has expired, this is a late payment. */
export function payCheckout(checkoutUrl) {
  return submitHostedPage(checkoutUrl, 'pay');
}

/** Books and pays as a guest, and returns the confirmed booking. */
export async function createPaidBooking(business, overrides = {}) {
  const booking = await createTestBooking(business, overrides);
  await payCheckout(booking.checkoutUrl);
  return getBooking(business, booking);
}

export function getBooking(business, { managementToken }) {
  return business.guestApi.request('GET /api/public/bookings/:managementToken', { params: { managementToken } });
}

/** Cancels as the client. */
export function cancelBooking(business, { managementToken }, body = {}) {
  return business.guestApi.request('POST /api/public/bookings/:managementToken/cancel', {
    params: { managementToken },
    body,
  });
}

/** Lists the start times on 8 June to which the client can move. */
export async function listMoveStarts({ guestApi }, { managementToken }) {
  const { days } = await guestApi.request('GET /api/public/bookings/:managementToken/availability', {
    params: { managementToken },
    query: { from: '2027-06-08', to: '2027-06-08' },
  });
  return days[0].slots;
}

/** Moves as the client. */
export function moveBooking(business, { managementToken }, start) {
  return business.guestApi.request('POST /api/public/bookings/:managementToken/move', {
    params: { managementToken },
    body: { start },
  });
}

/** Makes the fake providers fail, hang, withhold events or fail refunds, for this business only. */
export function setProviderBehavior(server, business, changes) {
  return callScriptRoute('PATCH', `${server.url}/dev/api/businesses/${business.id}/provider-behavior`, changes);
}

export function deliverWithheldEvents(server, business) {
  return callScriptRoute('POST', `${server.url}/dev/api/businesses/${business.id}/deliver-events`, {});
}

async function callScriptRoute(method, url, body) {
  const headers = { 'content-type': 'application/json' };
  const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`${method} ${url} failed: ${await response.text()}`);
}
