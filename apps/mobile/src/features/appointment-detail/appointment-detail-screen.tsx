import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { Stack, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { KeyboardLayout } from '../../components/keyboard-layout';
import { RecordContent } from '../../components/record-content';
import { ContactButtons } from '../clients/contact-buttons';
import { NotesRow } from '../notes/notes-row';
import { useAppointment } from '../schedule/calendar-queries';
import { ActionToolbar } from './action-toolbar';
import { AppointmentClient } from './appointment-client';
import { AppointmentHeader } from './appointment-header';
import { CancellationSheet } from './cancellation-sheet';
import { DueAmount, PaymentSection } from './payment-section';
import { RebookSection } from './rebook-section';
import { useActionButtons } from './use-action-buttons';

export function AppointmentDetailScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t`Appointment` }} />
      <RecordContent query={useAppointment(id)}>
        {(appointment) => <AppointmentDetail appointment={appointment} />}
      </RecordContent>
    </>
  );
}

function AppointmentDetail({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useLingui();
  const [isCancelling, setIsCancelling] = useState(false);
  const { primaryButton, secondaryButtons } = useActionButtons(appointment, () => setIsCancelling(true));
  const { id, clientId, contactPhone, notes } = appointment;

  const footer = (
    <>
      <DueAmount appointment={appointment} />
      <Button {...primaryButton} />
    </>
  );

  return (
    <KeyboardLayout footer={footer}>
      <AppointmentHeader appointment={appointment} />
      <ActionToolbar buttons={secondaryButtons} />
      {clientId && <AppointmentClient appointment={appointment} clientId={clientId} />}
      {!clientId && contactPhone && <ContactButtons phone={contactPhone} />}
      <ListCard>
        <NotesRow title={t`Appointment notes`} notes={notes} editUrl={`/appointments/${id}/notes`} />
      </ListCard>
      <PaymentSection appointment={appointment} />
      <RebookSection appointment={appointment} />
      {isCancelling && <CancellationSheet appointment={appointment} onClose={() => setIsCancelling(false)} />}
    </KeyboardLayout>
  );
}
