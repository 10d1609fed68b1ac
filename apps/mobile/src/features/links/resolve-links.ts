// Maps the links of the booking page to the app's routes. `baseUrl` is the origin whose subdomains are the salons.
import { findSlugError, normalizeSlug, suggestSlug } from '@salon/domain/slug';
import { getBusinessHref } from './get-business-href';

/** Captures a host name, a path and a query. */
const LINK_PATTERN = /([\w.-]+)(?::\d+)?(\/[\w/-]*)?(\?[\w=&%,-]*\w)?/g;
const TOKEN_PATH_PATTERN = /^\/(appointment|waitlist)\/[\w-]+/;

/** Returns the href for a URL with which the system opens the app. A URL with the app's own scheme needs no change. */
export function resolveSystemUrl(url: string, baseUrl: string): string {
  if (!/^https?:/i.test(url)) return url;
  return findLinkHref(url, baseUrl) ?? url;
}

/** Returns the href for a slug, a salon's name, or text that contains a link. Returns `null` for anything else. */
export function resolveSearchText(text: string, baseUrl: string): string | null {
  const containsLink = /\w[./]\w/.test(text);
  if (containsLink) return findLinkHref(text, baseUrl);

  const slug = [normalizeSlug(text), suggestSlug(text)].find((candidate) => !findSlugError(candidate));
  return slug ? getBusinessHref({ slug }) : null;
}

function findLinkHref(text: string, baseUrl: string): string | null {
  const baseHostname = new URL(baseUrl).hostname;
  // Instagram and Google put the link, percent-encoded, in the query of their own.
  const decodedText = text.replace(/%2F/gi, '/');

  for (const [, rawHostname = '', path = '', query = ''] of decodedText.matchAll(LINK_PATTERN)) {
    const hostname = rawHostname.toLowerCase().replace(/\.+$/, '');
    if (hostname !== baseHostname && !hostname.endsWith(`.${baseHostname}`)) continue;

    const tokenPath = TOKEN_PATH_PATTERN.exec(path)?.[0];
    if (tokenPath) return tokenPath;

    const slug = hostname.slice(0, -`.${baseHostname}`.length).replace(/^www\./, '');
    if (findSlugError(slug)) continue;
    return getBusinessHref({ slug }) + (path === '/time' ? path + query : '');
  }
  return null;
}
