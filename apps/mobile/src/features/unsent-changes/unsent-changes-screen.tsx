import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { Card } from '@salon/ui/components/card';
import { EmptyState } from '@salon/ui/components/empty-state';
import { Section } from '@salon/ui/components/section';
import { Text } from '@salon/ui/components/text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { closeScreen } from '../../components/close-screen';
import { Screen } from '../../components/screen';
import { useActionRunner } from '../../components/use-action-runner';
import { useWriteQueue, useWriteQueueState } from '../../offline/write-queue-context';
import { RejectedWriteCard } from './rejected-write-card';
import { EnteredValues, WriteHeading } from './write-summary';

export function UnsentChangesScreen(): ReactNode {
  const { t } = useLingui();
  const { runAction, isRunning } = useActionRunner();
  const writeQueue = useWriteQueue();
  const { pendingWrites, rejectedWrites } = useWriteQueueState();

  return (
    <Screen title={t`Unsent changes`}>
      {rejectedWrites.length > 0 && (
        <Section title={t`Not saved`}>
          {rejectedWrites.map((write) => (
            <RejectedWriteCard key={write.idempotencyKey} write={write} />
          ))}
        </Section>
      )}
      {pendingWrites.length > 0 && (
        <Section title={t`Waiting to be sent`}>
          {pendingWrites.map((write) => (
            <Card key={write.idempotencyKey} gap="md">
              <WriteHeading write={write} />
              <EnteredValues request={write.request} />
            </Card>
          ))}
          <Text variant="detail" color="textMuted">
            {t`Your changes are stored on this phone and are sent as soon as there is a connection.`}
          </Text>
          <Button
            variant="secondary"
            label={t`Send now`}
            isLoading={isRunning}
            onPress={() => runAction(() => writeQueue.waitUntilDrained())}
          />
        </Section>
      )}
      {pendingWrites.length + rejectedWrites.length === 0 && (
        <EmptyState icon={CircleCheck} title={t`Everything is up to date`}>
          <Button label={t`Done`} onPress={closeScreen} />
        </EmptyState>
      )}
    </Screen>
  );
}
