import { MINUTE_MS } from '@salon/domain/duration';
import { expect, test } from 'vitest';
import { createUniqueEmail, signInUser } from '../support/factories';
import { listDatabaseRows } from '../support/list-database-rows';
import { sendRequest } from '../support/send-request';
import { startTestServer } from '../support/test-server';
import { createSignInCode, requestCode, submitCode, submitWrongCodes } from './sign-in-requests';

const server = await startTestServer();

test('creates an account without a role on the first sign-in', async () => {
  const { email, session } = await signInUser(server);

  expect(session.user).toMatchObject({ email, role: null, businessId: null, locale: 'nl' });
});

test('finds the same account for an address in another case and with spaces', async () => {
  const first = await signInUser(server, 'sanne@example.com');

  const second = await signInUser(server, ' Sanne@Example.COM ');

  expect(second.session.user.id).toBe(first.session.user.id);
});

test.each([
  { locale: 'nl', expectedSubject: /^\d{6} is je inlogcode/ },
  { locale: 'en', expectedSubject: /^\d{6} is your/ },
])('e-mails a six-digit code in locale $locale', async ({ locale, expectedSubject }) => {
  const email = createUniqueEmail();

  await sendRequest(server, 'POST /api/auth/codes', { body: { email, locale } });

  expect(server.inbox.listEmails(email)).toMatchObject([{ subject: expect.stringMatching(expectedSubject) }]);
});

test('does not reveal whether an account exists', async () => {
  const { email } = await signInUser(server);

  expect(await requestCode(server, email)).toEqual(await requestCode(server, createUniqueEmail()));
});

test('stores neither the code nor the address in plain text', async () => {
  const { email, code } = await createSignInCode(server);

  const storedText = (await listDatabaseRows(server)).join();

  expect(storedText).not.toContain(email);
  expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|${Buffer.from(code).toString('hex')}`));
});

test('accepts a code that is typed with a space', async () => {
  const { email, code } = await createSignInCode(server);

  const { status } = await submitCode(server, { email, code: `${code.slice(0, 3)} ${code.slice(3)}` });

  expect(status).toBe(200);
});

test('accepts a code once, also under concurrent requests', async () => {
  const credentials = await createSignInCode(server);

  const responses = await Promise.all([1, 2, 3].map(() => submitCode(server, credentials)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test("refuses another address's code", async () => {
  const { code } = await createSignInCode(server);

  const { error } = await submitCode(server, { email: createUniqueEmail(), code });

  expect(error.code).toBe('invalid_code');
});

test('refuses a code that a newer one has replaced', async () => {
  const previous = await createSignInCode(server);
  await requestCode(server, previous.email);

  expect((await submitCode(server, previous)).error.code).toBe('invalid_code');
});

test.each([
  { ageMinutes: 9, expectedStatus: 200 },
  { ageMinutes: 10, expectedStatus: 400 },
])('answers $expectedStatus to a code that is $ageMinutes minutes old', async ({ ageMinutes, expectedStatus }) => {
  const credentials = await createSignInCode(server);

  server.clock.advanceTime(ageMinutes * MINUTE_MS);

  expect((await submitCode(server, credentials)).status).toBe(expectedStatus);
});

test.each([
  { attemptCount: 4, expectedStatus: 200 },
  { attemptCount: 5, expectedStatus: 400 },
])(
  'answers $expectedStatus to the right code after $attemptCount wrong ones',
  async ({ attemptCount, expectedStatus }) => {
    const credentials = await createSignInCode(server);

    await submitWrongCodes(server, credentials, attemptCount);

    expect((await submitCode(server, credentials)).status).toBe(expectedStatus);
  },
);

test('answers provider_unavailable while the mail server is down', async () => {
  server.inbox.isAcceptingEmail = false;
  const { error } = await requestCode(server, createUniqueEmail());
  server.inbox.isAcceptingEmail = true;

  expect(error.code).toBe('provider_unavailable');
});
