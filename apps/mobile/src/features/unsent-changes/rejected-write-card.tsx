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
import type { RejectedWrite } from '../../offline/queued-write';
import { AppointmentNotesConflict, ClientNotesConflict } from './notes-conflict';
import { useDiscardWrite, useRetryWrite } from './rejected-write-mutations';
import { EnteredValues, WriteHeading } from './write-summary';
import type { KnownRecords } from './use-known-records';

export function RejectedWriteCard({ write, records }: { write: RejectedWrite; records: KnownRecords }): ReactNode {
  const { t } = useLingui();
  const { code, message } = write.rejection;
  return (
    <Card gap="md">
      <WriteHeading write={write} records={records} />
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
  const retryWrite = useRetryWrite(idempotencyKey);
  const discardWrite = useDiscardWrite(idempotencyKey);
  return (
    <>
      <EnteredValues request={request} />
      {/* Only the appointment's own screen can confirm the new amount. */}
      {rejection.code === 'refund_changed' && 'params' in request && (
        <Button label={t`Open appointment`} onPress={() => router.replace(`/appointments/${request.params.id}`)} />
      )}
      <Row gap="sm" canWrap>
        <Button
          variant="secondary"
          label={t`Try again`}
          style={styles.button}
          onPress={() => retryWrite.mutate(request)}
        />
        <Button variant="destructive" label={t`Discard`} style={styles.button} onPress={() => discardWrite.mutate()} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
