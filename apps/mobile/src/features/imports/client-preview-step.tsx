import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { formatPhone } from '@salon/domain/phone';
import { ListCard } from '@salon/ui/components/card';
import { ListRow } from '@salon/ui/components/list-row';
import { Notice } from '@salon/ui/components/notice';
import { Section } from '@salon/ui/components/section';
import { Text } from '@salon/ui/components/text';
import type { ReactNode } from 'react';
import { ClientAvatar } from '../clients/client-avatar';
import { hasNameColumn } from './column-mapping';
import { ImportLayout } from './import-layout';
import { RowProblemSections } from './row-problem-sections';
import type { ClientImportFlow } from './use-client-import';

interface ClientPreviewStepProps {
  flow: ClientImportFlow;
  upload: NonNullable<ClientImportFlow['upload']>;
  hasRowNumbers?: boolean;
  /** The controls that change what is imported. */
  children: ReactNode;
}

export function ClientPreviewStep({ flow, upload, hasRowNumbers, children }: ClientPreviewStepProps): ReactNode {
  const { t } = useLingui();
  const { preview, query } = upload;
  const { newClientCount, rows, mapping } = preview;
  const label = t({ message: plural(newClientCount, { one: 'Import # client', other: 'Import # clients' }) });

  return (
    <ImportLayout
      title={t`Import clients`}
      flow={flow}
      confirmation={newClientCount > 0 ? { label, query } : undefined}
    >
      {rows.length > 0 && (
        <Section title={t`How your first clients will look`}>
          <ListCard>
            {rows.map(({ name, phone, email, notes }, index) => (
              <ListRow
                key={index}
                leading={<ClientAvatar name={name} />}
                title={name}
                subtitle={[phone && formatPhone(phone), email].filter(Boolean).join('\n')}
              >
                {notes ? (
                  <Text variant="caption" color="textMuted" numberOfLines={2}>
                    {notes}
                  </Text>
                ) : null}
              </ListRow>
            ))}
          </ListCard>
        </Section>
      )}
      {hasNameColumn(mapping) ? (
        <RowProblemSections summary={preview} hasRowNumbers={hasRowNumbers} />
      ) : (
        <Notice tone="warning" message={t`Choose the column that holds the client's name.`} />
      )}
      {children}
    </ImportLayout>
  );
}
