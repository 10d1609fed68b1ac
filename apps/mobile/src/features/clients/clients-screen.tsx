import { useLingui } from '@lingui/react/macro';
import type { Client } from '@salon/api/routes/clients';
import { Button } from '@salon/ui/components/button';
import { EmptyState } from '@salon/ui/components/empty-state';
import { IconButton } from '@salon/ui/components/icon-button';
import { QueryContent } from '@salon/ui/components/query-content';
import { router, Stack } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ClientList } from './client-list';
import { useClients } from './client-queries';

export function ClientsScreen(): ReactNode {
  const { t } = useLingui();
  const clientsQuery = useClients();

  return (
    <>
      <Stack.Screen
        options={{ headerRight: () => <IconButton icon={Plus} label={t`New client`} onPress={openNewClient} /> }}
      />
      <QueryContent query={clientsQuery}>
        {(clients) =>
          clients.length === 0 ? (
            <NoClientsState />
          ) : (
            <ClientList clients={clients} onSelect={openClient} onRefresh={clientsQuery.refetch} />
          )
        }
      </QueryContent>
    </>
  );
}

function NoClientsState(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={Users}
      title={t`No clients yet`}
      message={t`Clients are added on their first booking. You can also add them yourself.`}
    >
      <Button icon={Plus} label={t`Add client`} onPress={openNewClient} />
      <Button variant="plain" label={t`Import clients`} onPress={() => router.push('/import-export')} />
    </EmptyState>
  );
}

function openClient({ id }: Client): void {
  router.push(`/clients/${id}`);
}

function openNewClient(): void {
  router.push('/clients/new');
}
