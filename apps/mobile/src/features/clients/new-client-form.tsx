import { useLingui } from '@lingui/react/macro';
import { listIdentityKeys } from '@salon/domain/client-matching';
import { parsePhone } from '@salon/domain/phone';
import { useState, type ReactNode } from 'react';
import { KEEP_FORM_OPEN } from '../../components/form-screen';
import { useConfirmation } from '../../components/use-confirmation';
import { useDependencies } from '../../dependencies';
import { useEnqueueWrite } from '../../offline/use-enqueue-write';
import { ClientForm, type ClientFormValues } from './client-form';
import { useClients } from './client-queries';

interface NewClientFormProps {
  /** A search query that prefills the field that it belongs in. */
  query?: string;
  hasOtherChanges?: boolean;
  onCreated: (clientId: string) => void;
  children?: ReactNode;
}

export function NewClientForm({ query = '', hasOtherChanges, onCreated, children }: NewClientFormProps): ReactNode {
  const { t } = useLingui();
  const { createUuid } = useDependencies();
  const enqueueWrite = useEnqueueWrite();
  const askConfirmation = useConfirmation();
  const { data: clients = [] } = useClients();
  const [id] = useState(() => createUuid());

  async function addClient(values: ClientFormValues): Promise<unknown> {
    const keys = listIdentityKeys(values);
    const duplicate = clients.find((client) => listIdentityKeys(client).some((key) => keys.includes(key)));
    if (duplicate) {
      const title = t`${{ name: duplicate.name }} is already a client`;
      if (!(await askConfirmation({ title, confirmLabel: t`Add anyway` }))) return KEEP_FORM_OPEN;
    }
    return enqueueWrite({ routeKey: 'POST /api/clients', body: { id, ...values } });
  }

  return (
    <ClientForm
      title={t`New client`}
      submitLabel={t`Add client`}
      hasOtherChanges={hasOtherChanges}
      defaultValues={toDefaultValues(query.trim())}
      onSubmit={addClient}
      onFinished={() => onCreated(id)}
    >
      {children}
    </ClientForm>
  );
}

function toDefaultValues(query: string): ClientFormValues {
  const emptyValues = { name: '', phone: '', email: '' };
  if (query.includes('@')) return { ...emptyValues, email: query };
  if (parsePhone(query)) return { ...emptyValues, phone: query };
  return { ...emptyValues, name: query };
}
