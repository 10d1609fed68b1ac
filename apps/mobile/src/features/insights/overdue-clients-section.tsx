import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { OverdueClient } from '@salon/api/routes/insights';
import { ListCard } from '@salon/ui/components/card';
import { ListRow } from '@salon/ui/components/list-row';
import { Notice } from '@salon/ui/components/notice';
import { QueryContent, type QueryState } from '@salon/ui/components/query-content';
import { Section } from '@salon/ui/components/section';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ClientAvatar } from '../clients/client-avatar';

export function OverdueClientsSection({ query }: { query: QueryState<OverdueClient[]> }): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={t`Regulars who are overdue`}>
      <QueryContent query={query}>
        {(clients) =>
          clients.length === 0 ? (
            <Notice message={t`Nobody right now. A regular who stays away longer than usual appears here.`} />
          ) : (
            <ListCard>
              {clients.map((client) => (
                <OverdueClientRow key={client.id} client={client} />
              ))}
            </ListCard>
          )
        }
      </QueryContent>
    </Section>
  );
}

function OverdueClientRow({ client }: { client: OverdueClient }): ReactNode {
  const { t } = useLingui();
  const lastVisitDate = useFormatters().formatDateWithYear(client.lastVisitDate);
  const intervalWeeks = Math.max(1, Math.round(client.intervalDays / 7));

  return (
    <ListRow
      leading={<ClientAvatar name={client.name} />}
      title={client.name}
      subtitle={t({ message: plural(intervalWeeks, { one: 'Usually every week', other: 'Usually every # weeks' }) })}
      onPress={() => router.push(`/clients/${client.id}`)}
    >
      <Text variant="caption" color="warning">{t`Last visit on ${lastVisitDate}`}</Text>
    </ListRow>
  );
}
