import { useLingui } from '@lingui/react/macro';
import type { Client } from '@salon/api/routes/clients';
import { formatPhone } from '@salon/domain/phone';
import { closeScreen } from '../../components/close-screen';
import { useConfirmation } from '../../components/use-confirmation';
import { useToasts } from '../../components/use-toasts';
import { useWriteQueue } from '../../offline/write-queue-context';
import { useApi } from '../../session/session-context';
import { useStoreClient } from '../clients/client-queries';

/** Returns a function that asks, merges `duplicate` into the client and closes the screen. */
export function useMergeClient({ id, name, phone, email }: Client): (duplicate: Client) => Promise<void> {
  const { t } = useLingui();
  const api = useApi();
  const { showSuccess } = useToasts();
  const askConfirmation = useConfirmation();
  const writeQueue = useWriteQueue();
  const storeClient = useStoreClient();

  function describeMerge(duplicate: Client): string {
    const droppedDetails = [];
    if (phone && duplicate.phone && phone !== duplicate.phone) droppedDetails.push(formatPhone(duplicate.phone));
    if (email && duplicate.email && email !== duplicate.email) droppedDetails.push(duplicate.email);

    const paragraphs = [t`Their appointments, notes and stamps are combined. This can't be undone.`];
    if (droppedDetails.length > 0) {
      paragraphs.push(t`These contact details are removed: ${{ details: droppedDetails.join(', ') }}.`);
      if (duplicate.blocked) paragraphs.push(t`Bookings with those details are then no longer blocked.`);
    }
    return paragraphs.join('\n\n');
  }

  return async (duplicate) => {
    const { id: duplicateId, name: duplicateName } = duplicate;
    const isConfirmed = await askConfirmation({
      title: t`Merge ${duplicateName} into ${name}?`,
      message: describeMerge(duplicate),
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
