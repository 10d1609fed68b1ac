import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '@salon/api/client';
import type { Session } from '@salon/api/routes/auth';
import type { Locale } from '@salon/domain/locale';

// An address gets only five codes an hour, so each account signs in once.
const refreshTokenByAccount = new Map<string, string>();

export function createSceneApi(serverUrl: string, accessToken?: string): ApiClient {
  const api = createApiClient({ baseUrl: serverUrl, fetch, createIdempotencyKey: randomUUID });
  return { request: (routeKey, request) => api.request<typeof routeKey>(routeKey, { ...request, accessToken }) };
}

/** Returns a session for `email`, with the account's language set to `locale`. */
export async function signIn(serverUrl: string, email: string, locale: Locale): Promise<Session> {
  const accountKey = `${serverUrl} ${email}`;
  const refreshToken = refreshTokenByAccount.get(accountKey);
  const session = refreshToken
    ? await createSceneApi(serverUrl).request('POST /api/auth/refresh', { body: { refreshToken } })
    : await signInWithCode(serverUrl, email, locale);
  refreshTokenByAccount.set(accountKey, session.refreshToken);

  const user = await createSceneApi(serverUrl, session.accessToken).request('PATCH /api/me', { body: { locale } });
  return { ...session, user };
}

async function signInWithCode(serverUrl: string, email: string, locale: Locale): Promise<Session> {
  const api = createSceneApi(serverUrl);
  await api.request('POST /api/auth/codes', { body: { email, locale } });
  return api.request('POST /api/auth/sessions', { body: { email, code: await readSignInCode(serverUrl, email) } });
}

export async function readSignInCode(serverUrl: string, email: string): Promise<string> {
  const response = await fetch(`${serverUrl}/dev/api/emails?to=${encodeURIComponent(email)}`);
  const emails = (await response.json()) as { subject: string }[];
  return emails.map(({ subject }) => /^\d{6}/.exec(subject)?.[0]).findLast(Boolean) ?? '';
}
