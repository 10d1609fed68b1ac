import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordContent } from '../../components/record-content';
import { useEnqueueWrite } from '../../offline/use-enqueue-write';
import { NotesForm } from '../notes/notes-form';
import { useAppointment } from '../schedule/calendar-queries';

export function AppointmentNotesScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const enqueueWrite = useEnqueueWrite();

  return (
    <RecordContent query={useAppointment(id)}>
      {({ notes }) => (
        <NotesForm
          title={t`Appointment notes`}
          notes={notes}
          onSubmit={(body) => enqueueWrite({ routeKey: 'PATCH /api/appointments/:id', params: { id }, body })}
        />
      )}
    </RecordContent>
  );
}
