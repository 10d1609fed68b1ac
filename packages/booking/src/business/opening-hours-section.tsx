import { useLingui } from '@lingui/react/macro';
import type { PublicBusiness } from '@salon/api/routes/public-business';
import { capitalizeText, formatHours } from '@salon/domain/formatters';
import { addDays, getWeekday, getWeekStart, listDates } from '@salon/domain/local-date';
import { getWeekdayHours, type TimeRange } from '@salon/domain/opening-hours';
import { Card, Separator } from '@salon/ui/components/card';
import { Section } from '@salon/ui/components/section';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import type { ReactNode } from 'react';
import { ValueRow } from '../components/value-row';

export function OpeningHoursSection({ business }: { business: PublicBusiness }): ReactNode {
  const { t } = useLingui();
  const { formatWeekday, formatLongDate } = useFormatters();
  const monday = getWeekStart(business.today);
  const dateHours = business.dateHours.filter(({ date }) => date <= business.lastBookableDate);
  const describeHours = (ranges: TimeRange[]): string => formatHours(ranges, '\n') || t`Closed`;

  return (
    <Section title={t`Opening hours`}>
      <Card gap="sm">
        {listDates(monday, addDays(monday, 6)).map((date) => (
          <ValueRow
            key={date}
            label={capitalizeText(formatWeekday(getWeekday(date)))}
            value={describeHours(getWeekdayHours(business.openingHours, date))}
          />
        ))}
        {dateHours.length > 0 && (
          <>
            <Separator />
            <Text variant="detail" isStrong headingLevel={3}>{t`Different hours`}</Text>
          </>
        )}
        {dateHours.map(({ date, hours }) => (
          <ValueRow key={date} label={capitalizeText(formatLongDate(date))} value={describeHours(hours)} />
        ))}
      </Card>
    </Section>
  );
}
