import { useLingui } from '@lingui/react/macro';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useConfirmation } from '../../components/use-confirmation';
import { useToasts } from '../../components/use-toasts';
import { useSession } from '../../session/session-context';

/** Asks for confirmation, deletes the account, and removes its data from the phone. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { t } = useLingui();
  const { api, user, sessionStore } = useSession();
  const { showSuccess } = useToasts();
  const askConfirmation = useConfirmation();

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t`Delete your account?`,
      message: t`This can't be undone.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    });
    if (!isConfirmed) return;

    try {
      await api.request('DELETE /api/me', {});
    } catch (error) {
      // If the response is lost, the retry fails because the deletion has succeeded.
      if (!sessionStore.isAccountDeleted(user?.id)) throw error;
    }
    // On this change, `QueryProvider` removes the cache and `WriteQueueProvider` the unsent writes.
    await sessionStore.clearDeletedAccount();
    showSuccess(t`Your account has been deleted`);
  }

  return useMutation({ mutationFn: deleteAccount });
}
