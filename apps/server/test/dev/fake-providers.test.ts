import { expect, onTestFinished, test } from 'vitest';
import { findFreePort } from '../../dev/find-free-port';
import { startDevServer } from '../../dev/start-dev-server';
import { createTestBooking, createTestBusiness } from '../support/factories';
import { createDepositBusiness, getBooking, payCheckout } from '../support/payment-factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

/** Simulates a phone's request in process, without a socket. */
function injectLanRequest(url) {
  return server.app.inject({ url, remoteAddress: '192.168.1.30', headers: { host: '192.168.1.20:3000' } });
}

test('gives a phone on the LAN a checkout on the address that it uses', async () => {
  const { managementToken } = await createTestBooking(await createDepositBusiness(server));

  const checkoutUrl = new URL((await injectLanRequest(`/api/public/bookings/${managementToken}`)).json().checkoutUrl);

  expect(checkoutUrl.origin).toBe('http://192.168.1.20:3000');
  expect((await injectLanRequest(checkoutUrl.pathname)).body).toContain('Pay now');
});

test('shows a service name as text on the checkout page', async () => {
  const business = await createDepositBusiness(server, { service: { name: '<b>Knippen</b>' } });
  const { checkoutUrl } = await createTestBooking(business);

  const response = await fetch(checkoutUrl);

  expect(await response.text()).toContain('&lt;b&gt;Knippen&lt;/b&gt;');
});

test('shares a checkout with another server on the same database', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createTestBooking(business);
  const { databaseUrl, logger } = server;
  const otherServer = await startDevServer({ databaseUrl, logger, host: 'localhost', port: await findFreePort() });
  onTestFinished(otherServer.close);

  await payCheckout(booking.checkoutUrl.replace(server.url, otherServer.url));

  expect((await getBooking(business, booking)).appointment.status).toBe('confirmed');
});

test('puts a business on Pro through the script route', async () => {
  const business = await createTestBusiness(server);

  await fetch(`${server.url}/dev/api/businesses/${business.id}/upgrade`, { method: 'POST' });

  expect((await business.api.request('GET /api/subscription', {})).plan).toBe('pro');
});
