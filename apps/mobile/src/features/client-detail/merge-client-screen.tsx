import { useLingui } from '@lingui/react/macro';
import type { Client } from '@salon/api/routes/clients';
import { Button } from '@salon/ui/components/button';
import { EmptyState } from '@salon/ui/components/empty-state';
import { QueryContent } from '@salon/ui/components/query-content';
import { Text } from '@salon/ui/components/text';
import { SCREEN_MARGIN, spacing } from '@salon/ui/theme/metrics';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RecordContent } from '../../components/record-content';
import { useActionRunner } from '../../components/use-action-runner';
import { useWriteQueueState } from '../../offline/write-queue-context';
import { ClientList } from '../clients/client-list';
import { useClient, useClients } from '../clients/client-queries';
import { useMergeClient } from './use-merge-client';

export function MergeClientScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t`Merge clients` }} />
      <RecordContent query={useClient(id)}>{(client) => <DuplicatePicker client={client} />}</RecordContent>
    </>
  );
}

function DuplicatePicker({ client }: { client: Client }): ReactNode {
  const { t } = useLingui();
  const clientsQuery = useClients();
  const { rejectedWrites } = useWriteQueueState();
  const { runAction } = useActionRunner();
  const mergeClient = useMergeClient(client);
  const { name } = client;

  // A rejected write may refer to the duplicate, and could never be retried after the merge.
  if (rejectedWrites.length > 0) {
    return (
      <EmptyState icon={CloudOff} tone="warning" title={t`Retry or discard your unsent changes first`}>
        <Button label={t`View changes`} onPress={() => router.push('/unsent-changes')} />
      </EmptyState>
    );
  }
  return (
    <>
      <Text variant="detail" color="textMuted" style={styles.instruction}>
        {t`Choose the duplicate to merge into ${name}.`}
      </Text>
      <QueryContent query={clientsQuery}>
        {(clients) => (
          <ClientList
            clients={clients.filter(({ id }) => id !== client.id)}
            onSelect={(duplicate) => runAction(() => mergeClient(duplicate))}
          />
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({ instruction: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm } });
