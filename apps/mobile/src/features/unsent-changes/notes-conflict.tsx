import { useLingui } from '@lingui/react/macro';
import { MAX_NOTES_LENGTH } from '@salon/api/schemas/text';
import { Button } from '@salon/ui/components/button';
import { Column } from '@salon/ui/components/layout';
import { QueryContent, type QueryState } from '@salon/ui/components/query-content';
import type { ReactNode } from 'react';
import { useActionRunner } from '../../components/use-action-runner';
import { extendBody, type WriteRequest } from '../../offline/queued-write';
import { useWriteQueue } from '../../offline/write-queue-context';
import { useClient } from '../clients/client-queries';
import { useAppointment } from '../schedule/calendar-queries';
import { QuotedText } from './write-summary';

interface NotesConflictProps {
  idempotencyKey: string;
  request: Extract<WriteRequest, { routeKey: 'PATCH /api/clients/:id' | 'PATCH /api/appointments/:id' }>;
}

export function ClientNotesConflict(props: NotesConflictProps): ReactNode {
  return <NotesVersions {...props} recordQuery={useClient(props.request.params.id)} />;
}

export function AppointmentNotesConflict(props: NotesConflictProps): ReactNode {
  return <NotesVersions {...props} recordQuery={useAppointment(props.request.params.id)} />;
}

function NotesVersions({
  idempotencyKey,
  request,
  recordQuery,
}: NotesConflictProps & { recordQuery: QueryState<{ notes: string } | null> }): ReactNode {
  const { t } = useLingui();
  const { runAction } = useActionRunner();
  const writeQueue = useWriteQueue();
  const ownNotes = request.body.notes ?? '';
  const savedNotes = recordQuery.data?.notes ?? '';
  const combinedNotes = `${savedNotes}\n\n${ownNotes}`.trim();

  // Each choice sends the write again, because it can have other fields besides the notes.
  function saveNotes(notes: string): void {
    const resolvedRequest = extendBody(request, { notes, previousNotes: savedNotes });
    runAction(() => writeQueue.enqueueWrite(resolvedRequest, idempotencyKey));
  }

  return (
    <>
      <QuotedText label={t`Your version`} text={ownNotes || t`No notes`} />
      <QueryContent query={recordQuery}>
        {() => (
          <>
            <QuotedText label={t`Other version`} text={savedNotes || t`No notes`} />
            <Column gap="sm">
              {combinedNotes.length <= MAX_NOTES_LENGTH && (
                <Button label={t`Keep both`} onPress={() => saveNotes(combinedNotes)} />
              )}
              <Button variant="secondary" label={t`Keep your version`} onPress={() => saveNotes(ownNotes)} />
              <Button variant="secondary" label={t`Keep the other version`} onPress={() => saveNotes(savedNotes)} />
            </Column>
          </>
        )}
      </QueryContent>
    </>
  );
}
