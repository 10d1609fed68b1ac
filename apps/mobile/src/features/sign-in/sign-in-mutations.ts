import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { ApiError } from '@salon/api/errors';
import { getErrorMessage } from '@salon/ui/i18n/error-messages';
import { useLocale } from '@salon/ui/i18n/use-formatters';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi, useSession } from '../../session/session-context';

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const locale = useLocale();
  return useMutation({ mutationFn: (email) => api.request('POST /api/auth/codes', { body: { email, locale } }) });
}

export function useSignIn(email: string): UseMutationResult<void, Error, string> {
  const { api, sessionStore } = useSession();
  const locale = useLocale();
  return useMutation({
    async mutationFn(code) {
      const session = await api.request('POST /api/auth/sessions', { body: { email, code, locale } });
      await sessionStore.saveSession(session);
    },
  });
}

export function getSignInErrorMessage(error: Error): MessageDescriptor {
  const isClientError = error instanceof ApiError && error.status < 500;
  return isClientError ? getErrorMessage(error) : msg`Can't sign in right now. Check your connection and try again.`;
}
