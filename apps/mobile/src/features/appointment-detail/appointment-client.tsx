import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import { ListCard } from '@salon/ui/components/card';
import { Column } from '@salon/ui/components/layout';
import { ListRow } from '@salon/ui/components/list-row';
import { Notice } from '@salon/ui/components/notice';
import { spacing } from '@salon/ui/theme/metrics';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClient } from '../clients/client-queries';
import { ClientRow } from '../clients/client-row';
import { ContactButtons } from '../clients/contact-buttons';
import { EmailConflictNotice } from '../clients/email-conflict-notice';
import { NotesRow } from '../notes/notes-row';
import { EnteredContactDetails } from './entered-contact-details';
import { StampSummary } from './stamp-summary';

export function AppointmentClient({
  appointment,
  clientId,
}: {
  appointment: Appointment;
  clientId: string;
}): ReactNode {
  const { t } = useLingui();
  const { data: client } = useClient(clientId);
  const { clientName, contactName, attendeeName, hasEmailConflict } = appointment;
  const phone = appointment.contactPhone ?? client?.phone;
  const openClient = (): void => router.push(`/clients/${clientId}`);

  return (
    <>
      <ListCard>
        <View>
          {client ? (
            <ClientRow client={client} onPress={openClient} />
          ) : (
            <ListRow title={clientName ?? t`Client`} onPress={openClient} />
          )}
          <Column gap="md" style={styles.details}>
            {client && <StampSummary client={client} />}
            {phone && <ContactButtons phone={phone} />}
          </Column>
        </View>
        {client && <NotesRow title={t`Client notes`} notes={client.notes} editUrl={`/clients/${clientId}/notes`} />}
      </ListCard>
      {contactName && attendeeName && (
        <Notice icon={Users} message={t`${contactName} booked this for ${attendeeName}.`} />
      )}
      {client && hasEmailConflict && <EmailConflictNotice appointment={appointment} client={client} />}
      {client && !hasEmailConflict && <EnteredContactDetails appointment={appointment} client={client} />}
    </>
  );
}

const styles = StyleSheet.create({ details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
