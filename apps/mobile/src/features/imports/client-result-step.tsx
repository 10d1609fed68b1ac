import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ClientImportResult } from '@salon/api/routes/imports';
import { EmptyState } from '@salon/ui/components/empty-state';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ImportLayout } from './import-layout';
import { RowProblemSections } from './row-problem-sections';
import type { ClientImportFlow } from './use-client-import';

interface ClientResultStepProps {
  flow: ClientImportFlow;
  result: ClientImportResult;
  hasRowNumbers?: boolean;
}

export function ClientResultStep({ flow, result, hasRowNumbers }: ClientResultStepProps): ReactNode {
  const { t } = useLingui();
  const { newClientCount } = result;
  return (
    <ImportLayout title={t`Import clients`} flow={flow}>
      <EmptyState
        icon={Check}
        title={t({ message: plural(newClientCount, { one: '# client added', other: '# clients added' }) })}
      />
      <RowProblemSections summary={result} hasRowNumbers={hasRowNumbers} />
    </ImportLayout>
  );
}
