import { useLingui } from '@lingui/react/macro';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { capitalizeText, formatHours } from '@salon/domain/formatters';
import type { LocalDate } from '@salon/domain/local-date';
import type { DateHours } from '@salon/domain/opening-hours';
import { ListCard } from '@salon/ui/components/card';
import { ListRow } from '@salon/ui/components/list-row';
import { QueryContent } from '@salon/ui/components/query-content';
import { Section } from '@salon/ui/components/section';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen';
import { useCurrentTime } from '../../components/use-current-time';
import { useBusiness } from '../business/business-queries';
import { useHolidays } from './date-hours-queries';
import { HolidayRow } from './holiday-row';

export function DateHoursScreen(): ReactNode {
  const { t } = useLingui();
  const businessQuery = useBusiness();

  return (
    <Screen title={t`Holidays and exceptions`} onRefresh={businessQuery.refetch}>
      <QueryContent query={businessQuery}>{({ dateHours }) => <DateHoursContent dateHours={dateHours} />}</QueryContent>
    </Screen>
  );
}

function DateHoursContent({ dateHours }: { dateHours: DateHours[] }): ReactNode {
  const { t } = useLingui();
  const { formatLongDate } = useFormatters();
  const today = toLocalDate(useCurrentTime());
  const holidaysQuery = useHolidays();

  const hoursByDate = new Map(dateHours.map(({ date, hours }) => [date, hours]));
  const isClosed = (date: LocalDate): boolean => hoursByDate.get(date)?.length === 0;
  const holidayClosures = (holidaysQuery.data ?? []).map(({ date }) => date).filter(isClosed);
  const exceptions = dateHours.filter(({ date }) => date >= today && !holidayClosures.includes(date));

  return (
    <>
      <Section title={t`Days with other hours`}>
        <ListCard>
          {exceptions.map(({ date, hours }) => (
            <ListRow
              key={date}
              title={capitalizeText(formatLongDate(date))}
              subtitle={formatHours(hours) || t`Closed`}
              onPress={() => router.push(`/date-hours/${date}`)}
            />
          ))}
          <ListRow
            icon={Plus}
            title={t`Add a day`}
            subtitle={t`A late night, an open Sunday or a day off`}
            onPress={() => router.push('/date-hours/new')}
          />
        </ListCard>
      </Section>
      <Section title={t`Closed on public holidays`}>
        <QueryContent query={holidaysQuery}>
          {(holidays) => (
            <ListCard>
              {holidays.map((holiday) => (
                <HolidayRow key={holiday.date + holiday.name} holiday={holiday} hours={hoursByDate.get(holiday.date)} />
              ))}
            </ListCard>
          )}
        </QueryContent>
      </Section>
    </>
  );
}
