import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@salon/api/errors';
import { contactDetailsSchema, type ContactDetails } from '@salon/api/schemas/contact';
import { Button } from '@salon/ui/components/button';
import { Text } from '@salon/ui/components/text';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import { useLocale } from '@salon/ui/i18n/use-formatters';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useBookingContext } from '../booking-provider';
import { BookingErrorNotice } from '../components/notices';
import { ContactFields } from '../forms/contact-fields';
import type { FormProps } from '../forms/form-step';
import { getStepHref, getWaitlistHref } from '../hrefs';
import { createLinkProps } from '../link-props';
import { getWaitlistEntryQueryOptions, resetAvailability } from '../queries';
import { toRequestFields, toStepParams } from '../selection';

export function WaitlistForm({ selection, start: date, containerProps, summary }: FormProps): ReactNode {
  const { t } = useLingui();
  const { api, ScreenContainer, contactDetails, draft, setDraft, getBusinessHref, leaveForm } = useBookingContext();
  const queryClient = useQueryClient();
  const locale = useLocale();
  const { business } = selection;
  const { name = '', phone = '', email = '' } = { ...contactDetails, ...draft };
  const form = useSchemaForm(contactDetailsSchema, { name, phone, email });
  const pickTimeHref = getStepHref(getBusinessHref(business), 'time', { ...toStepParams(selection), date });

  const joinWaitlist = useMutation({
    mutationFn: (values: ContactDetails) =>
      api.request('POST /api/public/businesses/:slug/waitlist', {
        params: { slug: business.slug },
        body: { ...values, ...toRequestFields(selection), date, locale },
      }),
    onMutate: () => setDraft({ ...draft, ...form.getValues() }),
    onSuccess(entry) {
      queryClient.setQueryData(getWaitlistEntryQueryOptions(api, entry.token).queryKey, entry);
      leaveForm(getWaitlistHref(entry.token));
    },
    onError: () => resetAvailability(queryClient),
  });

  const footer = (
    <>
      <BookingErrorNotice error={joinWaitlist.error} business={business} />
      {hasErrorCode(joinWaitlist.error, 'slots_available') ? (
        <Button label={t`View free times`} {...createLinkProps(pickTimeHref, router.dismissTo)} />
      ) : (
        <Button
          label={t`Join the waitlist`}
          isLoading={joinWaitlist.isPending}
          onPress={form.handleSubmit((values) => joinWaitlist.mutate(values))}
        />
      )}
    </>
  );

  return (
    <ScreenContainer {...containerProps} footer={footer}>
      <Text color="textMuted">{t`You get one message if a time opens up. Whoever books first has it.`}</Text>
      {summary}
      <FormProvider {...form}>
        <ContactFields />
      </FormProvider>
    </ScreenContainer>
  );
}
