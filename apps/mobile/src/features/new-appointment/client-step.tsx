import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { Row } from '@salon/ui/components/layout';
import { QueryContent } from '@salon/ui/components/query-content';
import { SCREEN_MARGIN, spacing } from '@salon/ui/theme/metrics';
import { Stack } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { ClientList } from '../clients/client-list';
import { useClients } from '../clients/client-queries';
import { NewClientForm } from '../clients/new-client-form';

interface ClientStepProps {
  /** Whether the appointment form has input that closing the screen would lose. */
  hasUnsavedChanges: boolean;
  /** Receives `null` for a walk-in. */
  onSelect: (clientId: string | null) => void;
}

export function ClientStep(props: ClientStepProps): ReactNode {
  const { t } = useLingui();
  const [newClientQuery, setNewClientQuery] = useState<string | null>(null);

  if (newClientQuery === null) return <ClientPicker {...props} onAddClient={setNewClientQuery} />;
  return (
    <NewClientForm query={newClientQuery} hasOtherChanges={props.hasUnsavedChanges} onCreated={props.onSelect}>
      <Button variant="plain" label={t`Choose an existing client`} onPress={() => setNewClientQuery(null)} />
    </NewClientForm>
  );
}

function ClientPicker({
  hasUnsavedChanges,
  onSelect,
  onAddClient,
}: ClientStepProps & { onAddClient: (query: string) => void }): ReactNode {
  const { t } = useLingui();
  const clientsQuery = useClients();
  useDiscardGuard(hasUnsavedChanges);

  function renderHeader(query: string): ReactElement {
    const buttonProps = { variant: 'secondary', style: styles.button } as const;
    return (
      <Row gap="sm" canWrap style={styles.header}>
        <Button {...buttonProps} icon={UserPlus} label={t`New client`} onPress={() => onAddClient(query)} />
        <Button {...buttonProps} icon={Footprints} label={t`Walk-in`} onPress={() => onSelect(null)} />
      </Row>
    );
  }

  return (
    <>
      <Stack.Screen options={{ title: t`Who is it for?` }} />
      <QueryContent query={clientsQuery}>
        {(clients) => <ClientList clients={clients} onSelect={({ id }) => onSelect(id)} renderHeader={renderHeader} />}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.xs },
  button: { flexGrow: 1 },
});
