import { useLingui } from '@lingui/react/macro';
import { dateHoursSchema } from '@salon/api/routes/date-hours';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { capitalizeText } from '@salon/domain/formatters';
import type { LocalDate } from '@salon/domain/local-date';
import {
  getOpeningHoursOnDate,
  getWeekdayHours,
  type OpeningSchedule,
  type TimeRange,
} from '@salon/domain/opening-hours';
import { ListCard } from '@salon/ui/components/card';
import { Field } from '@salon/ui/components/field';
import { Notice } from '@salon/ui/components/notice';
import { QueryContent } from '@salon/ui/components/query-content';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormScreen, KEEP_FORM_OPEN } from '../../components/form-screen';
import { NotFoundState } from '../../components/not-found-state';
import { PickerButton } from '../../components/picker-button';
import { useCurrentTime } from '../../components/use-current-time';
import { useBusiness } from '../business/business-queries';
import { useStaff } from '../staff/staff-queries';
import { useSaveDateHours } from './date-hours-queries';
import { DayHoursEditor } from './day-hours-editor';

/** Edits the entry for the route's `date`, or adds one when the route has none. */
export function DateHoursFormScreen(): ReactNode {
  const businessQuery = useBusiness();
  return <QueryContent query={businessQuery}>{(business) => <DateHoursForm schedule={business} />}</QueryContent>;
}

function DateHoursForm({ schedule }: { schedule: OpeningSchedule }): ReactNode {
  const { t } = useLingui();
  const params = useLocalSearchParams<{ date?: string }>();
  const { formatLongDate } = useFormatters();
  const today = toLocalDate(useCurrentTime());
  const { data: staff = [] } = useStaff();
  const saveDateHours = useSaveDateHours();
  // A deleted entry leaves the list before this screen has closed.
  const [entry] = useState(schedule.dateHours.find(({ date }) => date === params.date));
  const form = useSchemaForm(dateHoursSchema, entry ?? { date: today, hours: getOpeningHoursOnDate(schedule, today) });
  const { field: date } = useController({ control: form.control, name: 'date' });
  const { field: hours } = useController({ control: form.control, name: 'hours' });
  const [hasEditedHours, setHasEditedHours] = useState(false);
  const isPast = date.value < today;
  const hasStaffWithOwnHours = staff.some(({ active, workingHours }) => active && workingHours !== null);

  function changeDate(newDate: LocalDate): void {
    date.onChange(newDate);
    if (!hasEditedHours) hours.onChange(getOpeningHoursOnDate(schedule, newDate));
  }

  function changeHours(newHours: TimeRange[]): void {
    hours.onChange(newHours);
    setHasEditedHours(true);
  }

  async function saveHours(newHours: TimeRange[] | null): Promise<unknown> {
    const isSaved = await saveDateHours(date.value, newHours);
    return isSaved ? undefined : KEEP_FORM_OPEN;
  }

  if (params.date && !entry) return <NotFoundState />;
  return (
    <FormScreen
      title={t`Other hours`}
      form={form}
      isSubmitDisabled={isPast}
      onSubmit={(values) => saveHours(values.hours)}
      destructiveAction={entry && { label: t`Use the regular hours`, run: () => saveHours(null) }}
    >
      {!entry && (
        <Field label={t`Date`} error={isPast ? t`Choose today or a later date` : undefined}>
          <PickerButton mode="date" label={t`Date`} value={date.value} onChange={changeDate} />
        </Field>
      )}
      <Field label={t`Opening hours`} hint={t`Turn the switch off if you're closed.`}>
        <ListCard>
          <DayHoursEditor
            dayName={capitalizeText(formatLongDate(date.value))}
            closedLabel={t`Closed`}
            ranges={hours.value}
            regularRanges={getWeekdayHours(schedule.openingHours, date.value)}
            onChange={changeHours}
          />
        </ListCard>
      </Field>
      {hasStaffWithOwnHours && hours.value.length > 0 && (
        <Notice
          message={t`Longer hours apply to whoever usually opens or closes, and an extra open day to the whole team. Block the time of anyone who isn't coming.`}
        />
      )}
    </FormScreen>
  );
}
