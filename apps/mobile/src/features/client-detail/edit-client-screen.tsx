import { useLingui } from '@lingui/react/macro';
import type { Client, ClientChanges } from '@salon/api/routes/clients';
import { formatPhone } from '@salon/domain/phone';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { RecordContent } from '../../components/record-content';
import { useEnqueueWrite } from '../../offline/use-enqueue-write';
import { ClientForm, type ClientFormValues } from '../clients/client-form';
import { useClient } from '../clients/client-queries';

export function EditClientScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordContent query={useClient(id)}>{(client) => <EditClientForm client={client} />}</RecordContent>;
}

function EditClientForm({ client }: { client: Client }): ReactNode {
  const { t } = useLingui();
  const enqueueWrite = useEnqueueWrite();
  const [{ id, name, phone, email }] = useState(client);

  // A queued write can arrive much later, so it leaves out the fields that another device may have changed by then.
  function saveChanges(values: ClientFormValues): Promise<unknown> {
    const changes: ClientChanges = {};
    if (values.name !== name) changes.name = values.name;
    if (values.phone !== phone) changes.phone = values.phone;
    if (values.email !== email) changes.email = values.email;
    return enqueueWrite({ routeKey: 'PATCH /api/clients/:id', params: { id }, body: changes });
  }

  return (
    <ClientForm
      title={t`Edit client`}
      defaultValues={{ name, phone: phone ? formatPhone(phone) : '', email: email ?? '' }}
      onSubmit={saveChanges}
    />
  );
}
