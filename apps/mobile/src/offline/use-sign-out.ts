import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useActionRunner } from '../components/use-action-runner';
import { useConfirmation } from '../components/use-confirmation';
import { useSession } from '../session/session-context';
import { useWriteQueue } from './write-queue-context';

/** Returns a function that signs out and removes the account's data from the phone. Unsent writes need confirmation. */
export function useSignOut(): () => void {
  const { t } = useLingui();
  const { sessionStore } = useSession();
  const { runAction } = useActionRunner();
  const askConfirmation = useConfirmation();
  const writeQueue = useWriteQueue();

  function confirmDiscard(unsentCount: number): Promise<boolean> {
    return askConfirmation({
      title: t`Sign out?`,
      message: t`${plural(unsentCount, {
        one: "# change hasn't been saved yet. You will lose it if you sign out now.",
        other: "# changes haven't been saved yet. You will lose them if you sign out now.",
      })}`,
      confirmLabel: t`Sign out`,
      isDestructive: true,
    });
  }

  async function signOut(): Promise<void> {
    const { pendingWrites, rejectedWrites } = writeQueue.getState();
    const unsentCount = pendingWrites.length + rejectedWrites.length;
    if (unsentCount > 0) {
      if (!(await confirmDiscard(unsentCount))) return;
      await writeQueue.removeAllWrites();
    }
    // `QueryProvider` removes the cache when the session ends.
    await sessionStore.endSession();
  }

  return () => runAction(signOut);
}
