import { on, once } from 'node:events';
import { CHANGE_EVENTS_PATH, UNAUTHENTICATED_CLOSE_CODE } from '@salon/api/change-events';
import { MINUTE_MS } from '@salon/domain/duration';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { runDueJobs } from '../../dev/run-due-jobs';
import { publishChange } from '../../src/change-events/publish-change';
import { runBusinessTransaction } from '../../src/context';
import { createTestBooking, createTestBusiness, createTestService, signInUser } from '../support/factories';
import {
  changeSubscription,
  connectPayouts,
  setProviderBehavior,
  submitHostedPage,
  upgradeToPro,
} from '../support/payment-factories';
import { startServerProcess } from '../support/server-process';
import { createTestApi } from '../support/test-api';
import { startTestServer } from '../support/test-server';

const TRY_AGAIN_CLOSE_CODE = 1013;

const server = await startTestServer();

async function openSocket(firstMessage) {
  const socket = new WebSocket(`${server.url}${CHANGE_EVENTS_PATH}`);
  onTestFinished(() => socket.terminate());
  const messages = on(socket, 'message');
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(firstMessage);

  async function readMessage() {
    const [data] = (await messages.next()).value;
    return JSON.parse(data);
  }
  return { readMessage, closeCode };
}

function openUserSocket({ session }) {
  return openSocket(JSON.stringify({ accessToken: session.accessToken }));
}

async function subscribeToChanges(business) {
  const socket = await openUserSocket(business);
  expect(await socket.readMessage()).toEqual({ type: 'ready' });
  return socket;
}

test('delivers a booking that another server process handled', async () => {
  const otherServer = await startServerProcess(server.databaseUrl);
  onTestFinished(otherServer.stop);
  const business = await createTestBusiness(server);
  const socket = await subscribeToChanges(business);

  const { appointment } = await createTestBooking({ ...business, guestApi: createTestApi(otherServer) });

  expect(await socket.readMessage()).toEqual({ type: 'changed', resource: 'calendar', id: appointment.id });
});

test("does not deliver another business's changes", async () => {
  const business = await createTestBusiness(server);
  const socket = await subscribeToChanges(business);

  await createTestBooking(await createTestBusiness(server));
  await business.api.request('PATCH /api/business', { body: { name: 'Nieuwe naam' } });

  expect(await socket.readMessage()).toEqual({ type: 'changed', resource: 'business' });
});

test('does not deliver a change that was rolled back', async () => {
  const business = await createTestBusiness(server);
  const socket = await subscribeToChanges(business);

  const write = runBusinessTransaction(server, business.id, async (context) => {
    await publishChange(context, { resource: 'calendar' });
    throw new Error('Simulated failure');
  });
  await expect(write).rejects.toThrow('Simulated failure');
  await createTestService(business);

  expect(await socket.readMessage()).toEqual({ type: 'changed', resource: 'services' });
});

async function disconnectPayoutsWithoutWebhook(business) {
  await connectPayouts(business);
  await setProviderBehavior(server, business, { isWithholdingEvents: true });
  const { dashboardUrl } = await business.api.request('GET /api/payout-account', {});
  await submitHostedPage(dashboardUrl, 'disconnect');
}

test.each([
  { resource: 'subscription', arrange: upgradeToPro },
  { resource: 'payout account', arrange: connectPayouts },
  { resource: 'disconnected payout account', arrange: disconnectPayoutsWithoutWebhook },
])('delivers nothing for a poll of an unchanged $resource', async ({ arrange }) => {
  const business = await createTestBusiness(server);
  await arrange(business);
  await runDueJobs(server);
  const socket = await subscribeToChanges(business);

  await runDueJobs(server);
  await business.api.request('PATCH /api/business', { body: { name: 'Nieuwe naam' } });

  expect(await socket.readMessage()).toEqual({ type: 'changed', resource: 'business' });
});

test.each(['renew', 'fail-renewal', 'cancel-at-period-end', 'cancel'])(
  'delivers the subscription change %s',
  async (action) => {
    const business = await createTestBusiness(server);
    await upgradeToPro(business);
    const socket = await subscribeToChanges(business);
    server.clock.advanceTime(MINUTE_MS);

    await changeSubscription(business, action);

    expect(await socket.readMessage()).toEqual({ type: 'changed', resource: 'subscription' });
  },
);

test.each(['not JSON', '{}', '{"accessToken":"invalid"}'])(
  'closes a socket whose first message is %s',
  async (text) => {
    const socket = await openSocket(text);

    expect(await socket.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
  },
);

test('refuses a user without a business', async () => {
  const socket = await openUserSocket(await signInUser(server));

  expect(await socket.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test('refuses an expired access token', async () => {
  const business = await createTestBusiness(server);
  server.clock.advanceTime(15 * MINUTE_MS);

  const socket = await openUserSocket(business);

  expect(await socket.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test('closes a socket at the first change after its access token expired', async () => {
  const business = await createTestBusiness(server);
  const socket = await subscribeToChanges(business);
  server.clock.advanceTime(15 * MINUTE_MS);

  await createTestBooking(business);

  expect(await socket.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test('closes a socket when its session signs out', async () => {
  const business = await createTestBusiness(server);
  const socket = await subscribeToChanges(business);

  await business.api.request('POST /api/auth/sign-out', { body: { refreshToken: business.session.refreshToken } });

  expect(await socket.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test("keeps a socket open when the owner's other device signs out", async () => {
  const business = await createTestBusiness(server);
  const socket = await subscribeToChanges(business);
  const { api, session } = await signInUser(server, business.ownerEmail);

  await api.request('POST /api/auth/sign-out', { body: { refreshToken: session.refreshToken } });
  await createTestService(business);

  expect(await socket.readMessage()).toEqual({ type: 'changed', resource: 'services' });
});

/** Terminates the server's LISTEN connection, and returns the close code of a socket that was subscribed. */
async function interruptSubscription(business) {
  const socket = await subscribeToChanges(business);
  await server.pool.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'",
  );
  return socket.closeCode;
}

test('closes its sockets when the LISTEN connection is lost', async () => {
  const business = await createTestBusiness(server);

  expect(await interruptSubscription(business)).toBe(TRY_AGAIN_CLOSE_CODE);
});

test('delivers to a socket that reconnects after the LISTEN connection was lost', async () => {
  const business = await createTestBusiness(server);
  await interruptSubscription(business);
  const socket = await subscribeToChanges(business);

  await createTestService(business);

  expect(await socket.readMessage()).toEqual({ type: 'changed', resource: 'services' });
});
