import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@salon/api/errors';
import { calculateCheckoutCents, listPaymentOptions } from '@salon/domain/payment-option';
import { sumBy } from '@salon/domain/sum-by';
import { Button } from '@salon/ui/components/button';
import { Column } from '@salon/ui/components/layout';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useBookingContext } from '../booking-provider';
import { CancellationTerms } from '../components/cancellation-terms';
import { BookingErrorNotice } from '../components/notices';
import { ContactFields } from '../forms/contact-fields';
import type { FormProps } from '../forms/form-step';
import { AttendeeField } from './attendee-field';
import { PaymentChoice } from './payment-choice';
import { PreviousContactDetails } from './previous-contact-details';
import { useConfirmForm } from './use-confirm-form';
import { useCreateBooking } from './use-create-booking';

export function ConfirmForm({ selection, start, containerProps, summary }: FormProps): ReactNode {
  const { t } = useLingui();
  const { ScreenContainer, previousBooking } = useBookingContext();
  const { business, services } = selection;
  const price = {
    priceCents: sumBy(services, (service) => service.priceCents),
    depositCents: sumBy(services, (service) => service.depositCents),
    isFromPrice: services.some((service) => service.isFromPrice),
  };
  const paymentOptions = listPaymentOptions(price, business.payoutReady);
  const rebookingToken = previousBooking?.slug === business.slug ? previousBooking.managementToken : null;
  const isRebooking = rebookingToken !== null;

  const createBooking = useCreateBooking(selection, start, rebookingToken);
  const form = useConfirmForm({ paymentOptions, isRebooking, isBooked: createBooking.isSuccess });
  const paymentOption = useWatch({ control: form.control, name: 'paymentOption' });
  const isPaymentDue = calculateCheckoutCents(price, paymentOption) > 0;

  const footer = (
    <>
      {!hasErrorCode(createBooking.error, 'slot_taken') && (
        <BookingErrorNotice error={createBooking.error} business={business} />
      )}
      <CancellationTerms
        start={start}
        cancelCutoffHours={business.cancelCutoffHours}
        depositCents={price.depositCents}
      />
      <Button
        // Dutch law (BW 6:230v) requires the order button to state the obligation to pay.
        label={isPaymentDue ? t`Book and pay` : t`Book with obligation to pay`}
        isLoading={createBooking.isPending || createBooking.isSuccess}
        onPress={form.handleSubmit((values) => createBooking.mutate(values))}
      />
    </>
  );

  return (
    <ScreenContainer {...containerProps} footer={footer}>
      {summary}
      <FormProvider {...form}>
        <Column gap="sm">
          {isRebooking ? <PreviousContactDetails /> : <ContactFields />}
          <AttendeeField />
        </Column>
      </FormProvider>
      <PaymentChoice
        price={price}
        options={paymentOptions}
        value={paymentOption}
        onChange={(option) => form.setValue('paymentOption', option)}
      />
    </ScreenContainer>
  );
}
