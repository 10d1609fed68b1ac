import { useLingui } from '@lingui/react/macro';
import { parseBookableDate } from '@salon/domain/date-pages';
import { getDatePart } from '@salon/domain/wall-clock';
import { Redirect } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useBookingContext } from '../booking-provider';
import { BookingSummary } from '../components/booking-summary';
import { SelectionLoader } from '../components/selection-loader';
import { getStepHref } from '../hrefs';
import { toStepParams } from '../selection';
import type { ConfirmFormProps } from './confirm-form';

const SLOT_PATTERN = /^.{10}T([01]\d|2[0-3]):[0-5]\d:00\+0[12]:00$/;

/** `Form` is `ConfirmForm`, or a component that loads it. */
export function ConfirmScreen({ slug, Form }: { slug: string; Form: ComponentType<ConfirmFormProps> }): ReactNode {
  const { t } = useLingui();
  const { getBusinessHref } = useBookingContext();

  return (
    <SelectionLoader slug={slug}>
      {(selection, { start = '' }) => {
        const { business, services, staffMember } = selection;
        const date = SLOT_PATTERN.test(start) ? parseBookableDate(business, getDatePart(start)) : undefined;
        const pickTimeHref = getStepHref(getBusinessHref(business), 'time', { ...toStepParams(selection), date });
        if (!date) return <Redirect href={pickTimeHref} />;

        return (
          <Form
            selection={selection}
            start={start}
            containerProps={{ title: t`Confirm your booking`, backLink: { label: business.name, href: pickTimeHref } }}
            summary={<BookingSummary start={start} services={services} staffName={staffMember?.name} />}
          />
        );
      }}
    </SelectionLoader>
  );
}
