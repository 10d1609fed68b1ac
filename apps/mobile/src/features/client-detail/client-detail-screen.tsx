import { useLingui } from '@lingui/react/macro';
import type { Client } from '@salon/api/routes/clients';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { IconButton } from '@salon/ui/components/icon-button';
import { Column } from '@salon/ui/components/layout';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { RecordContent } from '../../components/record-content';
import { Screen } from '../../components/screen';
import { useClient, useClientHistory } from '../clients/client-queries';
import { ContactButtons } from '../clients/contact-buttons';
import { EmailConflictNotice } from '../clients/email-conflict-notice';
import { NotesRow } from '../notes/notes-row';
import { ClientActions } from './client-actions';
import { ClientHeader } from './client-header';
import { ClientHistorySections } from './client-history-sections';
import { ClientStampCard } from './client-stamp-card';
import { ClientStatistics } from './client-statistics';

export function ClientDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordContent query={useClient(id)}>{(client) => <ClientDetail client={client} />}</RecordContent>;
}

function ClientDetail({ client }: { client: Client }): ReactNode {
  const { t } = useLingui();
  const { id } = client;
  const historyQuery = useClientHistory(id);
  const conflictingAppointment = historyQuery.data?.appointments.find(({ hasEmailConflict }) => hasEmailConflict);

  return (
    <Screen
      title={t`Client`}
      headerRight={
        <IconButton icon={Pencil} label={t`Edit client`} onPress={() => router.push(`/clients/${id}/edit`)} />
      }
      onRefresh={historyQuery.refetch}
    >
      <ClientHeader client={client} />
      {conflictingAppointment && <EmailConflictNotice appointment={conflictingAppointment} client={client} />}
      <Column gap="sm">
        <Button
          icon={CalendarPlus}
          label={t`Book appointment`}
          onPress={() => router.push(`/appointments/new?clientId=${id}`)}
        />
        {client.phone && <ContactButtons phone={client.phone} />}
      </Column>
      <ListCard>
        <ClientStatistics client={client} />
        <NotesRow title={t`Client notes`} notes={client.notes} editUrl={`/clients/${id}/notes`} />
      </ListCard>
      <ClientStampCard client={client} />
      <ClientHistorySections historyQuery={historyQuery} />
      <ClientActions client={client} />
    </Screen>
  );
}
