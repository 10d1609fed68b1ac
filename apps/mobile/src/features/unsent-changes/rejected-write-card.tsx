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
  return <RetryOrDiscard write={write} />;
}

function RetryOrDiscard({ write: { idempotencyKey, request, rejection } }: { write: RejectedWrite }): ReactNode {
  const { t } = useLingui();
  const { runAction } = useActionRunner();
  const askConfirmation = useConfirmation();
  const writeQueue = useWriteQueue();

  // Reusing `idempotencyKey` replaces the rejected write, and makes a double tap count once.
  const retryWrite = (): Promise<void> => writeQueue.enqueueWrite(request, idempotencyKey);

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t`Discard this change?`,
      confirmLabel: t`Discard`,
      isDestructive: true,
    });
    if (isConfirmed) await writeQueue.removeWrite(idempotencyKey);
  }

  return (
    <>
      <EnteredValues request={request} />
      {/* Only the appointment's own screen can confirm the new amount. */}
      {rejection.code === 'refund_changed' && 'params' in request && (
        <Button label={t`Open appointment`} onPress={() => router.replace(`/appointments/${request.params.id}`)} />
      )}
      {rejection.code === 'appointments_changed' && 'params' in request && (
        <Button label={t`Open client`} onPress={() => router.replace(`/clients/${request.params.id}`)} />
      )}
      <Row gap="sm" canWrap>
        <Button variant="secondary" label={t`Try again`} style={styles.button} onPress={() => runAction(retryWrite)} />
        <Button
          variant="destructive"
          label={t`Discard`}
          style={styles.button}
          onPress={() => runAction(confirmAndDiscard)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
