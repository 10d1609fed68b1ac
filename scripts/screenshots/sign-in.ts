import type { Session } from '@salon/api/routes/auth';
import type { Locale } from '@salon/domain/locale';
import { createTestApi, readSignInCode } from '@salon/server/test/test-api';

// An address gets only five codes an hour, so each account signs in once.
const refreshTokenByAccount = new Map<string, string>();

/** Returns a session for `email`, with the account's language set to `locale`. */
export async function signIn(serverUrl: string, email: string, locale: Locale): Promise<Session> {
  const server = { url: serverUrl };
  const accountKey = `${serverUrl} ${email}`;
  const refreshToken = refreshTokenByAccount.get(accountKey);
  const session = refreshToken
    ? await createTestApi(server).request('POST /api/auth/refresh', { body: { refreshToken } })
    : await signInWithCode(server, email, locale);
  refreshTokenByAccount.set(accountKey, session.refreshToken);

  const user = await createTestApi(server, session.accessToken).request('PATCH /api/me', { body: { locale } });
  return { ...session, user };
}

async function signInWithCode(server: { url: string }, email: string, locale: Locale): Promise<Session> {
  const api = createTestApi(server);
  await api.request('POST /api/auth/codes', { body: { email, locale } });
  return api.request('POST /api/auth/sessions', { body: { email, code: await readSignInCode(server, email) } });
}
