import { useLingui } from '@lingui/react/macro';
import { useDependencies } from '../dependencies';

interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that asks a yes-or-no question in the platform's dialog. */
export function useConfirmation(): (options: ConfirmationOptions) => Promise<boolean> {
  const { t } = useLingui();
  const { showDialog } = useDependencies();
  // The context keeps this apart from the "Cancel" that cancels an appointment.
  const defaultCancelLabel = t({ message: 'Cancel', context: 'dialog' });

  return async ({ title, message, confirmLabel, cancelLabel = defaultCancelLabel, isDestructive }) => {
    const actions = [{ value: 'confirm', label: confirmLabel, isDestructive }];
    return (await showDialog({ title, message, actions, cancelLabel })) !== null;
  };
}
