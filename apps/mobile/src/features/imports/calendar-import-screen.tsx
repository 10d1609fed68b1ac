import { useLingui } from '@lingui/react/macro';
import { EmptyState } from '@salon/ui/components/empty-state';
import { Notice } from '@salon/ui/components/notice';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useApi } from '../../session/session-context';
import { CalendarPreviewStep } from './calendar-preview-step';
import { CalendarResult } from './calendar-result';
import { ImportLayout } from './import-layout';
import { useImportFlow } from './use-import-flow';

export function CalendarImportScreen(): ReactNode {
  const { t } = useLingui();
  const api = useApi();
  const flow = useImportFlow({
    requestPreview: (request) => api.request('POST /api/calendar-imports/preview', request),
    requestImport: (request) => api.request('POST /api/calendar-imports', request),
  });
  const { upload, result } = flow;

  // The key drops the choices that were made for another file.
  if (upload && !result) return <CalendarPreviewStep key={upload.source?.id} flow={flow} upload={upload} />;
  return (
    <ImportLayout title={t`Import appointments`} flow={flow}>
      {result ? (
        <CalendarResult result={result} />
      ) : (
        <>
          <EmptyState
            icon={CalendarPlus}
            title={t`Bring your calendar along`}
            message={t`Export your previous calendar as an .ics file. You check the upcoming appointments first, and your clients get no confirmation.`}
          />
          <Notice
            message={t`Add your clients and services first. Their names are then recognised in the appointments.`}
          />
        </>
      )}
    </ImportLayout>
  );
}
