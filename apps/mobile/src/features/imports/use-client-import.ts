import type { ClientImportPreview, ClientImportResult } from '@salon/api/routes/imports';
import { useApi } from '../../session/session-context';
import { useImportFlow, type ImportFlow } from './use-import-flow';

const EXAMPLE_ROW_COUNT = 3;

export type ClientImportFlow = ImportFlow<ClientImportPreview, ClientImportResult>;

export function useClientImport(): ClientImportFlow {
  const api = useApi();
  return useImportFlow({
    requestPreview: ({ file, query }) =>
      api.request('POST /api/client-imports/preview', {
        file,
        query: { ...query, rowLimit: String(EXAMPLE_ROW_COUNT) },
      }),
    requestImport: (request) => api.request('POST /api/client-imports', request),
  });
}
