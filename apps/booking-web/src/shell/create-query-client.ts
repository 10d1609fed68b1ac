import type { ApiClient } from '@salon/api/client';
import type { PreloadedData } from '@salon/api/page-data';
import {
  getAvailabilityQueryOptions,
  getBookingQueryOptions,
  getBusinessQueryOptions,
  getWaitlistEntryQueryOptions,
} from '@salon/booking/queries';
import { QueryClient } from '@tanstack/react-query';

/** Creates a cache that starts with the responses that the server preloaded. */
export function createQueryClient(
  api: ApiClient,
  { business, availability, booking, waitlist }: PreloadedData,
): QueryClient {
  const queryClient = new QueryClient({
    // The API client already retries, and a write without a connection fails at once.
    defaultOptions: { queries: { retry: false }, mutations: { networkMode: 'always' } },
  });

  if (business) queryClient.setQueryData(getBusinessQueryOptions(api, business.slug).queryKey, business);
  if (booking) queryClient.setQueryData(getBookingQueryOptions(api, booking.managementToken).queryKey, booking);
  if (waitlist) queryClient.setQueryData(getWaitlistEntryQueryOptions(api, waitlist.token).queryKey, waitlist.entry);
  if (availability) {
    queryClient.setQueryData(getAvailabilityQueryOptions(api, availability.request).queryKey, availability.response);
  }
  return queryClient;
}
