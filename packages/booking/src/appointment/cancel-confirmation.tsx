import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@salon/api/routes/bookings';
import type { ExpectedSettlement } from '@salon/api/routes/payments';
import { Button } from '@salon/ui/components/button';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useBookingContext } from '../booking-provider';
import { Dialog } from '../components/dialog';
import { BookingErrorNotice } from '../components/notices';
import { invalidateBookings, storeBooking } from '../queries';

interface CancelConfirmationProps {
  booking: Booking;
  onDismiss: () => void;
}

/** States what happens to the money, and then cancels the appointment or releases the hold. */
export function CancelConfirmation({ booking, onDismiss }: CancelConfirmationProps): ReactNode {
  const { t } = useLingui();
  const { formatDateTime, formatPrice } = useFormatters();
  const { api } = useBookingContext();
  const queryClient = useQueryClient();
  const { appointment, business, managementToken } = booking;
  const cancelBooking = useMutation({
    // The server refuses if the amounts differ from those shown, as happens when the deadline has just passed.
    mutationFn: (body: ExpectedSettlement) =>
      api.request('POST /api/public/bookings/:managementToken/cancel', { params: { managementToken }, body }),
    onSuccess: (cancelledBooking) => storeBooking(queryClient, cancelledBooking),
    onError: () => invalidateBookings(queryClient),
  });

  if (!appointment.cancellationEffect) return null;
  const { refundCents, keptCents } = appointment.cancellationEffect;
  const isHold = appointment.status === 'pending_payment';

  return (
    <Dialog
      title={isHold ? t`Release this time?` : t`Cancel this appointment?`}
      onClose={() => !cancelBooking.isPending && onDismiss()}
    >
      <Text color="textMuted">{`${formatDateTime(appointment.start)} · ${business.name}`}</Text>
      {keptCents > 0 && (
        <Text>{t`Free cancellation has ended. The salon keeps your ${{ deposit: formatPrice(keptCents) }} deposit.`}</Text>
      )}
      {refundCents > 0 && <Text>{t`You get ${{ amount: formatPrice(refundCents) }} back.`}</Text>}
      {keptCents + refundCents === 0 && (
        <Text>
          {isHold
            ? t`Someone else can then book this time. If you did pay, you get your money back.`
            : t`Cancelling costs nothing.`}
        </Text>
      )}
      <BookingErrorNotice error={cancelBooking.error} business={business} />
      <Button
        variant="destructive"
        label={isHold ? t`Yes, release it` : t`Yes, cancel it`}
        isLoading={cancelBooking.isPending}
        onPress={() => cancelBooking.mutate({ expectedRefundCents: refundCents, expectedKeptCents: keptCents })}
      />
      <Button variant="secondary" label={t`No, keep it`} disabled={cancelBooking.isPending} onPress={onDismiss} />
    </Dialog>
  );
}
