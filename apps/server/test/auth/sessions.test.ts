import { DAY_MS, MINUTE_MS } from '@salon/domain/duration';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { signInUser } from '../support/factories';
import { listDatabaseRows } from '../support/list-database-rows';
import { createTestApi } from '../support/test-api';
import { startTestServer } from '../support/test-server';

const UNAUTHENTICATED = { code: 'unauthenticated' };

const server = await startTestServer();

function refreshSession({ refreshToken, user }) {
  return createTestApi(server).request('POST /api/auth/refresh', { body: { refreshToken, userId: user.id } });
}

function signOut({ refreshToken }) {
  return createTestApi(server).request('POST /api/auth/sign-out', { body: { refreshToken } });
}

function getUser({ accessToken }) {
  return createTestApi(server, accessToken).request('GET /api/me', {});
}

describe('access token', () => {
  test('expires after 15 minutes', async () => {
    const { session } = await signInUser(server);

    server.clock.advanceTime(14 * MINUTE_MS);
    await expect(getUser(session)).resolves.toEqual(session.user);

    server.clock.advanceTime(MINUTE_MS);
    await expect(getUser(session)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('is refused with the signature of another key', async () => {
    const { session } = await signInUser(server);
    const accessToken = await new SignJWT(decodeJwt(session.accessToken))
      .setProtectedHeader({ alg: 'HS256' })
      .sign(Buffer.alloc(32));

    await expect(getUser({ accessToken })).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('is refused without a signature', async () => {
    const { session } = await signInUser(server);
    const accessToken = new UnsecuredJWT(decodeJwt(session.accessToken)).encode();

    await expect(getUser({ accessToken })).rejects.toMatchObject(UNAUTHENTICATED);
  });
});

describe('refresh token', () => {
  test('is exchanged for a working access token and a new refresh token', async () => {
    const { session } = await signInUser(server);
    server.clock.advanceTime(DAY_MS);

    const successor = await refreshSession(session);

    expect(successor.refreshToken).not.toBe(session.refreshToken);
    expect(await getUser(successor)).toEqual(session.user);
  });

  test('is not stored in plain text', async () => {
    const { session } = await signInUser(server);

    const storedText = (await listDatabaseRows(server)).join();

    expect(storedText).not.toContain(session.refreshToken);
    expect(storedText).not.toContain(Buffer.from(session.refreshToken).toString('hex'));
  });

  test('works again when its response was lost', async () => {
    const { session } = await signInUser(server);
    await refreshSession(session);

    const successor = await refreshSession(session);

    await expect(refreshSession(successor)).resolves.toMatchObject({ user: session.user });
  });

  test('revokes the session when it is reused after its successor', async () => {
    const { session } = await signInUser(server);
    const latest = await refreshSession(await refreshSession(session));

    await expect(refreshSession(session)).rejects.toMatchObject(UNAUTHENTICATED);

    await expect(refreshSession(latest)).rejects.toMatchObject(UNAUTHENTICATED);
    await expect(getUser(latest)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('expires after 90 days', async () => {
    const { session } = await signInUser(server);

    server.clock.advanceTime(90 * DAY_MS);

    await expect(refreshSession(session)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('extends the session by 90 days on each use', async () => {
    const { session } = await signInUser(server);
    server.clock.advanceTime(89 * DAY_MS);
    const successor = await refreshSession(session);

    server.clock.advanceTime(89 * DAY_MS);

    await expect(refreshSession(successor)).resolves.toMatchObject({ user: session.user });
  });

  test('of a deleted account is refused with account_deleted', async () => {
    const { api, session } = await signInUser(server);

    await api.request('DELETE /api/me', {});

    await expect(refreshSession(session)).rejects.toMatchObject({ code: 'account_deleted', status: 401 });
  });
});

describe('sign-out', () => {
  test('revokes both tokens at once', async () => {
    const { session } = await signInUser(server);

    await signOut(session);

    await expect(getUser(session)).rejects.toMatchObject(UNAUTHENTICATED);
    await expect(refreshSession(session)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test("keeps the user's other devices signed in", async () => {
    const phone = await signInUser(server);
    const tablet = await signInUser(server, phone.email);

    await signOut(phone.session);

    await expect(getUser(tablet.session)).resolves.toMatchObject({ email: phone.email });
  });
});
