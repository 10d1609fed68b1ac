import { parseBookableDate } from '@salon/domain/date-pages';
import { getDatePart } from '@salon/domain/wall-clock';
import { Redirect } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useBookingContext, type ScreenContainerProps } from '../booking-provider';
import { BookingSummary } from '../components/booking-summary';
import { getStepHref } from '../hrefs';
import { toStepParams, type Selection } from '../selection';

export interface FormProps {
  selection: Selection;
  /** A slot's start time, or only its date for the waitlist. */
  start: string;
  containerProps: Pick<ScreenContainerProps, 'title' | 'backLink'>;
  /** Goes above the fields. */
  summary: ReactNode;
}

export interface FormScreenProps {
  slug: string;
  /** The form is a parameter so that the booking page can keep its validation library out of the first load. */
  Form: ComponentType<FormProps>;
}

interface FormStepProps extends Pick<FormProps, 'selection' | 'start'>, Pick<FormScreenProps, 'Form'> {
  title: string;
}

/** The step after Pick Time. It returns there if the date in `start` is not bookable. */
export function FormStep({ title, selection, start, Form }: FormStepProps): ReactNode {
  const { getBusinessHref } = useBookingContext();
  const { business, services, staffMember } = selection;
  const date = parseBookableDate(business, getDatePart(start));
  const pickTimeHref = getStepHref(getBusinessHref(business), 'time', { ...toStepParams(selection), date });
  if (!date) return <Redirect href={pickTimeHref} />;

  return (
    <Form
      selection={selection}
      start={start}
      containerProps={{ title, backLink: { label: business.name, href: pickTimeHref } }}
      summary={<BookingSummary start={start} services={services} staffName={staffMember?.name} />}
    />
  );
}
