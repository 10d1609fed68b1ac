import type { Booking } from '@salon/api/routes/bookings';
import type { ServerContext } from '../../context';
import { listBookings } from '../bookings/read-bookings';
import { isAccountAppointment } from './account-access';

export async function listAccountBookings(context: ServerContext, email: string): Promise<Booking[]> {
  const bookings = await listBookings(context, () => isAccountAppointment(email));
  // To its client, a hold that ended unpaid never was an appointment.
  return bookings.filter(({ appointment }) => appointment.paymentStatus !== 'failed');
}
