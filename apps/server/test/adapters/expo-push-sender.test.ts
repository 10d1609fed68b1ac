import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { Pool } from 'undici';
import { expect, onTestFinished, test } from 'vitest';
import { createExpoPushSender } from '../../src/adapters/expo-push-sender';
import { createLogger } from '../../src/logger';

const MESSAGE = {
  to: 'ExponentPushToken[device]',
  title: 'New booking',
  body: "Men's cut Tue 8 Jun 10:00",
  data: { screen: 'appointment_detail', appointmentId: 'appointment' },
};

function createErrorResult(error) {
  return { status: 'error', message: `${MESSAGE.to} failed`, details: { error } };
}

/** The SDK has no base URL option, so it gets a connection pool that is bound to a loopback stub. */
async function createSenderWithStub(respond) {
  const requestBodies = [];
  const stub = createServer(async (request, response) => {
    const body = await json(request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request);
    requestBodies.push(body);
    const { statusCode = 200, ...result } = respond(body);
    response.writeHead(statusCode).end(JSON.stringify(result));
  });
  await once(stub.listen(0, '127.0.0.1'), 'listening');

  const httpAgent = new Pool(`http://127.0.0.1:${stub.address().port}`);
  onTestFinished(async () => {
    await httpAgent.close();
    stub.close();
  });
  return { sender: createExpoPushSender({ logger: createLogger('silent'), httpAgent }), requestBodies };
}

test("sends a message at high priority on the app's Android channel", async () => {
  const { sender, requestBodies } = await createSenderWithStub(() => ({ data: [{ status: 'ok', id: 'receipt' }] }));

  await sender.sendPushes([MESSAGE]);

  expect(requestBodies).toEqual([[{ ...MESSAGE, channelId: 'appointments', priority: 'high', sound: 'default' }]]);
});

test('sends at most 100 messages per request, and returns the tickets in order', async () => {
  const { sender, requestBodies } = await createSenderWithStub((messages) => ({
    data: messages.map(({ to }) => ({ status: 'ok', id: to })),
  }));
  const pushTokens = Array.from({ length: 101 }, (_, index) => `ExponentPushToken[${index}]`);

  const tickets = await sender.sendPushes(pushTokens.map((to) => ({ ...MESSAGE, to })));

  expect(requestBodies.map(({ length }) => length).sort()).toEqual([1, 100]);
  expect(tickets).toEqual(pushTokens.map((receiptId) => ({ status: 'accepted', receiptId })));
});

test('distinguishes an unregistered token from another error in a ticket', async () => {
  const { sender } = await createSenderWithStub(() => ({
    data: ['DeviceNotRegistered', 'MessageTooBig'].map(createErrorResult),
  }));

  expect(await sender.sendPushes([MESSAGE, MESSAGE])).toEqual([{ status: 'unregistered' }, { status: 'failed' }]);
});

test('returns the outcome of each receipt that is ready', async () => {
  const data = {
    first: { status: 'ok' },
    second: createErrorResult('DeviceNotRegistered'),
    third: createErrorResult('ProviderError'),
  };
  const { sender } = await createSenderWithStub(() => ({ data }));

  const receipts = await sender.getReceipts(['first', 'second', 'third', 'fourth']);

  expect(Object.fromEntries(receipts)).toEqual({ first: 'delivered', second: 'unregistered', third: 'failed' });
});

test("rejects with the error code and without the service's text", async () => {
  const { sender } = await createSenderWithStub(() => ({
    statusCode: 500,
    errors: [{ code: 'INTERNAL', message: MESSAGE.to }],
  }));

  await expect(sender.sendPushes([MESSAGE])).rejects.toMatchObject({
    message: 'Expo push request failed (code: INTERNAL, statusCode: 500)',
  });
});
