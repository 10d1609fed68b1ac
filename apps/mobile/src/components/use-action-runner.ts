import { useMutation } from '@tanstack/react-query';
import { useToasts } from './use-toasts';

interface ActionRunner {
  runAction: (action: () => Promise<unknown>) => void;
  isRunning: boolean;
}

/** Runs the actions of buttons outside a form, and shows a failure as a toast. */
export function useActionRunner(): ActionRunner {
  const { showError } = useToasts();
  const { mutate, isPending } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onError: showError,
  });
  return { runAction: mutate, isRunning: isPending };
}
