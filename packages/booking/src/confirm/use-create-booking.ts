import { hasErrorCode } from '@salon/api/errors';
import type { Booking } from '@salon/api/routes/bookings';
import { getDatePart, type DateTimeString } from '@salon/domain/wall-clock';
import { useLocale } from '@salon/ui/i18n/use-formatters';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useBookingContext, type BookingDraft } from '../booking-provider';
import { getAppointmentHref, getStepHref } from '../hrefs';
import { resetAvailability, storeBooking } from '../queries';
import { toRequestFields, toStepParams, type Selection } from '../selection';

/** Books, and continues to the checkout and the appointment. If the slot is taken, it returns to Pick Time. */
export function useCreateBooking(
  selection: Selection,
  start: DateTimeString,
  rebookingToken: string | null,
): UseMutationResult<Booking, Error, BookingDraft> {
  const { api, isPhoneApp, createIdempotencyKey, getBusinessHref, openCheckout, leaveForm, onBooked } =
    useBookingContext();
  const queryClient = useQueryClient();
  const locale = useLocale();
  // One key per form, so that submitting again after a lost response creates no second booking.
  const [idempotencyKey] = useState(createIdempotencyKey);
  const { business } = selection;

  function sendBooking({ name, phone, email, ...values }: BookingDraft): Promise<Booking> {
    const choices = { ...values, ...toRequestFields(selection), start, locale, bookedInApp: isPhoneApp };
    if (rebookingToken) {
      return api.request('POST /api/public/bookings/:managementToken/rebook', {
        params: { managementToken: rebookingToken },
        body: choices,
        idempotencyKey,
      });
    }
    return api.request('POST /api/public/businesses/:slug/bookings', {
      params: { slug: business.slug },
      body: { ...choices, name, phone, email },
      idempotencyKey,
    });
  }

  const mutation = useMutation({
    mutationFn: sendBooking,
    onSuccess: (booking) => storeBooking(queryClient, booking),
    onError(error) {
      if (!hasErrorCode(error, 'slot_taken')) return;
      resetAvailability(queryClient);
      const params = { ...toStepParams(selection), date: getDatePart(start), takenStart: start };
      router.dismissTo(getStepHref(getBusinessHref(business), 'time', params));
    },
  });

  const showBooking = useEffectEvent(async ({ checkoutUrl, managementToken }: Booking, values: BookingDraft) => {
    if (checkoutUrl) await openCheckout(checkoutUrl, managementToken);
    leaveForm(getAppointmentHref(managementToken));
    onBooked?.(values);
  });
  // Navigation waits for the render in which the form knows that it has succeeded.
  useEffect(() => {
    if (mutation.data) void showBooking(mutation.data, mutation.variables);
  }, [mutation.data, mutation.variables]);

  return mutation;
}
