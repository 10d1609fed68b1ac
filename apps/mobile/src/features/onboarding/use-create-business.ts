import { hasErrorCode } from '@salon/api/errors';
import type { NewBusiness } from '@salon/api/routes/business';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSession } from '../../session/session-context';
import { useIdempotencyKey } from '../../session/use-idempotency-key';

export function useCreateBusiness(): UseMutationResult<void, Error, NewBusiness> {
  const { api, sessionStore } = useSession();
  const idempotencyKey = useIdempotencyKey();

  return useMutation({
    async mutationFn(business) {
      try {
        await api.request('POST /api/business', { body: business, idempotencyKey });
      } catch (error) {
        // Another device, or an attempt whose response was lost, has created it. The owner continues with that one.
        if (!hasErrorCode(error, 'business_exists')) throw error;
      }
      await sessionStore.saveUser(await api.request('GET /api/me', {}));
    },
  });
}
