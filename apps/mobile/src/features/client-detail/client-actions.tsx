import { useLingui } from '@lingui/react/macro';
import type { Client } from '@salon/api/routes/clients';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { ListRow } from '@salon/ui/components/list-row';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SwitchRow } from '../../components/switch-row';
import { useActionRunner } from '../../components/use-action-runner';
import { useEnqueueWrite } from '../../offline/use-enqueue-write';
import { useClientHistory } from '../clients/client-queries';
import { useDeleteClient } from './use-delete-client';

export function ClientActions({ client }: { client: Client }): ReactNode {
  const { t } = useLingui();
  const { runAction, isRunning } = useActionRunner();
  const enqueueWrite = useEnqueueWrite();
  const deleteClient = useDeleteClient(client);
  const { id } = client;
  // The confirmation of a deletion counts the cached appointments, and only the history has all of them.
  const { data: history, error, isPaused } = useClientHistory(id);
  const isLoadingHistory = history === undefined && !error && !isPaused;

  function setBlocked(blocked: boolean): void {
    runAction(() => enqueueWrite({ routeKey: 'PATCH /api/clients/:id', params: { id }, body: { blocked } }));
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          title={t`Block online booking`}
          subtitle={t`The client is asked to call you instead.`}
          value={client.blocked}
          onChange={setBlocked}
        />
        <ListRow title={t`Merge with a duplicate`} onPress={() => router.push(`/clients/${id}/merge`)} />
      </ListCard>
      <Button
        variant="destructive"
        label={t`Delete client`}
        disabled={isRunning || isLoadingHistory}
        onPress={() => runAction(deleteClient)}
      />
    </>
  );
}
