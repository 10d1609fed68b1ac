import { useLingui } from '@lingui/react/macro';
import { ApiError } from '@salon/api/errors';
import { Button } from '@salon/ui/components/button';
import { Card } from '@salon/ui/components/card';
import { Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { getErrorMessage } from '@salon/ui/i18n/error-messages';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useActionRunner } from '../../components/use-action-runner';
import { useConfirmation } from '../../components/use-confirmation';
import type { RejectedWrite } from '../../offline/queued-write';
import { useWriteQueue } from '../../offline/write-queue-context';
import { AppointmentNotesConflict, ClientNotesConflict } from './notes-conflict';
import { EnteredValues, WriteHeading } from './write-summary';

export function RejectedWriteCard({ write }: { write: RejectedWrite }): ReactNode {
  const { t } = useLingui();
  const { code, message } = write.rejection;
  return (
    <Card gap="md">
      <WriteHeading write={write} />
      <Text variant="detail" color="danger">
        {t(getErrorMessage(new ApiError(code, message)))}
      </Text>
      <Resolution write={write} />
    </Card>
  );
}

function Resolution({ write }: { write: RejectedWrite }): ReactNode {
  const { idempotencyKey, request, rejection } = write;
  const isNotesConflict = rejection.code === 'notes_conflict';
  if (isNotesConflict && request.routeKey === 'PATCH /api/clients/:id') {
    return <ClientNotesConflict idempotencyKey={idempotencyKey} request={request} />;
  }
  if (isNotesConflict && request.routeKey === 'PATCH /api/appointments/:id') {
    return <AppointmentNotesConflict idempotencyKey={idempotencyKey} request={request} />;
  }
  return (
    <>
      <EnteredValues request={request} />
      <Row gap="sm" canWrap>
        <RetryButton write={write} />
        <DiscardButton write={write} />
      </Row>
    </>
  );
}

function RetryButton({ write: { idempotencyKey, request, rejection } }: { write: RejectedWrite }): ReactNode {
  const { t } = useLingui();
  const { runAction } = useActionRunner();
  const writeQueue = useWriteQueue();

  // The same body would be rejected again: only the record's own screen can confirm the new amounts or appointments.
  if (rejection.code === 'refund_changed' && 'params' in request) {
    const url = `/appointments/${request.params.id}`;
    return <Button label={t`Open appointment`} style={styles.button} onPress={() => router.replace(url)} />;
  }
  if (rejection.code === 'appointments_changed' && 'params' in request) {
    const url = `/clients/${request.params.id}`;
    return <Button label={t`Open client`} style={styles.button} onPress={() => router.replace(url)} />;
  }

  // Reusing `idempotencyKey` replaces the rejected write, and makes a double tap count once.
  const retryWrite = (): Promise<void> => writeQueue.enqueueWrite(request, idempotencyKey);
  return (
    <Button variant="secondary" label={t`Try again`} style={styles.button} onPress={() => runAction(retryWrite)} />
  );
}

function DiscardButton({ write }: { write: RejectedWrite }): ReactNode {
  const { t } = useLingui();
  const { runAction } = useActionRunner();
  const askConfirmation = useConfirmation();
  const writeQueue = useWriteQueue();

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t`Discard this change?`,
      confirmLabel: t`Discard`,
      isDestructive: true,
    });
    if (isConfirmed) await writeQueue.removeWrite(write.idempotencyKey);
  }

  return (
    <Button
      variant="destructive"
      label={t`Discard`}
      style={styles.button}
      onPress={() => runAction(confirmAndDiscard)}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
