import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { EmptyState } from '@salon/ui/components/empty-state';
import { ErrorNotice } from '@salon/ui/components/error-notice';
import { QueryContent } from '@salon/ui/components/query-content';
import { Stack } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import { useState, type ReactNode } from 'react';
import { useDependencies, type DeviceContact } from '../../dependencies';
import { ClientPreviewStep } from './client-preview-step';
import { ClientResultStep } from './client-result-step';
import { ContactList } from './contact-list';
import { useClientImport } from './use-client-import';
import { useDeviceContacts } from './use-device-contacts';

export function ContactImportScreen(): ReactNode {
  const { t } = useLingui();
  const flow = useClientImport();
  const contactsQuery = useDeviceContacts();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  if (flow.result) return <ClientResultStep flow={flow} result={flow.result} />;
  if (flow.upload) {
    return (
      <ClientPreviewStep flow={flow} upload={flow.upload}>
        <Button variant="plain" label={t`Change selection`} disabled={flow.isImporting} onPress={flow.clearUpload} />
      </ClientPreviewStep>
    );
  }

  const selectedContacts = contactsQuery.data?.filter(({ id }) => selectedIds.has(id)) ?? [];
  const nextButton = (
    <Button
      variant="plain"
      label={t`Next`}
      disabled={selectedContacts.length === 0}
      isLoading={flow.isPreviewing}
      onPress={() => flow.previewUpload({ file: encodeAsCsv(selectedContacts), query: {} })}
    />
  );
  return (
    <>
      <Stack.Screen options={{ title: t`Contacts`, headerRight: () => nextButton }} />
      <QueryContent query={contactsQuery}>
        {(contacts) =>
          contacts ? (
            <ContactList contacts={contacts} selectedIds={selectedIds} onChange={setSelectedIds}>
              <ErrorNotice error={flow.error} />
            </ContactList>
          ) : (
            <NoPermissionState onRetry={contactsQuery.refetch} />
          )
        }
      </QueryContent>
    </>
  );
}

function NoPermissionState({ onRetry }: { onRetry: () => Promise<unknown> }): ReactNode {
  const { t } = useLingui();
  const { openSettings } = useDependencies();
  return (
    <EmptyState
      icon={BookUser}
      title={t`No access to your contacts`}
      message={t`Allow access in your phone's settings. Only the contacts that you select leave your phone.`}
    >
      <Button label={t`Open settings`} onPress={openSettings} />
      <Button variant="plain" label={t`Try again`} onPress={onRetry} />
    </EmptyState>
  );
}

function encodeAsCsv(contacts: DeviceContact[]): Uint8Array {
  const quoteCell = (cell: string | null): string => `"${(cell ?? '').replaceAll('"', '""')}"`;
  const lines = contacts.map(({ name, phone, email }) => [name, phone, email].map(quoteCell).join(','));
  return new TextEncoder().encode(['Name,Phone,Email', ...lines].join('\n'));
}
