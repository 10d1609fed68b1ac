// A query under the key `bookings` is stored for offline use, and is refreshed after each change to a booking.
import type { LoyaltyCard, VisitedBusiness } from '@salon/api/routes/account';
import type { Booking } from '@salon/api/routes/bookings';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../session/session-context';

export function useBookings(): UseQueryResult<Booking[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['bookings', 'list'],
    queryFn: async () => (await api.request('GET /api/me/bookings', {})).items,
  });
}

export function useLoyaltyCards(): UseQueryResult<LoyaltyCard[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['bookings', 'loyalty-cards'],
    queryFn: async () => (await api.request('GET /api/me/loyalty-cards', {})).items,
  });
}

export function useVisitedBusinesses(): UseQueryResult<VisitedBusiness[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['bookings', 'businesses'],
    queryFn: async () => (await api.request('GET /api/me/businesses', {})).items,
  });
}
