import { createFetch, FetchError } from 'ofetch';
// Importing a value from the contract would add arktype to the booking page's entry bundle.
import type { RouteKey, RouteRequest, RouteResponse } from './contract';
import { ApiError, NetworkError, type ErrorResponse } from './errors';
import { FILE_CONTENT_TYPE, parseRouteKey } from './route-definition';

const REQUEST_TIMEOUT_MS = 15_000;
// The largest file takes 160 seconds at 500 kbit/s.
const UPLOAD_TIMEOUT_MS = 180_000;
const RETRY_COUNT = 2;
const FIRST_RETRY_DELAY_MS = 250;
// ofetch treats a network error as status 500.
const RETRY_STATUS_CODES = [408, 500, 502, 504];

export interface ApiClientOptions {
  baseUrl: string;
  fetch: typeof fetch;
  createIdempotencyKey: () => string;
}

export interface RequestOptions {
  accessToken?: string;
  /** Set it to repeat a write across calls. By default each call gets a new key, which its retries share. */
  idempotencyKey?: string;
}

export interface ApiClient {
  request<Key extends RouteKey>(
    routeKey: Key,
    request: RouteRequest<Key> & RequestOptions,
  ): Promise<RouteResponse<Key>>;
}

interface UntypedRequest extends RequestOptions {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: Record<string, unknown>;
  file?: Uint8Array;
}

/** Creates a client whose requests reject with `ApiError` or `NetworkError`. */
export function createApiClient({ baseUrl, fetch, createIdempotencyKey }: ApiClientOptions): ApiClient {
  const fetchJson = createFetch({ fetch }).create({
    baseURL: baseUrl,
    retry: RETRY_COUNT,
    retryStatusCodes: RETRY_STATUS_CODES,
    retryDelay: ({ options }) => FIRST_RETRY_DELAY_MS * 2 ** (RETRY_COUNT - Number(options.retry)),
    // ofetch passes an attempt's abort signal on to its retry, which would then have no timeout of its own.
    onRequest: ({ options }) => {
      options.signal = undefined;
    },
  });

  return {
    async request<Key extends RouteKey>(routeKey: Key, request: RouteRequest<Key> & RequestOptions) {
      const { params = {}, query, body, file, accessToken, idempotencyKey } = request as UntypedRequest;
      const { method, path } = parseRouteKey(routeKey);
      const url = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));

      const headers: Record<string, string> = {};
      if (accessToken) headers.authorization = `Bearer ${accessToken}`;
      if (method !== 'GET') headers['idempotency-key'] = idempotencyKey ?? createIdempotencyKey();
      if (file) headers['content-type'] = FILE_CONTENT_TYPE;
      const timeout = file ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;

      try {
        const response = await fetchJson<RouteResponse<Key>>(url, {
          method,
          headers,
          query,
          body: file ?? body,
          timeout,
        });
        // A captive portal or a proxy can answer 200 with its own page, which must not count as a successful write.
        if (typeof response === 'string') throw new TypeError('The response body is not JSON');
        return response;
      } catch (error) {
        throw toClientError(routeKey, error);
      }
    },
  };
}

function toClientError(routeKey: RouteKey, cause: unknown): ApiError | NetworkError {
  const response = cause instanceof FetchError ? (cause.data as Partial<ErrorResponse> | undefined) : undefined;
  return response?.error?.code
    ? new ApiError(response.error.code, response.error.message, response.error.fields)
    : new NetworkError(`${routeKey} received no response from the API`, { cause });
}
