import { useLingui } from '@lingui/react/macro';
import type { Availability, DayAvailability } from '@salon/api/routes/public-business';
import { getAvailabilityPage, parseBookableDate, type BookableDates } from '@salon/domain/date-pages';
import { addDays, type LocalDate } from '@salon/domain/local-date';
import { Button } from '@salon/ui/components/button';
import { Card } from '@salon/ui/components/card';
import { Column } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import type { TouchableProps } from '@salon/ui/components/touchable';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import type { ReactNode } from 'react';
import { DateStrip } from './date-strip';
import { SlotGroups, type SlotGroupsProps } from './slot-groups';

interface TimePickerProps extends Pick<SlotGroupsProps, 'getSlotProps'> {
  bookableDates: BookableDates;
  availability: Availability;
  /** Without a bookable date, the first day with a free slot is selected. */
  requestedDate: string | undefined;
  getDateProps: (date: LocalDate) => TouchableProps;
  /** Renders more about a day without free slots. */
  renderEmptyDay?: (day: DayAvailability) => ReactNode;
}

export function TimePicker(props: TimePickerProps): ReactNode {
  const { bookableDates, availability, requestedDate, getDateProps, getSlotProps, renderEmptyDay } = props;
  const { t } = useLingui();
  const { formatShortDate } = useFormatters();

  const availableDates = availability.days.filter(({ slots }) => slots.length > 0).map(({ date }) => date);
  const selectedDate = parseBookableDate(bookableDates, requestedDate) ?? availableDates[0] ?? bookableDates.today;
  const selectedDay = availability.days.find(({ date }) => date === selectedDate);
  const slots = selectedDay?.slots ?? [];
  const nextAvailableDate = availableDates.find((date) => date > selectedDate);
  const firstUnloadedDate = addDays(getAvailabilityPage(bookableDates, selectedDate).to, 1);

  return (
    <Column gap="xl">
      <DateStrip
        bookableDates={bookableDates}
        availableDates={availableDates}
        selectedDate={selectedDate}
        getDateProps={getDateProps}
      />
      {slots.length > 0 ? (
        <SlotGroups slots={slots} getSlotProps={getSlotProps} />
      ) : (
        <Card gap="md">
          <Text isStrong isCentered>{t`No free times on this day`}</Text>
          {selectedDay && renderEmptyDay?.(selectedDay)}
          {nextAvailableDate ? (
            <Button
              label={t`Next free day: ${{ date: formatShortDate(nextAvailableDate) }}`}
              {...getDateProps(nextAvailableDate)}
            />
          ) : (
            firstUnloadedDate <= bookableDates.lastBookableDate && (
              <Button label={t`Show later dates`} {...getDateProps(firstUnloadedDate)} />
            )
          )}
        </Card>
      )}
    </Column>
  );
}
