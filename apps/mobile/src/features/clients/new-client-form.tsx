import { useLingui } from '@lingui/react/macro';
import { parsePhone } from '@salon/domain/phone';
import { useState, type ReactNode } from 'react';
import { useDependencies } from '../../dependencies';
import { useEnqueueWrite } from '../../offline/use-enqueue-write';
import { ClientForm, type ClientFormValues } from './client-form';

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
  const [id] = useState(() => createUuid());

  return (
    <ClientForm
      title={t`New client`}
      submitLabel={t`Add client`}
      hasOtherChanges={hasOtherChanges}
      defaultValues={toDefaultValues(query.trim())}
      onSubmit={(values) => enqueueWrite({ routeKey: 'POST /api/clients', body: { id, ...values } })}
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
