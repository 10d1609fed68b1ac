import { useLingui } from '@lingui/react/macro';
import { Card } from '@salon/ui/components/card';
import { Text } from '@salon/ui/components/text';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useBookingContext } from '../booking-provider';
import { BookingSummary } from '../components/booking-summary';
import { MapLink, PhoneLink } from '../components/contact-links';
import { QueryScreen } from '../components/query-screen';
import { AppointmentActions } from './appointment-actions';
import { PaymentRows } from './payment-rows';
import { StatusHeader } from './status-header';
import { usePolledBooking } from './use-polled-booking';

/** The Booked screen, the page to which a payment returns, and the page behind the link in the client's e-mails. */
export function AppointmentScreen(): ReactNode {
  const { token: managementToken, outcome } = useLocalSearchParams<{ token: string; outcome?: 'moved' }>();
  const { t } = useLingui();
  const { ScreenContainer } = useBookingContext();
  const { query, hasPollingTimedOut, restartPolling } = usePolledBooking(managementToken);

  return (
    <QueryScreen query={query} title={t`Your appointment`} notFoundTitle={t`Appointment not found`}>
      {(booking) => (
        <ScreenContainer title={t`Your appointment`} hasOwnHeading>
          <StatusHeader booking={booking} hasPollingTimedOut={hasPollingTimedOut} isJustMoved={outcome === 'moved'} />
          <BookingSummary {...booking.appointment}>
            <PaymentRows appointment={booking.appointment} />
          </BookingSummary>
          <AppointmentActions
            booking={booking}
            hasPollingTimedOut={hasPollingTimedOut}
            restartPolling={restartPolling}
          />
          <Card>
            <Text isStrong headingLevel={2}>
              {booking.business.name}
            </Text>
            <MapLink addressText={booking.business.addressText} />
            <PhoneLink business={booking.business} />
          </Card>
        </ScreenContainer>
      )}
    </QueryScreen>
  );
}
