import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '@salon/api/client';
import { LOCALE_PARAMETER } from '@salon/api/page-data';
import { selectLocale, type Locale } from '@salon/domain/locale';
import type { FastifyRequest } from 'fastify';
import type { ServerConfig } from '../../config';

const LOCALE_COOKIE_PATTERN = new RegExp(`(?:^|; )${LOCALE_PARAMETER}=(\\w+)`);

export interface PageRequest {
  /** Reads the public API in this process, so a page embeds only what that API validates and reveals. */
  api: ApiClient;
  /** `null` on the base host. */
  slug: string | null;
  /** Empty unless the path has one. */
  token: string;
  query: Partial<Record<string, string>>;
  locale: Locale;
}

export function parsePageRequest(request: FastifyRequest, { publicUrl }: ServerConfig): PageRequest {
  const query = Object.fromEntries(new URL(publicUrl + request.url).searchParams);
  const { token = '' } = request.params as { token?: string };
  const { cookie = '', 'accept-language': acceptLanguage = '' } = request.headers;
  const languageTags = [
    query[LOCALE_PARAMETER] ?? '',
    LOCALE_COOKIE_PATTERN.exec(cookie)?.[1] ?? '',
    // Browsers list the languages in order of preference, so the weights add nothing.
    ...acceptLanguage.split(/[\s,;]+/),
  ];

  return {
    api: createInProcessApi(request),
    slug: parseHostSlug(request.hostname.toLowerCase(), new URL(publicUrl).hostname),
    token,
    query,
    locale: selectLocale(languageTags),
  };
}

function parseHostSlug(hostname: string, baseHostname: string): string | null {
  const suffix = `.${baseHostname}`;
  return hostname.endsWith(suffix) && hostname !== `www${suffix}` ? hostname.slice(0, -suffix.length) : null;
}

function createInProcessApi({ server, host, ip }: FastifyRequest): ApiClient {
  return createApiClient({
    baseUrl: 'http://localhost',
    createIdempotencyKey: randomUUID,
    async fetch(input) {
      const { body, statusCode } = await server.inject({
        url: new Request(input).url,
        headers: { host },
        remoteAddress: ip,
      });
      return new Response(body, { status: statusCode, headers: { 'content-type': 'application/json' } });
    },
  });
}
