import { useLingui } from '@lingui/react/macro';
import { NetworkError } from '@salon/api/errors';
import type { Booking } from '@salon/api/routes/bookings';
import { getAvailabilityPage } from '@salon/domain/date-pages';
import type { LocalDate } from '@salon/domain/local-date';
import { getDatePart, type DateTimeString } from '@salon/domain/wall-clock';
import { Button } from '@salon/ui/components/button';
import { Notice } from '@salon/ui/components/notice';
import { QueryContent } from '@salon/ui/components/query-content';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useBookingContext, type ScreenContainerProps } from '../booking-provider';
import { CancellationTerms } from '../components/cancellation-terms';
import { PhoneLink } from '../components/contact-links';
import { BookingErrorNotice } from '../components/notices';
import { QueryScreen } from '../components/query-screen';
import { getAppointmentHref } from '../hrefs';
import { getBookingQueryOptions, getMoveAvailabilityQueryOptions, resetAvailability, storeBooking } from '../queries';
import { TimePicker } from '../time-picker/time-picker';

export function MoveScreen(): ReactNode {
  const { token: managementToken } = useLocalSearchParams<{ token: string }>();
  const { t } = useLingui();
  const { api, ScreenContainer } = useBookingContext();
  const query = useQuery(getBookingQueryOptions(api, managementToken));
  const containerProps = {
    title: t`Move appointment`,
    backLink: { label: t`Your appointment`, href: getAppointmentHref(managementToken) },
  };

  return (
    <QueryScreen query={query} title={containerProps.title} notFoundTitle={t`Appointment not found`}>
      {(booking) =>
        booking.appointment.canMove ? (
          <MoveForm booking={booking} containerProps={containerProps} />
        ) : (
          <ScreenContainer {...containerProps}>
            <Notice message={t`This appointment can't be moved online. Please call the salon.`}>
              <PhoneLink business={booking.business} />
            </Notice>
          </ScreenContainer>
        )
      }
    </QueryScreen>
  );
}

interface MoveFormProps {
  booking: Booking;
  containerProps: Pick<ScreenContainerProps, 'title' | 'backLink'>;
}

function MoveForm({ booking: { appointment, business, managementToken }, containerProps }: MoveFormProps): ReactNode {
  const { t } = useLingui();
  const { formatDateTime } = useFormatters();
  const { api, ScreenContainer } = useBookingContext();
  const queryClient = useQueryClient();
  const [date, setDate] = useState(getDatePart(appointment.start));
  const [newStart, setNewStart] = useState<DateTimeString | null>(null);
  const availabilityQuery = useQuery(
    getMoveAvailabilityQueryOptions(api, managementToken, getAvailabilityPage(business, date)),
  );

  const moveBooking = useMutation({
    mutationFn: (start: DateTimeString) =>
      api.request('POST /api/public/bookings/:managementToken/move', { params: { managementToken }, body: { start } }),
    onSuccess(booking) {
      storeBooking(queryClient, booking);
      router.dismissTo({ pathname: getAppointmentHref(managementToken), params: { outcome: 'moved' } });
    },
    onError(error) {
      if (error instanceof NetworkError) return;
      setNewStart(null);
      resetAvailability(queryClient);
    },
  });

  function selectDate(newDate: LocalDate): void {
    setDate(newDate);
    setNewStart(null);
  }

  const footer = (
    <>
      <BookingErrorNotice error={moveBooking.error} business={business} />
      {newStart ? (
        <>
          <CancellationTerms
            start={newStart}
            cancelCutoffHours={appointment.cancelCutoffHours}
            depositCents={Math.min(appointment.depositCents, appointment.paidCents)}
          />
          <Button
            label={t`Move to ${{ time: formatDateTime(newStart) }}`}
            isLoading={moveBooking.isPending}
            onPress={() => moveBooking.mutate(newStart)}
          />
        </>
      ) : (
        <Button label={t`Pick a new time`} disabled />
      )}
    </>
  );

  return (
    <ScreenContainer {...containerProps} footer={footer} isFooterSticky>
      <Notice icon={CalendarClock} message={t`Currently booked for ${{ time: formatDateTime(appointment.start) }}`} />
      <QueryContent query={availabilityQuery}>
        {(availability) => (
          <TimePicker
            bookableDates={business}
            availability={availability}
            requestedDate={date}
            getDateProps={(newDate) => ({ onPress: () => selectDate(newDate) })}
            getSlotProps={(start) => ({
              isSelected: start === newStart,
              disabled: start === appointment.start,
              onPress: () => setNewStart(start),
            })}
          />
        )}
      </QueryContent>
    </ScreenContainer>
  );
}
