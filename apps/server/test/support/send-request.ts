import { randomUUID } from 'node:crypto';
import { parseRouteKey } from '@salon/api/route-definition';

/** Sends a request once, without the typed client's retries. A string `body` is sent as it is. */
export async function sendRequest(server, routeKey, { params = {}, query, body, file, accessToken, remoteAddress }) {
  const { method, path } = parseRouteKey(routeKey);
  const headers = { 'idempotency-key': randomUUID() };
  if (accessToken) headers.authorization = `Bearer ${accessToken}`;
  if (body !== undefined) headers['content-type'] = 'application/json';
  if (file) headers['content-type'] = 'application/octet-stream';

  const url = path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name] ?? randomUUID()));
  const response = await server.app.inject({
    method,
    url,
    query,
    headers,
    body: file ? Buffer.from(file) : body,
    remoteAddress,
  });

  const error = response.statusCode >= 400 ? response.json().error : undefined;
  return { status: response.statusCode, text: response.body, error };
}
