// The screenshot script also imports this file, so it has type annotations.
import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '@salon/api/client';

interface Server {
  url: string;
}

interface Email {
  to: string;
  subject: string;
  text: string;
}

export function createTestApi(server: Server, accessToken?: string): ApiClient {
  const api = createApiClient({ baseUrl: server.url, fetch, createIdempotencyKey: randomUUID });
  return { request: (routeKey, request) => api.request<typeof routeKey>(routeKey, { accessToken, ...request }) };
}

export async function listEmails(server: Server, recipient: string): Promise<Email[]> {
  const response = await fetch(`${server.url}/dev/api/emails?to=${encodeURIComponent(recipient)}`);
  return (await response.json()) as Email[];
}

/** Returns the code in the newest sign-in e-mail to `email`. */
export async function readSignInCode(server: Server, email: string): Promise<string> {
  const emails = await listEmails(server, email);
  const code = emails.map(({ subject }) => /^\d{6}/.exec(subject)?.[0]).findLast(Boolean);
  if (!code) throw new Error(`The inbox has no sign-in code for ${email}`);
  return code;
}
