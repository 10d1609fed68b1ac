import { useLingui } from '@lingui/react/macro';
import type { PublicWaitlistEntry } from '@salon/api/routes/waitlist';
import { capitalizeText } from '@salon/domain/formatters';
import { joinServiceNames } from '@salon/domain/service-names';
import { Button } from '@salon/ui/components/button';
import { Card } from '@salon/ui/components/card';
import { ErrorNotice } from '@salon/ui/components/error-notice';
import { Column } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactNode } from 'react';
import { useBookingContext } from '../booking-provider';
import { QueryScreen } from '../components/query-screen';
import { ResultHeader } from '../components/result-header';
import { getWaitlistPickTimeHref } from '../hrefs';
import { createLinkProps } from '../link-props';
import { getWaitlistEntryQueryOptions, replaceQueryData } from '../queries';

export function WaitlistEntryScreen(): ReactNode {
  const { t } = useLingui();
  const { token } = useLocalSearchParams<{ token: string }>();
  const { api, ScreenContainer } = useBookingContext();
  const query = useQuery(getWaitlistEntryQueryOptions(api, token));
  const [leftEntry, setLeftEntry] = useState<PublicWaitlistEntry | null>(null);
  const endedTitle = t`You're no longer on the waitlist`;

  return (
    <QueryScreen query={query} title={t`Waitlist`} notFoundTitle={endedTitle}>
      {(entry) => (
        <ScreenContainer title={t`Waitlist`} hasOwnHeading>
          {entry ? (
            <ActiveEntry entry={entry} onLeft={() => setLeftEntry(entry)} />
          ) : (
            <ResultHeader
              icon={BellOff}
              tone="neutral"
              title={endedTitle}
              message={t`You won't get any more messages about this day.`}
            />
          )}
          {!entry && leftEntry && <PickTimeLink entry={leftEntry} />}
        </ScreenContainer>
      )}
    </QueryScreen>
  );
}

function ActiveEntry({ entry, onLeft }: { entry: PublicWaitlistEntry; onLeft: () => void }): ReactNode {
  const { t } = useLingui();
  const { formatLongDate } = useFormatters();
  const { api } = useBookingContext();
  const queryClient = useQueryClient();
  const { token, business, date, staffName } = entry;
  const details = [business.name, joinServiceNames(entry.serviceNames), staffName && t`with ${staffName}`];
  const leaveWaitlist = useMutation({
    mutationFn: () => api.request('DELETE /api/public/waitlist/:token', { params: { token } }),
    async onSuccess() {
      await replaceQueryData(queryClient, getWaitlistEntryQueryOptions(api, token).queryKey, null);
      onLeft();
    },
  });

  return (
    <>
      <ResultHeader
        icon={BellRing}
        tone="primary"
        title={t`You're on the waitlist`}
        message={
          entry.notifiedAt
            ? t`A time opened up. Check whether it's still free.`
            : t`You get one message if a time opens up. Whoever books first has it.`
        }
      />
      <Card>
        <Text isStrong>{capitalizeText(formatLongDate(date))}</Text>
        <Text color="textMuted">{details.filter(Boolean).join(' · ')}</Text>
      </Card>
      <Column gap="sm">
        <ErrorNotice error={leaveWaitlist.error} />
        <PickTimeLink entry={entry} />
        <Button
          variant="secondary"
          label={t`Leave the waitlist`}
          isLoading={leaveWaitlist.isPending}
          onPress={() => leaveWaitlist.mutate()}
        />
      </Column>
    </>
  );
}

function PickTimeLink({ entry }: { entry: PublicWaitlistEntry }): ReactNode {
  const { t } = useLingui();
  const { getBusinessHref } = useBookingContext();
  const href = getWaitlistPickTimeHref(getBusinessHref(entry.business), entry);
  return <Button label={t`View free times`} {...createLinkProps(href)} />;
}
