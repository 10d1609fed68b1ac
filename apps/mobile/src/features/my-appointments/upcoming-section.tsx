import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@salon/api/routes/bookings';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { EmptyState } from '@salon/ui/components/empty-state';
import { Section } from '@salon/ui/components/section';
import { router } from 'expo-router';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactNode } from 'react';
import { PhoneBookingProvider } from '../booking/phone-booking-provider';
import { UpcomingBookingRow } from './booking-rows';
import { NextBookingCard } from './next-booking-card';

export function UpcomingSection({ bookings }: { bookings: Booking[] }): ReactNode {
  const { t } = useLingui();
  const [nextBooking, ...laterBookings] = bookings;

  if (!nextBooking) {
    return (
      <EmptyState
        icon={CalendarHeart}
        title={t`No upcoming appointments`}
        message={t`Everything you book with your e-mail address appears here, also from a salon's web page.`}
      >
        <Button label={t`Book an appointment`} onPress={() => router.navigate('/find-business')} />
      </EmptyState>
    );
  }

  return (
    <Section title={t`Upcoming appointments`}>
      <PhoneBookingProvider>
        <NextBookingCard key={nextBooking.appointment.id} booking={nextBooking} />
        {laterBookings.length > 0 && (
          <ListCard>
            {laterBookings.map((booking) => (
              <UpcomingBookingRow key={booking.appointment.id} booking={booking} />
            ))}
          </ListCard>
        )}
      </PhoneBookingProvider>
    </Section>
  );
}
