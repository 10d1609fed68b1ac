import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordContent } from '../../components/record-content';
import { useEnqueueWrite } from '../../offline/use-enqueue-write';
import { useClient } from '../clients/client-queries';
import { NotesForm } from '../notes/notes-form';

export function ClientNotesScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const enqueueWrite = useEnqueueWrite();

  return (
    <RecordContent query={useClient(id)}>
      {({ notes }) => (
        <NotesForm
          title={t`Client notes`}
          notes={notes}
          onSubmit={(body) => enqueueWrite({ routeKey: 'PATCH /api/clients/:id', params: { id }, body })}
        />
      )}
    </RecordContent>
  );
}
