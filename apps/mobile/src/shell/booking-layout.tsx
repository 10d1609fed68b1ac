import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { PhoneBookingProvider } from '../features/booking/phone-booking-provider';
import { getClosableCardOptions } from './stack-options';

/** The booking screens, which need neither a role nor an account. */
export function BookingLayout(): ReactNode {
  return (
    <PhoneBookingProvider>
      <Stack screenOptions={getClosableCardOptions} />
    </PhoneBookingProvider>
  );
}
