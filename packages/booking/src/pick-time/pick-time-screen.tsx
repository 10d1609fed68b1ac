import { useLingui } from '@lingui/react/macro';
import { getAvailabilityPage } from '@salon/domain/date-pages';
import type { DateTimeString } from '@salon/domain/wall-clock';
import { Notice } from '@salon/ui/components/notice';
import { QueryContent } from '@salon/ui/components/query-content';
import type { TouchableProps } from '@salon/ui/components/touchable';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useBookingContext } from '../booking-provider';
import { SelectionLoader } from '../components/selection-loader';
import { getStepHref, type StepParams } from '../hrefs';
import { createLinkProps } from '../link-props';
import { getAvailabilityQueryOptions } from '../queries';
import { toStepParams, type Selection } from '../selection';
import { TimePicker } from '../time-picker/time-picker';
import { EmptyDay } from './empty-day';
import { SelectedServices } from './selected-services';
import { StaffChoice } from './staff-choice';
import { useRebookingParam } from './use-rebooking-param';

export function PickTimeScreen({ slug }: { slug: string }): ReactNode {
  useRebookingParam(slug);
  return (
    <SelectionLoader slug={slug}>
      {(selection, params) => <PickTime selection={selection} params={params} />}
    </SelectionLoader>
  );
}

function PickTime({
  selection,
  params: { date, takenStart },
}: {
  selection: Selection;
  params: StepParams;
}): ReactNode {
  const { t } = useLingui();
  const { api, ScreenContainer, getBusinessHref } = useBookingContext();
  const { business } = selection;
  const businessHref = getBusinessHref(business);
  const selectionParams = toStepParams(selection);
  const availabilityQuery = useQuery(
    getAvailabilityQueryOptions(api, {
      params: { slug: business.slug },
      query: { ...selectionParams, ...getAvailabilityPage(business, date) },
    }),
  );

  function getChangeProps(changes: StepParams): TouchableProps {
    const params = { ...selectionParams, date, takenStart: undefined, ...changes };
    return createLinkProps(getStepHref(businessHref, 'time', params), () => router.setParams(params));
  }

  function getSlotProps(start: DateTimeString): TouchableProps {
    return createLinkProps(getStepHref(businessHref, 'confirm', { ...selectionParams, start }));
  }

  return (
    <ScreenContainer title={t`Pick a time`} backLink={{ label: business.name, href: businessHref }}>
      {takenStart ? <Notice tone="danger" message={t`That time was just taken`} /> : null}
      <SelectedServices key={selectionParams.serviceIds} selection={selection} getChangeProps={getChangeProps} />
      <StaffChoice selection={selection} getChangeProps={getChangeProps} />
      <QueryContent query={availabilityQuery}>
        {(availability) => (
          <TimePicker
            bookableDates={business}
            availability={availability}
            requestedDate={date}
            getDateProps={(newDate) => getChangeProps({ date: newDate })}
            getSlotProps={getSlotProps}
            renderEmptyDay={(day) => <EmptyDay selection={selection} day={day} />}
          />
        )}
      </QueryContent>
    </ScreenContainer>
  );
}
