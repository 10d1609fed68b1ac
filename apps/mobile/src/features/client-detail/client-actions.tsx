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
import { useDeleteClient } from './use-delete-client';

export function ClientActions({ client }: { client: Client }): ReactNode {
  const { t } = useLingui();
  const { runAction, isRunning } = useActionRunner();
  const enqueueWrite = useEnqueueWrite();
  const deleteClient = useDeleteClient(client);
  const { id } = client;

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
        disabled={isRunning}
        onPress={() => runAction(deleteClient)}
      />
    </>
  );
}
