import type { Booking } from '@salon/api/routes/bookings';
import { OPEN_STATUSES } from '@salon/domain/appointment-status';

/** Takes bookings earliest first. `pastBookings` is latest first, and includes every cancelled booking. */
export function groupBookings(
  bookings: Booking[],
  now: Date,
): { upcomingBookings: Booking[]; pastBookings: Booking[] } {
  function isUpcoming({ appointment: { status, end } }: Booking): boolean {
    return OPEN_STATUSES.includes(status) && new Date(end) > now;
  }

  return {
    upcomingBookings: bookings.filter(isUpcoming),
    pastBookings: bookings.filter((booking) => !isUpcoming(booking)).reverse(),
  };
}
