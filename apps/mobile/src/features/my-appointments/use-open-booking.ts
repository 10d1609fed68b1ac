import type { Booking } from '@salon/api/routes/bookings';
import { getAppointmentHref } from '@salon/booking/hrefs';
import { getBookingQueryKey } from '@salon/booking/queries';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

/** Returns a function that opens a booking with the list's data, so that its screen also shows offline. */
export function useOpenBooking(booking: Booking): () => void {
  const queryClient = useQueryClient();

  return () => {
    // `updatedAt: 0` marks the data as stale, so the screen still refetches it.
    queryClient.setQueryData(getBookingQueryKey(booking.managementToken), booking, { updatedAt: 0 });
    router.push(getAppointmentHref(booking.managementToken));
  };
}
