import { useLingui } from '@lingui/react/macro';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useConfirmation } from '../../components/use-confirmation';
import { useToasts } from '../../components/use-toasts';
import type { WriteRequest } from '../../offline/queued-write';
import { useWriteQueue } from '../../offline/write-queue-context';

/** Queues a request in place of the rejected write. Reusing `idempotencyKey` makes a double tap count once. */
export function useRetryWrite(idempotencyKey: string): UseMutationResult<void, Error, WriteRequest> {
  const writeQueue = useWriteQueue();
  const { showError } = useToasts();
  return useMutation({
    mutationFn: (request) => writeQueue.enqueueWrite(request, idempotencyKey),
    onError: (error) => showError(error),
  });
}

export function useDiscardWrite(idempotencyKey: string): UseMutationResult<void, Error, void> {
  const { t } = useLingui();
  const writeQueue = useWriteQueue();
  const askConfirmation = useConfirmation();
  const { showError } = useToasts();
  return useMutation({
    async mutationFn() {
      const isConfirmed = await askConfirmation({
        title: t`Discard this change?`,
        confirmLabel: t`Discard`,
        isDestructive: true,
      });
      if (isConfirmed) await writeQueue.removeWrite(idempotencyKey);
    },
    onError: (error) => showError(error),
  });
}
