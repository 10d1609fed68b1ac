import { useLingui } from '@lingui/react/macro';
import type { WaitlistEntry } from '@salon/api/routes/waitlist';
import { capitalizeText } from '@salon/domain/formatters';
import type { LocalDate } from '@salon/domain/local-date';
import { Button } from '@salon/ui/components/button';
import { EmptyState } from '@salon/ui/components/empty-state';
import { Column } from '@salon/ui/components/layout';
import { QueryContent } from '@salon/ui/components/query-content';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useLocalSearchParams } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { closeScreen } from '../../components/close-screen';
import { Screen } from '../../components/screen';
import { useDayWaitlist } from '../schedule/waitlist-queries';
import { WaitlistEntryCard } from './waitlist-entry-card';

export function DayWaitlistScreen(): ReactNode {
  const { t } = useLingui();
  const { date } = useLocalSearchParams<{ date: string }>();
  const waitlistQuery = useDayWaitlist(date);

  return (
    <Screen title={t`Waitlist`} onRefresh={waitlistQuery.refetch}>
      <QueryContent query={waitlistQuery}>{(entries) => <DayWaitlist date={date} entries={entries} />}</QueryContent>
    </Screen>
  );
}

function DayWaitlist({ date, entries }: { date: LocalDate; entries: WaitlistEntry[] }): ReactNode {
  const { t } = useLingui();
  const { formatLongDate } = useFormatters();

  if (entries.length === 0) {
    return (
      <EmptyState icon={BellOff} title={t`Nobody is waiting for this day`}>
        <Button variant="secondary" label={t`Go back`} onPress={closeScreen} />
      </EmptyState>
    );
  }
  return (
    <>
      <Column gap="xs">
        <Text variant="heading" headingLevel={2}>
          {capitalizeText(formatLongDate(date))}
        </Text>
        <Text variant="detail" color="textMuted">
          {t`Everyone gets one message if a time opens up. Whoever books first has it.`}
        </Text>
      </Column>
      <Column gap="md">
        {entries.map((entry) => (
          <WaitlistEntryCard key={entry.id} entry={entry} />
        ))}
      </Column>
    </>
  );
}
