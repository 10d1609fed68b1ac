import { ApiError } from '@salon/api/errors';
import type { PreloadedData } from '@salon/api/page-data';
import { getAvailabilityPage } from '@salon/domain/date-pages';
import type { PageRequest } from './page-request';

/** Resolves to `null` if the page does not exist. */
export type PageLoader = (request: PageRequest) => Promise<PreloadedData | null>;

export function loadStaticPage(): Promise<PreloadedData> {
  return Promise.resolve({});
}

export async function loadIndexPage(request: PageRequest): Promise<PreloadedData | null> {
  return request.slug === null ? {} : loadBusinessPage(request);
}

export async function loadBusinessPage({ api, slug }: PageRequest): Promise<PreloadedData | null> {
  if (slug === null) return null;
  const business = await api.request('GET /api/public/businesses/:slug', { params: { slug } }).catch(ignoreClientError);
  return business && { business };
}

export async function loadPickTimePage(pageRequest: PageRequest): Promise<PreloadedData | null> {
  const business = (await loadBusinessPage(pageRequest))?.business;
  if (!business) return null;

  const { serviceIds = '', staffId, date } = pageRequest.query;
  const request = {
    params: { slug: business.slug },
    query: { serviceIds, staffId, ...getAvailabilityPage(business, date) },
  };
  // If the link is outdated, the screen explains that.
  const response = await pageRequest.api
    .request('GET /api/public/businesses/:slug/availability', request)
    .catch(ignoreClientError);
  return response ? { business, availability: { request, response } } : { business };
}

export async function loadAppointmentPage({ api, token }: PageRequest): Promise<PreloadedData | null> {
  const booking = await api
    .request('GET /api/public/bookings/:managementToken', { params: { managementToken: token } })
    .catch(ignoreClientError);
  return booking && { booking };
}

export async function loadWaitlistPage({ api, token }: PageRequest): Promise<PreloadedData> {
  const entry = await api.request('GET /api/public/waitlist/:token', { params: { token } }).catch(ignoreClientError);
  return { waitlist: { token, entry } };
}

function ignoreClientError(error: unknown): null {
  if (error instanceof ApiError && error.status < 500 && error.code !== 'rate_limited') return null;
  throw error;
}
