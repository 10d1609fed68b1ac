import { useLingui } from '@lingui/react/macro';
import type { Client } from '@salon/api/routes/clients';
import { closeScreen } from '../../components/close-screen';
import { useConfirmation } from '../../components/use-confirmation';
import { useToasts } from '../../components/use-toasts';
import { useWriteQueue } from '../../offline/write-queue-context';
import { useApi } from '../../session/session-context';
import { useStoreClient } from '../clients/client-queries';

/** Returns a function that asks, merges `duplicate` into the client and closes the screen. */
export function useMergeClient({ id, name }: Client): (duplicate: Client) => Promise<void> {
  const { t } = useLingui();
  const api = useApi();
  const { showSuccess } = useToasts();
  const askConfirmation = useConfirmation();
  const writeQueue = useWriteQueue();
  const storeClient = useStoreClient();

  return async ({ id: duplicateId, name: duplicateName }) => {
    const isConfirmed = await askConfirmation({
      title: t`Merge ${duplicateName} into ${name}?`,
      message: t`Their appointments, notes and stamps are combined. The contact details of ${name} are kept. This can't be undone.`,
      confirmLabel: t`Merge`,
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await writeQueue.waitUntilDrained();
    storeClient(id, await api.request('POST /api/clients/:id/merge', { params: { id }, body: { duplicateId } }));
    storeClient(duplicateId, null);
    closeScreen();
    showSuccess(t`The clients have been merged`);
  };
}
