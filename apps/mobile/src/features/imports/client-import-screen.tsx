import { useLingui } from '@lingui/react/macro';
import { EmptyState } from '@salon/ui/components/empty-state';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { ChosenFileCard } from './chosen-file-card';
import { ClientPreviewStep } from './client-preview-step';
import { ClientResultStep } from './client-result-step';
import { ColumnSection } from './column-section';
import { ImportLayout } from './import-layout';
import { useClientImport } from './use-client-import';

export function ClientImportScreen(): ReactNode {
  const { t } = useLingui();
  const flow = useClientImport();
  const { upload, result } = flow;

  if (result) return <ClientResultStep flow={flow} result={result} hasRowNumbers />;
  if (upload) {
    return (
      <ClientPreviewStep flow={flow} upload={upload} hasRowNumbers>
        <ColumnSection
          preview={upload.preview}
          disabled={flow.isPreviewing || flow.isImporting}
          onChange={(query) => flow.previewUpload({ ...upload, query })}
        />
        <ChosenFileCard flow={flow} />
      </ClientPreviewStep>
    );
  }
  return (
    <ImportLayout title={t`Import clients`} flow={flow}>
      <EmptyState
        icon={FileSpreadsheet}
        title={t`Bring your clients along`}
        message={t`Export the client list from your previous system as Excel or CSV. You check it before anything is saved, and your clients get no message.`}
      />
    </ImportLayout>
  );
}
