import { NetworkError } from '@salon/api/errors';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { forms } from './form-chunk';

/** Downloads the forms in the browser. The server renders no fields, because hydration would discard their text. */
export function useForms(): UseQueryResult<typeof forms> {
  return useQuery({ queryKey: ['forms'], queryFn: importForms, staleTime: Infinity, gcTime: Infinity });
}

async function importForms(): Promise<typeof forms> {
  try {
    return (await import('./form-chunk')).forms;
  } catch (cause) {
    throw new NetworkError('Downloading the form chunk failed', { cause });
  }
}
