// The contract between the server and the booking page that it renders. Like the client, it imports only types.
import type { Locale } from '@salon/domain/locale';
import type { RouteRequest } from './contract';
import type { Booking } from './routes/bookings';
import type { Availability, PublicBusiness } from './routes/public-business';
import type { PublicWaitlistEntry } from './routes/waitlist';

/** The header of the render request that holds the result of `serializePageData`. */
export const PAGE_DATA_HEADER = 'x-page-data';

/** The query parameter that selects a language, and the cookie that keeps it. */
export const LOCALE_PARAMETER = 'lang';

const LOCALE_COOKIE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60;

/** The API responses that a page needs for its first render. */
export interface PreloadedData {
  business?: PublicBusiness;
  availability?: { request: RouteRequest<'GET /api/public/businesses/:slug/availability'>; response: Availability };
  booking?: Booking;
  /** `entry` is `null` once it has ended. */
  waitlist?: { token: string; entry: PublicWaitlistEntry | null };
}

export interface PageData extends PreloadedData {
  locale: Locale;
  /** The origin of the base host. */
  homeUrl: string;
  /** `null` on the base host. */
  slug: string | null;
  statusCode: 200 | 404 | 503;
}

/** Returns JSON that is valid in an HTTP header and in a script element: printable ASCII without `<`. */
export function serializePageData(pageData: PageData): string {
  return JSON.stringify(pageData).replace(
    /[^ -~]|</g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Creates a cookie for the base host and its subdomains, because a payment returns to the base host. */
export function createLocaleCookie(locale: Locale, homeUrl: string): string {
  const { hostname } = new URL(homeUrl);
  // Browsers refuse a domain without a dot, such as `localhost`.
  const domainAttribute = hostname.includes('.') ? `; Domain=${hostname}` : '';
  return `${LOCALE_PARAMETER}=${locale}; Path=/; Max-Age=${LOCALE_COOKIE_MAX_AGE_SECONDS}; SameSite=Lax${domainAttribute}`;
}
