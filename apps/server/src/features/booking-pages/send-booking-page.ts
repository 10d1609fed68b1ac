import { createLocaleCookie, LOCALE_PARAMETER, type PageData, type PreloadedData } from '@salon/api/page-data';
import type { FastifyReply } from 'fastify';
import type { ServerContext } from '../../context';
import { getBookingPageUrl } from '../../public-urls';
import { findCurrentSlug } from '../public-business/find-current-slug';
import type { PageLoader } from './page-loaders';
import { parsePageRequest } from './page-request';

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'cache-control': 'no-store',
  // A page's URL can contain a token.
  'referrer-policy': 'no-referrer',
  'content-security-policy': [
    // React's streaming renderer and react-native-web write inline scripts and styles, and Expo passes them no nonce.
    "default-src 'self' 'unsafe-inline'",
    "script-src-attr 'none'",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; '),
};

export async function sendBookingPage(
  { config, database, pageRenderer }: ServerContext,
  reply: FastifyReply,
  loadPage: PageLoader,
): Promise<FastifyReply> {
  const { url } = reply.request;
  const pageRequest = parsePageRequest(reply.request, config);
  const { slug, token, query, locale } = pageRequest;

  let result: PreloadedData & Pick<PageData, 'statusCode'>;
  try {
    const preloadedData = await loadPage(pageRequest);
    result = { ...preloadedData, statusCode: preloadedData ? 200 : 404 };
  } catch (error) {
    reply.log.error({ err: error }, 'Loading the page data failed');
    result = { statusCode: 503 };
  }

  const currentSlug = result.statusCode === 404 && slug && (await findCurrentSlug(database, slug));
  if (currentSlug) return reply.redirect(getBookingPageUrl(config, currentSlug) + url, 302);

  const document = await pageRenderer.renderPage(url, { ...result, locale, slug, homeUrl: config.publicUrl });
  if (token || query.rebookingToken) reply.header('x-robots-tag', 'noindex');
  if (query[LOCALE_PARAMETER]) reply.header('set-cookie', createLocaleCookie(locale, config.publicUrl));
  return reply.code(result.statusCode).headers(PAGE_HEADERS).send(document);
}
