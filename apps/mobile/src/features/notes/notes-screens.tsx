import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordContent } from '../../components/record-content';
import { useClient } from '../clients/client-queries';
import { useAppointment } from '../schedule/calendar-queries';
import { NotesForm } from './notes-form';

export function ClientNotesScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordContent query={useClient(id)}>
      {(client) => <NotesForm title={t`Client notes`} routeKey="PATCH /api/clients/:id" record={client} />}
    </RecordContent>
  );
}

export function AppointmentNotesScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordContent query={useAppointment(id)}>
      {(appointment) => (
        <NotesForm title={t`Appointment notes`} routeKey="PATCH /api/appointments/:id" record={appointment} />
      )}
    </RecordContent>
  );
}
