import { useLingui } from '@lingui/react/macro';
import type { AppointmentSeries } from '@salon/api/routes/appointment-series';
import { capitalizeText } from '@salon/domain/formatters';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { Icon } from '@salon/ui/components/icon';
import { ListRow } from '@salon/ui/components/list-row';
import { Notice } from '@salon/ui/components/notice';
import { Section } from '@salon/ui/components/section';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { Stack } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { closeScreen } from '../../components/close-screen';
import { KeyboardLayout } from '../../components/keyboard-layout';
import { describeBookedSeries } from './describe-booked-series';

export function SkippedDatesSummary({ series }: { series: AppointmentSeries }): ReactNode {
  const { t } = useLingui();
  const { formatLongDate } = useFormatters();

  return (
    <KeyboardLayout footer={<Button label={t`Done`} onPress={closeScreen} />}>
      <Stack.Screen options={{ title: t`New appointment` }} />
      <Notice tone="primary" icon={CalendarCheck} message={t(describeBookedSeries(series))} />
      <Section title={t`Skipped, because the time isn't free`}>
        <ListCard>
          {series.skippedDates.map((date) => (
            <ListRow
              key={date}
              leading={<Icon icon={CalendarX} color="warning" />}
              title={capitalizeText(formatLongDate(date))}
            />
          ))}
        </ListCard>
      </Section>
    </KeyboardLayout>
  );
}
