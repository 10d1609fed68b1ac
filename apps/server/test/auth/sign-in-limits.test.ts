import { HOUR_MS } from '@salon/domain/duration';
import { expect, test } from 'vitest';
import { createUniqueEmail } from '../support/factories';
import { startTestServer } from '../support/test-server';
import { createSignInCode, requestCode, submitCode, submitWrongCodes } from './sign-in-requests';

const server = await startTestServer();

function requestCodes(email, requestCount) {
  return Promise.all(Array.from({ length: requestCount }, () => requestCode(server, email)));
}

function countRateLimited(responses) {
  return responses.filter(({ error }) => error?.code === 'rate_limited').length;
}

test('sends 5 codes an hour per address and IP', async () => {
  const email = createUniqueEmail();

  const responses = await requestCodes(email, 7);

  expect(countRateLimited(responses)).toBe(2);
  expect(server.inbox.listEmails(email)).toHaveLength(5);
});

test('sends 20 codes an hour per address from different IPs', async () => {
  const email = createUniqueEmail();

  const responses = await Promise.all(
    Array.from({ length: 22 }, (_, index) => requestCode(server, email, `192.0.2.${index}`)),
  );

  expect(countRateLimited(responses)).toBe(2);
  expect(server.inbox.listEmails(email)).toHaveLength(20);
});

test('sends codes again an hour after the limit was reached', async () => {
  const email = createUniqueEmail();
  await requestCodes(email, 5);

  server.clock.advanceTime(HOUR_MS);

  expect((await requestCode(server, email)).status).toBe(204);
});

test('does not count the codes that the mail server refused', async () => {
  const email = createUniqueEmail();
  server.inbox.isAcceptingEmail = false;
  await requestCodes(email, 5);
  server.inbox.isAcceptingEmail = true;

  await requestCodes(email, 6);

  expect(server.inbox.listEmails(email)).toHaveLength(5);
});

test('allows 30 failed attempts a day per address', async () => {
  const responses = await submitWrongCodes(server, await createSignInCode(server), 32);

  expect(countRateLimited(responses)).toBe(2);
});

test.each([
  { elapsedHours: 23, expectedStatus: 429 },
  { elapsedHours: 24, expectedStatus: 200 },
])(
  'answers $expectedStatus to a new code $elapsedHours hours after 30 failures',
  async ({ elapsedHours, expectedStatus }) => {
    const previous = await createSignInCode(server);
    await submitWrongCodes(server, previous, 30);
    server.clock.advanceTime(elapsedHours * HOUR_MS);

    const { status } = await submitCode(server, await createSignInCode(server, previous.email));

    expect(status).toBe(expectedStatus);
  },
);
