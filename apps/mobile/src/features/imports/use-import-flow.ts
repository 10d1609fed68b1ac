import { ApiError } from '@salon/api/errors';
import { MAX_FILE_BYTES } from '@salon/domain/import-limits';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useDependencies } from '../../dependencies';
import { useIdempotencyKey } from '../../session/use-idempotency-key';

export type ImportQuery = Record<string, string>;

interface UploadRequest {
  file: Uint8Array;
  query: ImportQuery;
}

interface ImportRequests<Preview, Result> {
  requestPreview: (request: UploadRequest) => Promise<Preview>;
  requestImport: (request: UploadRequest & { idempotencyKey: string }) => Promise<Result>;
}

interface Upload extends UploadRequest {
  /** Set for a file from the picker. `id` differs for each pick. */
  source?: { id: string; name: string };
}

export interface ImportFlow<Preview, Result> {
  upload: (Upload & { preview: Preview }) | undefined;
  result: Result | undefined;
  error: Error | null;
  isPreviewing: boolean;
  isImporting: boolean;
  chooseFile: () => void;
  previewUpload: (upload: Upload) => void;
  clearUpload: () => void;
  startImport: (request: UploadRequest) => void;
}

/** The steps of an import. They are mutations, because a query would upload the file again on every refetch. */
export function useImportFlow<Preview, Result>({
  requestPreview,
  requestImport,
}: ImportRequests<Preview, Result>): ImportFlow<Preview, Result> {
  const { pickFile, createUuid, haptics } = useDependencies();
  const queryClient = useQueryClient();
  const idempotencyKey = useIdempotencyKey();
  const [upload, setUpload] = useState<Upload & { preview: Preview }>();

  const importMutation = useMutation({
    mutationFn: ({ file, query }: UploadRequest) => requestImport({ file, query, idempotencyKey }),
    onSuccess() {
      haptics.signalSuccess();
      void queryClient.invalidateQueries({ queryKey: ['clients'] });
      void queryClient.invalidateQueries({ queryKey: ['calendar'] });
    },
  });
  const previewMutation = useMutation({
    async mutationFn(getUpload: () => Promise<Upload | null>) {
      const newUpload = await getUpload();
      return newUpload && { ...newUpload, preview: await requestPreview(newUpload) };
    },
    onMutate: importMutation.reset,
  });
  // The last preview stays visible while the next one loads, fails or is cancelled.
  if (previewMutation.data && previewMutation.data !== upload) setUpload(previewMutation.data);

  async function pickUpload(): Promise<Upload | null> {
    const pickedFile = await pickFile();
    if (!pickedFile) return null;
    if (pickedFile.byteCount > MAX_FILE_BYTES) {
      throw new ApiError('file_too_large', `byteCount (${pickedFile.byteCount}) exceeds ${MAX_FILE_BYTES}`);
    }
    return { source: { id: createUuid(), name: pickedFile.name }, file: await pickedFile.readBytes(), query: {} };
  }

  return {
    upload,
    result: importMutation.data,
    error: importMutation.isIdle ? previewMutation.error : importMutation.error,
    isPreviewing: previewMutation.isPending,
    isImporting: importMutation.isPending,
    chooseFile: () => previewMutation.mutate(pickUpload),
    previewUpload: (newUpload) => previewMutation.mutate(() => Promise.resolve(newUpload)),
    clearUpload() {
      previewMutation.reset();
      setUpload(undefined);
    },
    startImport: importMutation.mutate,
  };
}
