import type { ApiClient } from '@salon/api/client';
import type { RouteRequest } from '@salon/api/contract';
import { convertNotFoundToNull } from '@salon/api/errors';
import type { Booking } from '@salon/api/routes/bookings';
import type { Availability, PublicBusiness } from '@salon/api/routes/public-business';
import type { PublicWaitlistEntry } from '@salon/api/routes/waitlist';
import type { DatePage } from '@salon/domain/date-pages';
import { SECOND_MS } from '@salon/domain/duration';
import type { QueryClient, QueryKey, UseQueryOptions } from '@tanstack/react-query';

type AvailabilityRequest = RouteRequest<'GET /api/public/businesses/:slug/availability'>;

// Other people's bookings change this data, and a guest receives no change events.
const staleTime = 10 * SECOND_MS;

export function getBusinessQueryOptions(api: ApiClient, slug: string): UseQueryOptions<PublicBusiness> {
  return {
    queryKey: ['public-business', slug],
    queryFn: () => fetchBusiness(api, slug),
    staleTime,
  };
}

/** The phone app opens an old link or QR code itself, so it has to follow a slug change as a browser would. */
async function fetchBusiness(api: ApiClient, slug: string): Promise<PublicBusiness> {
  const params = { slug };
  const business = await api.request('GET /api/public/businesses/:slug', { params }).catch(convertNotFoundToNull);
  if (business) return business;

  const redirect = await api.request('GET /api/public/slug-redirects/:slug', { params });
  return api.request('GET /api/public/businesses/:slug', { params: { slug: redirect.slug } });
}

export function getAvailabilityQueryOptions(
  api: ApiClient,
  request: AvailabilityRequest,
): UseQueryOptions<Availability> {
  return {
    queryKey: ['public-availability', request],
    queryFn: () => api.request('GET /api/public/businesses/:slug/availability', request),
    staleTime,
  };
}

export function getMoveAvailabilityQueryOptions(
  api: ApiClient,
  managementToken: string,
  query: DatePage,
): UseQueryOptions<Availability> {
  const request = { params: { managementToken }, query };
  return {
    queryKey: ['public-availability', request],
    queryFn: () => api.request('GET /api/public/bookings/:managementToken/availability', request),
    staleTime,
  };
}

export function getBookingQueryOptions(api: ApiClient, managementToken: string): UseQueryOptions<Booking> {
  return {
    queryKey: getBookingQueryKey(managementToken),
    queryFn: () => api.request('GET /api/public/bookings/:managementToken', { params: { managementToken } }),
    staleTime,
  };
}

/** The data is `null` once the entry has ended. */
export function getWaitlistEntryQueryOptions(
  api: ApiClient,
  token: string,
): UseQueryOptions<PublicWaitlistEntry | null> {
  return {
    queryKey: ['public-waitlist', token],
    queryFn: () => api.request('GET /api/public/waitlist/:token', { params: { token } }).catch(convertNotFoundToNull),
    staleTime,
  };
}

/** Stores the result of a write. A refetch in flight can be older than the write, and would overwrite it. */
export async function replaceQueryData(queryClient: QueryClient, queryKey: QueryKey, data: unknown): Promise<void> {
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, data);
}

/** Stores the response of a write, and refreshes the lists that it affects. */
export function storeBooking(queryClient: QueryClient, booking: Booking): void {
  queryClient.setQueryData(getBookingQueryKey(booking.managementToken), booking);
  invalidateBookings(queryClient);
  resetAvailability(queryClient);
}

export function invalidateBookings(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: ['bookings'] });
}

/** Discards the cached slots, so that a time that is known to be taken does not show during the refetch. */
export function resetAvailability(queryClient: QueryClient): void {
  void queryClient.resetQueries({ queryKey: ['public-availability'] });
}

export function getBookingQueryKey(managementToken: string): string[] {
  return ['bookings', managementToken];
}
