import { useLingui } from '@lingui/react/macro';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useConfirmation } from '../../components/use-confirmation';
import { useToasts } from '../../components/use-toasts';
import { useWriteQueue } from '../../offline/write-queue-context';
import { useSession } from '../../session/session-context';

/** Asks for confirmation, deletes the account, and removes its data from the phone. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { t } = useLingui();
  const { api, sessionStore } = useSession();
  const { showSuccess } = useToasts();
  const askConfirmation = useConfirmation();
  const writeQueue = useWriteQueue();

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t`Delete your account?`,
      message: t`This can't be undone.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await api.request('DELETE /api/me', {});
    await writeQueue.removeAllWrites();
    // `QueryProvider` removes the cache when the session ends.
    await sessionStore.clearSession();
    showSuccess(t`Your account has been deleted`);
  }

  return useMutation({ mutationFn: deleteAccount });
}
