import type { UserChanges } from '@salon/api/routes/users';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSession } from './session-context';

export function useUpdateUser(): UseMutationResult<void, Error, UserChanges> {
  const { api, sessionStore } = useSession();
  return useMutation({
    mutationFn: async (changes) => sessionStore.saveUser(await api.request('PATCH /api/me', { body: changes })),
  });
}
