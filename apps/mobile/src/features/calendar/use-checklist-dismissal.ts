import { useMutation, useQuery } from '@tanstack/react-query';
import { useToasts } from '../../components/use-toasts';
import { useDependencies } from '../../dependencies';

interface ChecklistDismissal {
  /** `undefined` until the device's storage has been read. */
  isDismissed: boolean | undefined;
  dismissChecklist: () => void;
}

export function useChecklistDismissal(businessId: string): ChecklistDismissal {
  const { storage } = useDependencies();
  const { showError } = useToasts();
  const storageKey = `setup-checklist-dismissed:${businessId}`;

  const { data: isDismissed, refetch } = useQuery({
    queryKey: [storageKey],
    queryFn: async () => (await storage.getItem(storageKey)) !== null,
    networkMode: 'always',
  });
  const { mutate } = useMutation({
    mutationFn: () => storage.setItem(storageKey, 'true'),
    onSuccess: () => refetch(),
    onError: showError,
  });

  return { isDismissed, dismissChecklist: () => mutate() };
}
