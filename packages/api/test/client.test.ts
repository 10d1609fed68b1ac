import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createApiClient } from '../src/client';
import { ApiError, NetworkError } from '../src/errors';

const NAME_CHANGE = { body: { name: 'Sanne' } };

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

/** Skips the retry delays and timeouts, and returns the response or the error. */
async function sendRequest(fetch, routeKey, request) {
  const api = createApiClient({ baseUrl: 'http://localhost', fetch, createIdempotencyKey: randomUUID });
  const result = api.request(routeKey, request).catch((error) => error);
  await vi.runAllTimersAsync();
  return result;
}

function createFetchMock(body = { id: 'user' }, status = 200) {
  return vi.fn(async () => Response.json(body, { status }));
}

function listHeaderValues(fetch, headerName) {
  return fetch.mock.calls.map(([, { headers }]) => headers.get(headerName));
}

function waitForAbort(_url, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

describe('requests', () => {
  test('encodes params and query in the URL', async () => {
    const fetch = createFetchMock();

    await sendRequest(fetch, 'GET /api/public/businesses/:slug/availability', {
      params: { slug: 'a/b?c' },
      query: { serviceIds: 'a&b' },
    });

    expect(fetch.mock.calls[0][0]).toBe(
      'http://localhost/api/public/businesses/a%2Fb%3Fc/availability?serviceIds=a%26b',
    );
  });

  test('sends the access token as a bearer token', async () => {
    const fetch = createFetchMock();

    await sendRequest(fetch, 'GET /api/me', { accessToken: 'token' });

    expect(listHeaderValues(fetch, 'authorization')).toEqual(['Bearer token']);
  });

  test('resolves a 204 response', async () => {
    const fetch = async () => new Response(null, { status: 204 });

    expect(await sendRequest(fetch, 'DELETE /api/services/:id', { params: { id: 'service' } })).toBeUndefined();
  });
});

describe('idempotency keys', () => {
  test('shares one key between the retries of a write', async () => {
    const fetch = createFetchMock().mockRejectedValueOnce(new TypeError('Network request failed'));

    await sendRequest(fetch, 'PATCH /api/me', NAME_CHANGE);

    const keys = listHeaderValues(fetch, 'idempotency-key');
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('gives each write its own key', async () => {
    const fetch = createFetchMock();

    await sendRequest(fetch, 'PATCH /api/me', NAME_CHANGE);
    await sendRequest(fetch, 'PATCH /api/me', NAME_CHANGE);

    expect(new Set(listHeaderValues(fetch, 'idempotency-key')).size).toBe(2);
  });

  test("uses the caller's key", async () => {
    const fetch = createFetchMock();

    await sendRequest(fetch, 'PATCH /api/me', { ...NAME_CHANGE, idempotencyKey: 'queued-write' });

    expect(listHeaderValues(fetch, 'idempotency-key')).toEqual(['queued-write']);
  });
});

describe('retries', () => {
  test.each([408, 500, 502, 504])('retries status %i twice', async (status) => {
    const fetch = createFetchMock({}, status);

    await sendRequest(fetch, 'PATCH /api/me', NAME_CHANGE);

    expect(fetch).toHaveBeenCalledTimes(3);
  });

  test.each([400, 401, 409, 429, 503])('does not retry status %i', async (status) => {
    const fetch = createFetchMock({}, status);

    await sendRequest(fetch, 'PATCH /api/me', NAME_CHANGE);

    expect(fetch).toHaveBeenCalledTimes(1);
  });

  test('retries after a timeout', async () => {
    const fetch = createFetchMock({ id: 'user' }).mockImplementationOnce(waitForAbort);

    expect(await sendRequest(fetch, 'GET /api/me', {})).toEqual({ id: 'user' });
  });

  test('does not abort an upload that takes two minutes', async () => {
    const fetch = vi.fn((url, init) => {
      const slowResponse = new Promise((resolve) => setTimeout(resolve, 120_000, Response.json({ newClientCount: 1 })));
      return Promise.race([slowResponse, waitForAbort(url, init)]);
    });

    const result = await sendRequest(fetch, 'POST /api/client-imports', { file: new Uint8Array(1), query: {} });

    expect(result).toEqual({ newClientCount: 1 });
  });

  test('gives each retry its own timeout', async () => {
    const fetch = vi.fn(waitForAbort);

    expect(await sendRequest(fetch, 'GET /api/me', {})).toBeInstanceOf(NetworkError);
    expect(fetch).toHaveBeenCalledTimes(3);
  });
});

describe('errors', () => {
  test('maps an error response to ApiError', async () => {
    const error = { code: 'validation_failed', message: 'name must be a string', fields: { name: 'must be a string' } };

    const result = await sendRequest(createFetchMock({ error }, 400), 'PATCH /api/me', NAME_CHANGE);

    expect(result).toBeInstanceOf(ApiError);
    expect(result).toMatchObject({ ...error, status: 400 });
  });

  test('maps a failed connection to NetworkError', async () => {
    const fetch = vi.fn().mockRejectedValue(new TypeError('Network request failed'));

    expect(await sendRequest(fetch, 'GET /api/me', {})).toBeInstanceOf(NetworkError);
  });

  test.each([
    { source: "a proxy's error page", status: 502 },
    { source: "a Wi-Fi network's sign-in page", status: 200 },
  ])('maps $source to NetworkError', async ({ status }) => {
    const fetch = async () => new Response('<html></html>', { status, headers: { 'content-type': 'text/html' } });

    expect(await sendRequest(fetch, 'GET /api/me', {})).toBeInstanceOf(NetworkError);
  });
});
