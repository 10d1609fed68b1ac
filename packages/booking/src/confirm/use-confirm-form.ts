import { contactDetailsSchema, nameSchema } from '@salon/api/schemas/contact';
import { PAYMENT_OPTIONS, type PaymentOption } from '@salon/domain/payment-option';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import { type } from 'arktype';
import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useBookingContext, type BookingDraft } from '../booking-provider';

const confirmFormSchema = contactDetailsSchema.merge({
  attendeeName: nameSchema.or('null'),
  paymentOption: type.enumerated(...PAYMENT_OPTIONS),
});

/** A rebooking does not show or send the contact fields. */
const rebookingFormSchema = confirmFormSchema.merge({ name: 'string', phone: 'string', email: 'string' });

interface ConfirmFormOptions {
  paymentOptions: PaymentOption[];
  isRebooking: boolean;
  isBooked: boolean;
}

/** Creates the form from the draft, and saves the draft when the screen closes. */
export function useConfirmForm({
  paymentOptions,
  isRebooking,
  isBooked,
}: ConfirmFormOptions): UseFormReturn<BookingDraft, unknown> {
  const { contactDetails, draft, setDraft } = useBookingContext();
  const { name = '', phone = '', email = '', attendeeName = null } = { ...contactDetails, ...draft };
  const paymentOption = paymentOptions.find((option) => option === draft.paymentOption) ?? 'deposit';
  const schema = isRebooking ? rebookingFormSchema : confirmFormSchema;
  const form = useSchemaForm(schema, { name, phone, email, attendeeName, paymentOption });

  const saveDraft = useEffectEvent(() => {
    const values = form.getValues();
    // Only the contact details also apply to the next booking.
    setDraft(isBooked ? { ...values, attendeeName: null, paymentOption: 'deposit' } : values);
  });
  useEffect(() => () => saveDraft(), []);

  return form;
}
